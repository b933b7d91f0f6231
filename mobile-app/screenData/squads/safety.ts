import { useLoad } from '@/api/resources/load';
import {
    useBlockedPeople,
    useSafetyMutations,
} from '@/api/resources/squads/safety';
import type { BlockedPeopleScreen } from '@/components/squads/BlockedPeopleScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import { toast } from '@/toast';
import type { SafetyActions } from '@/viewModels';

export function useSafetyActions(): SafetyActions {
    const { listRunBy, block, report } = useSafetyMutations();
    return {
        listRunBy: ({ userId }) => listRunBy(userId),
        async block({ userId, nickname }, then) {
            await block(userId, then);
            toast(`${nickname} is blocked.`);
        },
        async report({ userId }, reason, text) {
            await report(userId, reason, text);
            toast('Thanks. A moderator will look at it.');
        },
    };
}

export function useBlockedPeopleData(): ScreenData<typeof BlockedPeopleScreen> {
    const blocked = useBlockedPeople();
    const { unblock } = useSafetyMutations();
    return {
        people: blocked.data ?? [],
        load: useLoad(blocked),
        safety: useSafetyActions(),
        onUnblock: ({ userId }) => unblock(userId),
    };
}
