import { useSubmit } from '@/hooks/useSubmit';

import { Button } from './Button';
import { Problem } from './Field';
import { Group } from './Group';
import { Sheet } from './Sheet';

export interface Confirmation {
    title: string;
    description: string;
    actionTitle: string;
    action(): unknown;
    harmless?: boolean;
}

/** Stays open with the reason when the action fails. */
export function ConfirmAction(
    props: Omit<Confirmation, 'title' | 'description'> & { onDone(): void }
) {
    const { submit, busy, error } = useSubmit(async () => {
        await props.action();
        props.onDone();
    });
    return (
        <>
            <Problem message={error} />
            <Group>
                <Button
                    kind={props.harmless ? 'plain' : 'destructive'}
                    title={props.actionTitle}
                    busy={busy}
                    onPress={submit}
                />
            </Group>
        </>
    );
}

export function ConfirmSheet(props: Confirmation & { onClose(): void }) {
    const { title, description, onClose } = props;
    return (
        <Sheet title={title} description={description} onClose={onClose}>
            <ConfirmAction {...props} onDone={onClose} />
        </Sheet>
    );
}
