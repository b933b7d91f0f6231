import {
    type TextKind,
    textProblem,
    tidyText,
} from '@study-timer-friends/rules';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useSubmit } from '@/hooks/useSubmit';

import { Button } from './Button';
import { Field } from './Field';
import { Sheet } from './Sheet';

interface Props {
    title: string;
    description?: string;
    kind: TextKind;
    label: string;
    initial?: string;
    actionTitle: string;
    /** Throws or rejects with a message to show beside the field. */
    onSubmit(text: string): unknown;
    onClose(): void;
    /** Shown under the main button. */
    extraAction?: ReactNode;
}

/** Asks for one piece of text, checked by the same rule as on the server. */
export function TextSheet(props: PropsWithChildren<Props>) {
    const { title, description, kind, initial = '', onClose } = props;
    const [text, setText] = useState(initial);
    const { submit, busy, error, setError } = useSubmit(async () => {
        const problem = textProblem(kind, text);
        if (problem) throw new Error(problem);
        await props.onSubmit(tidyText(kind, text));
        onClose();
    });
    return (
        <Sheet
            title={title}
            description={description}
            onClose={onClose}
            holdsTyping={text !== initial}
        >
            <Field
                autoFocus
                label={props.label}
                value={text}
                error={error}
                autoCapitalize={kind === 'nickname' ? 'none' : 'sentences'}
                onChangeText={(typed) => {
                    setText(typed);
                    setError(null);
                }}
                onSubmitEditing={() => submit()}
            />
            {props.children}
            <Button title={props.actionTitle} busy={busy} onPress={submit} />
            {props.extraAction}
        </Sheet>
    );
}
