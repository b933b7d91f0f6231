import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import type { Contact } from '@/viewModels';

import { ContactRow } from './ContactRow';
import { DeleteAccountRow } from './DeleteAccountRow';

interface Props {
    title: string;
    description: string;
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
    ...words
}: Props) {
    const [exporting, setExporting] = useState(false);
    return (
        <OverlayPage>
            <Page>
                <EmptyState icon="account-lock-outline" {...words} />
                <Group>
                    <ContactRow contact={contact} />
                </Group>
                <Group>
                    <Row
                        icon="export-variant"
                        title="Export your data"
                        onPress={() => setExporting(true)}
                    />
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
                {exporting && exportSheet(() => setExporting(false))}
            </Page>
        </OverlayPage>
    );
}
