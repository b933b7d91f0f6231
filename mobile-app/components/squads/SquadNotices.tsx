import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { Notice } from '@/components/kit/Notice';
import type { Person, SafetyActions } from '@/viewModels';

import { PersonMenu } from './PersonMenu';

interface AddedProps {
    /** Null if that admin is not known. */
    addedBy: Person | null;
    safety: SafetyActions;
    onStay(): void;
}

export function AddedNotice({ addedBy, safety, onStay }: AddedProps) {
    const [menuOpen, setMenuOpen] = useState(false);
    return (
        <>
            <Notice
                icon="account-plus-outline"
                title={`${addedBy?.nickname ?? 'An admin'} added you`}
                detail="This squad can’t see your timer or totals unless you stay."
            >
                <Button title="Stay" onPress={onStay} />
                {addedBy && (
                    <Button
                        kind="destructive"
                        title="Block or report"
                        onPress={() => setMenuOpen(true)}
                    />
                )}
            </Notice>
            {menuOpen && addedBy && (
                <PersonMenu
                    person={addedBy}
                    safety={safety}
                    onClose={() => setMenuOpen(false)}
                />
            )}
        </>
    );
}

interface BlockedProps {
    count: number;
    /** Only for an admin. */
    onRemove?(): Promise<unknown>;
}

export function BlockedNotice({ count, onRemove }: BlockedProps) {
    const [asking, setAsking] = useState(false);
    const who =
        count === 1
            ? 'Someone you blocked is'
            : `${count} people you blocked are`;
    return (
        <>
            <Notice
                icon="account-cancel-outline"
                title={`${who} in this squad`}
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
