import { type ReactNode, useState } from 'react';

import { useSubmit } from '@/hooks/useSubmit';

import { Button } from './Button';
import { Field } from './Field';
import { Group } from './Group';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MinutesChoice {
    chosen: number | null;
    options: { minutes: number | null; title: string; detail?: string }[];
    onChoose(minutes: number | null): void;
    /** Throws with the reason when the text is no use. */
    onType(text: string): void;
}

interface Props extends MinutesChoice {
    title: string;
    description: string;
    onClose(): void;
    /** Other things to offer, below the field. */
    children?: ReactNode;
}

/** A few usual amounts of time, or one of the user's own. */
export function MinutesSheet({
    title,
    description,
    onClose,
    children,
    ...choice
}: Props) {
    const [typed, setTyped] = useState('');
    const { submit, error, setError } = useSubmit(() => {
        choice.onType(typed);
        onClose();
    });
    return (
        <Sheet {...{ title, description, onClose }} holdsTyping={typed !== ''}>
            <Group>
                {choice.options.map(({ minutes, ...words }) => (
                    <Row
                        {...words}
                        key={minutes}
                        choice={{
                            role: 'radio',
                            checked: minutes === choice.chosen,
                        }}
                        onPress={() => {
                            choice.onChoose(minutes);
                            onClose();
                        }}
                    />
                ))}
            </Group>
            <Field
                label="Your own, in minutes"
                inputMode="numeric"
                value={typed}
                error={error}
                onChangeText={(text) => {
                    setTyped(text);
                    setError(null);
                }}
                onSubmitEditing={() => submit()}
            />
            {typed !== '' && <Button title="Save" onPress={submit} />}
            {children}
        </Sheet>
    );
}
