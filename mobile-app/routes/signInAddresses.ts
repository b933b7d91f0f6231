import { inviteCodeInLink } from '@study-timer-friends/rules';

import { linkingFor } from './linking';
import type { SignInParams } from './params';

const screens: Record<keyof SignInParams, string> = {
    Welcome: '',
    Privacy: 'privacy',
    SignInCode: 'code',
};

export function signInLinking(awaitsCode: boolean) {
    return linkingFor<SignInParams>(screens, (destination, path) => {
        const name = destination?.name;
        if (name === 'Privacy' || (name === 'SignInCode' && awaitsCode))
            return [{ name: 'Welcome' }, { name }];
        // Kept, for a chat app's "Open in browser" to pass on.
        if (inviteCodeInLink(path)) return [{ name: 'Welcome', path }];
        return [{ name: 'Welcome' }];
    });
}
