import type { ReactNode } from 'react';

import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import type { Contact } from '@/viewModels';

import { ContactRow } from './ContactRow';
import { DeleteAccountRow } from './DeleteAccountRow';

interface Props {
    contact: Contact;
    exportSheet(onClose: () => void): ReactNode;
    onSignOut(): void;
    onDeleteAccount(): Promise<void>;
}

export function SuspendedScreen({
    contact,
    exportSheet,
    onSignOut,
    onDeleteAccount,
}: Props) {
    return (
        <OverlayPage>
            <Page>
                <EmptyState
                    icon="account-lock-outline"
                    title="This account is suspended"
                    description="A moderator has suspended it. Your sessions and points are kept. If this seems wrong, get in touch."
                />
                <Group>
                    <ContactRow contact={contact} />
                </Group>
                <Group>
                    <Row
                        icon="logout"
                        title="Sign out"
                        tone="link"
                        onPress={onSignOut}
                    />
                    <DeleteAccountRow
                        exportSheet={exportSheet}
                        onDelete={onDeleteAccount}
                    />
                </Group>
            </Page>
        </OverlayPage>
    );
}
