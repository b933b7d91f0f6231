import { displayInviteCode, formatMinutes } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useLoad } from '@/api/resources/load';
import { useSquad, useSquadList } from '@/api/resources/squads';
import type { Squad } from '@/api/types';
import { copyText } from '@/device/clipboard';
import { toast, toastFailure } from '@/toast';
import type { Person } from '@/viewModels';

import { refreshPeople, safetyActionsOf } from './safety';

/** Without the socket, who is studying could be out of date, so none is shown. */
const useLive = () =>
    useStore(useAccount().status, (state) => state.socketConnected);

export function useSquadsData(onOpen: (id: string) => void) {
    const account = useAccount();
    const list = useSquadList();
    const live = useLive();
    function arrive({ data }: { data: { id: string } }) {
        void refreshPeople(account);
        onOpen(data.id);
    }
    return {
        squads: (list.data ?? []).map((squad) =>
            live ? squad : { ...squad, studyingCount: 0 }
        ),
        load: useLoad(list),
        onOpen,
        onCreate: (name: string) =>
            account.client.createSquad(null, { name }).then(arrive),
        onJoin: (inviteCode: string) =>
            account.client.joinSquad(null, { inviteCode }).then(arrive),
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

export function useSquadDetailData(id: string, onLeft: () => void) {
    const account = useAccount();
    const { client, clock, userId: ownId } = account;
    const query = useSquad(id);
    const live = useLive();
    const squad = query.data ?? null;
    const refresh = () => refreshPeople(account);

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
        safety: safetyActionsOf(account),
        onCheer: ({ userId, nickname }: Person) =>
            void client
                .sendCheer(null, { squadId: id, toUserId: userId })
                .then(() => toast(`You cheered ${nickname}.`), toastFailure)
                .then(refresh),
        onStay: () =>
            void client.stayInSquad({ id }).then(refresh, toastFailure),
        async onCopyCode() {
            if (await copyText(displayInviteCode(squad?.inviteCode ?? '')))
                toast('Invite code copied.');
            else toast('Couldn’t copy it. Read the code out instead.', 'error');
        },
        onRename: (name: string) =>
            client.renameSquad({ id }, { name }).then(refresh),
        onAddMember: (nickname: string) =>
            client.addSquadMember({ id }, { nickname }).then(refresh),
        onMakeAdmin: ({ userId }: Person) =>
            client.makeSquadAdmin({ id }, { userId }).then(refresh),
        onRemove: ({ userId }: Person) =>
            client.removeSquadMember({ id, userId }).then(refresh),
        async onLeave() {
            await client.removeSquadMember({ id, userId: ownId });
            onLeft();
            void refresh();
        },
    };
}
