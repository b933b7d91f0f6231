import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { Notice } from '@/components/kit/Notice';
import type { Person } from '@/viewModels';

interface AddedProps {
    /** Null if that admin is not known. */
    addedBy: Person | null;
    onStay(): void;
    onMenu(person: Person): void;
}

export function AddedNotice({ addedBy, onStay, onMenu }: AddedProps) {
    return (
        <Notice
            icon="account-plus-outline"
            title={`${addedBy?.nickname ?? 'An admin'} added you`}
            detail="You and this squad can’t see each other’s timers or totals unless you stay."
        >
            <Button title="Stay" onPress={onStay} />
            {addedBy && (
                <Button
                    kind="destructive"
                    title="Block or report"
                    onPress={() => onMenu(addedBy)}
                />
            )}
        </Notice>
    );
}

interface BlockedProps {
    count: number;
    /** One of them is an admin. */
    runs: boolean;
    /** Only for an admin who may. */
    onRemove?(): Promise<unknown>;
}

export function BlockedNotice({ count, runs, onRemove }: BlockedProps) {
    const [asking, setAsking] = useState(false);
    const who =
        count === 1
            ? 'Someone you blocked is'
            : `${count} people you blocked are`;
    return (
        <>
            <Notice
                icon="account-cancel-outline"
                title={
                    runs && count === 1
                        ? 'Someone you blocked runs this squad'
                        : `${who} in this squad`
                }
                detail="They can see your nickname, but not your timer or totals."
            >
                {onRemove && (
                    <Button
                        kind="secondary"
                        title="Remove them"
                        onPress={() => setAsking(true)}
                    />
                )}
            </Notice>
            {asking && onRemove && (
                <ConfirmSheet
                    title="Remove them from this squad?"
                    description="They lose access at once, and can’t join again while you’re an admin."
                    actionTitle="Remove"
                    action={onRemove}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
