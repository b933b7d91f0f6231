import { inviteLink, weekKeyOf } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { API_URL } from '@/api/client';
import { useToday } from '@/api/resources/account/queries';
import { useLoad } from '@/api/resources/load';
import { useAdders } from '@/api/resources/squads/safety';
import {
    useSquad,
    useSquadActions,
    useSquadEntry,
    useSquadList,
    useSquadMutations,
} from '@/api/resources/squads/squads';
import type { Squad } from '@/api/types';
import type { SquadDetailScreen } from '@/components/squads/SquadDetailScreen';
import type { SquadsScreen } from '@/components/squads/SquadsScreen';
import { offerToShare } from '@/device/shareSheet';
import { copyAndSay } from '@/screenData/copyAndSay';
import type { ScreenData } from '@/screenData/ScreenData';
import { holdInvite } from '@/stores/squads/invite';
import { toastFailure } from '@/toast';

import { useCheer } from './cheer';
import { useSafetyActions } from './safety';
import { presentMembers } from './squadMembers';

/** Without the socket, who is studying could be out of date, so none is shown. */
const useLive = () =>
    useStore(useAccount().status, (state) => state.socketConnected);

export function useSquadsData(
    onOpen: (id: string) => void
): ScreenData<typeof SquadsScreen> {
    const { create, join, isRunByBlocked } = useSquadEntry();
    const { leave } = useSquadActions();
    const list = useSquadList();
    const live = useLive();
    return {
        squads: (list.data ?? []).map((squad) =>
            live ? squad : { ...squad, studyingCount: 0 }
        ),
        load: useLoad(list),
        onOpen,
        onCreate: (name) => create(name).then(onOpen),
        async onJoin(inviteCode) {
            // The invite's own screen warns, and asks.
            if (await isRunByBlocked(inviteCode)) return holdInvite(inviteCode);
            onOpen(await join(inviteCode));
        },
        adders: useAdders().data ?? [],
        safety: useSafetyActions(),
        onDecline: (id) => void leave(id).catch(toastFailure),
    };
}

export const useWaitingAdds = () =>
    useSquadList().data?.filter(({ pending }) => pending).length ?? 0;

function useMemberLines(squad: Squad | null, live: boolean) {
    const { clock, userId } = useAccount();
    const weekKey = weekKeyOf(useToday());
    if (!squad) return [];
    const studyingIds = squad.members
        .filter(({ studying }) => live && studying)
        .map((member) => member.userId);
    return presentMembers(squad, { userId, weekKey, studyingIds }).map(
        (member) => ({
            ...member,
            readMs: member.studying
                ? () =>
                      Math.max(
                          0,
                          clock.now() - Date.parse(member.runningSince!)
                      )
                : null,
        })
    );
}

async function shareInvite({ name, inviteCode }: Squad) {
    const link = inviteLink(API_URL || location.origin, inviteCode);
    const message = `Study with me in “${name}” on Study Timer Friends: ${link}`;
    if (await offerToShare(message)) return;
    await copyAndSay(
        message,
        'Invite copied. Paste it into a chat.',
        'Couldn’t copy it. Read the code out instead.'
    );
}

export function useSquadDetailData(
    id: string,
    onLeft: () => void
): ScreenData<typeof SquadDetailScreen, 'onBack'> {
    const mutations = useSquadMutations(id);
    const cheer = useCheer();
    const { leave } = useSquadActions();
    const query = useSquad(id);
    const live = useLive();
    const squad = query.data ?? null;
    const members = useMemberLines(squad, live);
    return {
        squad: squad && {
            ...squad,
            admin: squad.role === 'admin',
            members,
        },
        load: useLoad(query),
        live,
        safety: useSafetyActions(),
        onCheer: (person) => cheer(id, person),
        onStay: () => void mutations.stay().catch(toastFailure),
        async onInvite() {
            if (squad) await shareInvite(squad);
        },
        onRename: mutations.rename,
        onAddMember: mutations.addMember,
        onMakeAdmin: ({ userId }) => mutations.makeAdmin(userId),
        onDemote: ({ userId }) => mutations.demoteAdmin(userId),
        onRemove: ({ userId }) => mutations.removeMember(userId),
        onRemoveBlocked: mutations.removeBlocked,
        onLeave: () => leave(id).then(onLeft),
    };
}
