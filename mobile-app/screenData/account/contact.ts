import { useEffect, useState } from 'react';

import { logAppFault } from '@/api/errors';
import {
    type ContactCalls,
    useContactCalls,
} from '@/api/resources/account/contact';
import { copyAndSay } from '@/screenData/copyAndSay';
import type { Contact } from '@/viewModels';

function contactFor(email: string | null): Contact {
    if (email === null) return { state: 'unset' };
    return {
        state: 'known',
        email,
        onPress: () =>
            void copyAndSay(
                email,
                'Address copied.',
                'Couldn’t copy it. Write the address down instead.'
            ),
    };
}

export function useContact(calls: ContactCalls): Contact {
    const [contact, setContact] = useState<Contact>({ state: 'loading' });
    const loading = contact.state === 'loading';
    useEffect(() => {
        if (!loading) return;
        calls.readContact().then(
            (email) => setContact(contactFor(email)),
            (error) => {
                logAppFault('Asking for the contact address')(error);
                setContact({
                    state: 'failed',
                    onPress: () => setContact({ state: 'loading' }),
                });
            }
        );
    }, [calls, loading]);
    return contact;
}

export const useAccountContact = () => useContact(useContactCalls());
