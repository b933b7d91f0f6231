import { type PropsWithChildren, useState } from 'react';

import { Button } from '@/components/kit/Button';
import {
    ConfirmAction,
    type Confirmation,
} from '@/components/kit/ConfirmSheet';
import { Problem } from '@/components/kit/Field';
import { Sheet } from '@/components/kit/Sheet';

interface Props {
    title: string;
    description?: string;
    isChanged: boolean;
    canSave: boolean;
    error: string | null;
    onSave(): void;
    /** Given for a paper that can be deleted here. */
    deletion?: Pick<Confirmation, 'title' | 'description' | 'action'>;
    onClose(): void;
}

/** A paper's fields, over Save and Delete. */
export function DraftSheet({
    deletion,
    onClose,
    ...props
}: PropsWithChildren<Props>) {
    const [deleting, setDeleting] = useState(false);
    // One sheet for both steps, since iOS shows one modal at a time.
    if (deleting && deletion) {
        return (
            <Sheet
                title={deletion.title}
                description={deletion.description}
                onClose={() => setDeleting(false)}
            >
                <ConfirmAction
                    {...deletion}
                    actionTitle="Delete"
                    onDone={onClose}
                />
            </Sheet>
        );
    }
    return (
        <Sheet
            title={props.title}
            description={props.description}
            onClose={onClose}
            holdsTyping={props.isChanged}
        >
            {props.children}
            <Problem message={props.error} />
            <Button
                title="Save"
                disabled={!props.canSave}
                onPress={props.onSave}
            />
            {deletion && (
                <Button
                    kind="destructive"
                    title="Delete paper"
                    onPress={() => setDeleting(true)}
                />
            )}
        </Sheet>
    );
}
