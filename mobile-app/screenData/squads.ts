import { displayInviteCode, formatMinutes } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useLoad } from '@/api/resources/load';
import {
    useSquad,
    useSquadEntry,
    useSquadList,
    useSquadMutations,
} from '@/api/resources/squads';
import type { Squad } from '@/api/types';
import type { SquadDetail } from '@/components/screens/SquadDetail';
import type { Squads } from '@/components/screens/Squads';
import { toast, toastFailure } from '@/toast';

import { copyAndSay } from './copyAndSay';
import { useSafetyActions } from './safety';
import type { ScreenData } from './ScreenData';

/** Without the socket, who is studying could be out of date, so none is shown. */
const useLive = () =>
    useStore(useAccount().status, (state) => state.socketConnected);

export function useSquadsData(
    onOpen: (id: string) => void
): ScreenData<typeof Squads> {
    const { create, join } = useSquadEntry();
    const list = useSquadList();
    const live = useLive();
    return {
        squads: (list.data ?? []).map((squad) =>
            live ? squad : { ...squad, studyingCount: 0 }
        ),
        load: useLoad(list),
        onOpen,
        onCreate: (name) => create(name).then(onOpen),
        onJoin: (inviteCode) => join(inviteCode).then(onOpen),
    };
}

function detailOf({ role, pending, weekMinutes }: Squad['members'][number]) {
    const total =
        weekMinutes === null
            ? 'Total not shared'
            : `${formatMinutes(weekMinutes)} this week`;
    return [
        role === 'admin' && 'Admin',
        pending ? 'Hasn’t chosen to stay yet' : total,
    ]
        .filter(Boolean)
        .join(' · ');
}

export function useSquadDetailData(
    id: string,
    onLeft: () => void
): ScreenData<typeof SquadDetail, 'onBack'> {
    const { clock, userId: ownId } = useAccount();
    const mutations = useSquadMutations(id);
    const query = useSquad(id);
    const live = useLive();
    const squad = query.data ?? null;

    const members = squad?.members.map((member) => {
        const since = live && member.studying && member.runningSince;
        return {
            ...member,
            own: member.userId === ownId,
            admin: member.role === 'admin',
            detail: detailOf(member),
            readMs: since
                ? () => Math.max(0, clock.now() - Date.parse(since))
                : null,
        };
    });
    return {
        squad: squad && {
            ...squad,
            admin: squad.role === 'admin',
            members: members ?? [],
        },
        load: useLoad(query),
        live,
        safety: useSafetyActions(),
        onCheer: ({ userId, nickname }) =>
            void mutations
                .cheer(userId)
                .then(() => toast(`You cheered ${nickname}.`), toastFailure),
        onStay: () => void mutations.stay().catch(toastFailure),
        onCopyCode: () =>
            void copyAndSay(
                displayInviteCode(squad?.inviteCode ?? ''),
                'Invite code copied.',
                'Couldn’t copy it. Read the code out instead.'
            ),
        onRename: mutations.rename,
        onAddMember: mutations.addMember,
        onMakeAdmin: ({ userId }) => mutations.makeAdmin(userId),
        onRemove: ({ userId }) => mutations.removeMember(userId),
        onLeave: () => mutations.leave().then(onLeft),
    };
}
