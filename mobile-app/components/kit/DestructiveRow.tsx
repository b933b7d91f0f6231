import { useState } from 'react';

import type { IconName } from './Appearance';
import { type Confirmation, ConfirmSheet } from './ConfirmSheet';
import { Row } from './Row';

interface Props {
    title: string;
    icon: IconName;
    confirmation: Confirmation;
}

/** A red row that asks first. */
export function DestructiveRow({ confirmation, ...row }: Props) {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Row {...row} tone="negative" onPress={() => setAsking(true)} />
            {asking && (
                <ConfirmSheet
                    {...confirmation}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
