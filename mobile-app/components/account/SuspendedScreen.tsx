import { Blank } from '@/components/kit/Blank';
import { Cover } from '@/components/kit/Cover';
import { Group } from '@/components/kit/Group';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import type { Contact } from '@/viewModels';

import { ContactRow } from './ContactRow';
import { DeleteAccountRow } from './DeleteAccountRow';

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
