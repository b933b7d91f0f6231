import { textProblem, tidyText } from '@study-timer-friends/rules';
import { useEffect, useEffectEvent, useState } from 'react';

import { Field } from '@/components/kit/Field';

const TYPING_PAUSE_MS = 800;

export interface NoteData {
    saved: string;
    /** What the user has typed on this device that is not saved yet. */
    readDraft(): string | undefined;
    onType(text: string, before: string): void;
    onPause(): void;
    onLeave(): void;
}

type Props = NoteData & { onValidChange(valid: boolean): void };

/** Saves as the user types and on leaving, so there is nothing to forget. */
export function NoteField({ saved, onValidChange, ...note }: Props) {
    const [text, setText] = useState(() => note.readDraft() ?? saved);
    const [followed, setFollowed] = useState(saved);
    if (saved !== followed) {
        setFollowed(saved);
        // The user's own save comes back tidied, and must not move their cursor.
        const isNews = saved !== tidyText('note', text);
        if (isNews && note.readDraft() === undefined) setText(saved);
    }
    const problem = textProblem('note', text);
    useEffect(() => onValidChange(!problem), [problem, onValidChange]);

    const pause = useEffectEvent(() => note.onPause());
    const leave = useEffectEvent(() => note.onLeave());
    useEffect(() => {
        const timeout = setTimeout(() => pause(), TYPING_PAUSE_MS);
        return () => clearTimeout(timeout);
    }, [text]);
    useEffect(() => () => leave(), []);

    return (
        <Field
            multiline
            label="Note"
            placeholder="What did you cover? Only you see this."
            value={text}
            error={problem}
            onChangeText={(typed) => {
                note.onType(typed, text);
                setText(typed);
            }}
        />
    );
}
