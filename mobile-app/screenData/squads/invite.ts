import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useLoad } from '@/api/resources/load';
import { useInvitePreview, useSquadEntry } from '@/api/resources/squads/squads';
import type { InviteScreen } from '@/components/squads/InviteScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import { forgetInvite, inviteStore } from '@/stores/squads/invite';
import { toast } from '@/toast';

const DEAD_CODES = ['invite_not_found', 'invalid_input'];

function refusalWords({ code, message }: { code: string; message: string }) {
    return DEAD_CODES.includes(code)
        ? {
              title: 'This invite doesn’t work',
              description:
                  'The link is incomplete, or the squad’s code has changed. Ask your friend for a new one.',
          }
        : { title: 'You can’t join', description: message };
}

/** The code of an invite that waits for the user's answer, once onboarding is over. */
export function useWaitingInvite(): string | null {
    const onboarded = useStore(useAccount().profile, ({ me }) => !!me?.segment);
    return useStore(inviteStore, ({ code }) => (onboarded ? code : null));
}

export function useInviteData(
    code: string,
    openSquad: (id: string) => void
): ScreenData<typeof InviteScreen> {
    const { ledger, timer } = useAccount();
    const { join } = useSquadEntry();
    const query = useInvitePreview(code);
    const { squad, refusal } = query.data ?? {};
    function enter(id: string) {
        // The user may have left, or opened another invite, while the call was out.
        if (inviteStore.getState().code !== code) return;
        timer.hide();
        openSquad(id);
        forgetInvite();
    }
    return {
        load: useLoad(query),
        squad: squad
            ? {
                  name: squad.name,
                  joined: squad.joinedId !== null,
                  runByBlocked: squad.runByBlocked,
              }
            : null,
        refusal: refusal ? refusalWords(refusal) : null,
        hasTimer: useStore(ledger, (state) => state.timer !== null),
        async onAccept() {
            if (squad?.joinedId) return enter(squad.joinedId);
            enter(await join(code));
            toast(`You joined ${squad?.name}.`);
        },
        onClose: forgetInvite,
    };
}
