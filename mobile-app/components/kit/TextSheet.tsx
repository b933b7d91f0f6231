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
    /** What is stored, which is not submitted again. */
    initial?: string;
    /** A start for something new, which the user may submit as it is. */
    suggested?: string;
    /** What its children hold: changing that clears the error too. */
    otherAnswers?: unknown;
    /** Its children hold a change too. With none at all, nothing is submitted. */
    alsoChanged?: boolean;
    actionTitle: string;
    /** Throws or rejects with a message to show beside the field. */
    onSubmit(text: string): unknown;
    onClose(): void;
    /** Shown under the main button. */
    extraAction?: ReactNode;
}

/** Asks for one piece of text, checked by the same rule as on the server. */
export function TextSheet(props: PropsWithChildren<Props>) {
    const { title, description, kind, onClose } = props;
    // As it opened: another device may change it meanwhile.
    const [initial] = useState(props.initial ?? '');
    const [text, setText] = useState(props.suggested ?? initial);
    const { submit, busy, error } = useSubmit(async () => {
        const problem = textProblem(kind, text);
        if (problem) throw new Error(problem);
        const tidy = tidyText(kind, text);
        if (tidy !== initial || props.alsoChanged) await props.onSubmit(tidy);
        onClose();
    }, [text, props.otherAnswers]);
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
                onChangeText={setText}
                onSubmitEditing={() => submit()}
            />
            {props.children}
            <Button title={props.actionTitle} busy={busy} onPress={submit} />
            {props.extraAction}
        </Sheet>
    );
}
