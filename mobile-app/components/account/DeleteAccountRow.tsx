import { DestructiveRow } from '@/components/kit/DestructiveRow';

export function DeleteAccountRow({ onDelete }: { onDelete(): Promise<void> }) {
    return (
        <DestructiveRow
            icon="trash-can-outline"
            title="Delete account"
            confirmation={{
                title: 'Delete your account?',
                description:
                    'Your sessions, points, plans and places in squads are erased at once. This can’t be undone.',
                actionTitle: 'Delete for good',
                action: onDelete,
            }}
        />
    );
}
