import { textProblem, tidyText } from '@study-timer-friends/rules';
import { useEffect, useEffectEvent, useState } from 'react';

import { Field } from '@/components/Field';

const TYPING_PAUSE_MS = 800;

interface Props {
    note: string;
    onSave(note: string): void;
    onValidChange(valid: boolean): void;
}

/** Saves as she types and as she leaves, so there is nothing to forget. */
export function NoteField({ note, onSave, onValidChange }: Props) {
    const [typed, setTyped] = useState<string | null>(null);
    const text = typed ?? note;
    const problem = textProblem('note', text);
    const save = useEffectEvent(() => {
        const tidy = tidyText('note', text);
        if (!problem && tidy !== note) onSave(tidy);
    });
    useEffect(() => {
        const timeout = setTimeout(() => save(), TYPING_PAUSE_MS);
        return () => clearTimeout(timeout);
    }, [typed]);
    useEffect(() => () => save(), []);

    return (
        <Field
            multiline
            label="Note"
            placeholder="What did you cover? Only you see this."
            value={text}
            error={problem}
            onChangeText={(next) => {
                setTyped(next);
                onValidChange(textProblem('note', next) === null);
            }}
        />
    );
}
