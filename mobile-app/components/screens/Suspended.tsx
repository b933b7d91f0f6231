import { Blank } from '@/components/Blank';
import { ContactRow } from '@/components/ContactRow';
import { Cover } from '@/components/Cover';
import { DeleteAccountRow } from '@/components/DeleteAccountRow';
import { Group } from '@/components/Group';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import type { Contact } from '@/viewModels';

interface Props {
    contact: Contact;
    onSignOut(): void;
    onDeleteAccount(): Promise<void>;
}

export function Suspended({ contact, onSignOut, onDeleteAccount }: Props) {
    return (
        <Cover>
            <Page>
                <Blank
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
                    <DeleteAccountRow onDelete={onDeleteAccount} />
                </Group>
            </Page>
        </Cover>
    );
}
