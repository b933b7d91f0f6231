import { inviteCodeInLink } from '@study-timer-friends/rules';

import { onLink } from '@/device/links';
import { holdInvite, restoreInvite } from '@/stores/squads/invite';

/** Holds an invite link's code, signed in or not, until a screen can ask. */
export function takeInvites() {
    onLink((url) => {
        const code = inviteCodeInLink(url);
        if (code) holdInvite(code);
    });
    void restoreInvite();
}
