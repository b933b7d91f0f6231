import { useState } from 'react';

import { Group } from '@/components/kit/Group';
import { MinutesSheet } from '@/components/kit/MinutesSheet';
import { Row } from '@/components/kit/Row';

import type { StarterData } from './Starter';

interface Props extends Pick<StarterData, 'length' | 'rest'> {
    onClose(): void;
}

/** The length, which leads on to its break. */
export function LengthSheet({ length, rest, onClose }: Props) {
    const [isOnBreak, setOnBreak] = useState(false);

    return isOnBreak && rest ? (
        <MinutesSheet
            {...rest}
            key="break"
            title="Break"
            description="It’s offered when a length ends, and is longer after every fourth round."
            onClose={onClose}
        />
    ) : (
        <MinutesSheet
            {...length}
            title="Length"
            description="At zero the timer chimes and runs on. It never finishes for you."
            onClose={onClose}
        >
            {rest && (
                <Group>
                    <Row
                        icon="coffee-outline"
                        title="Break"
                        value={rest.text}
                        onPress={() => setOnBreak(true)}
                    />
                </Group>
            )}
        </MinutesSheet>
    );
}
