import { Row } from '@/components/kit/Row';
import type { Contact } from '@/viewModels';

const WITHOUT_ADDRESS = {
    loading: 'Finding the address…',
    failed: 'The address couldn’t be loaded. Tap to try again.',
    unset: 'No address is set. Ask whoever gave you this app.',
};

/** How to reach whoever runs the server. */
export function ContactRow({ contact }: { contact: Contact }) {
    const isKnown = contact.state === 'known';
    return (
        <Row
            icon="email-outline"
            title="Contact us"
            detail={isKnown ? contact.email : WITHOUT_ADDRESS[contact.state]}
            endIcon={isKnown ? 'content-copy' : null}
            onPress={contact.onPress}
        />
    );
}
