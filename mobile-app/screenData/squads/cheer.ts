import { useSquadActions } from '@/api/resources/squads/squads';
import { toast, toastFailure } from '@/toast';
import type { Person } from '@/viewModels';

export function useCheer() {
    const { cheer } = useSquadActions();
    return (squadId: string, { userId, nickname }: Person) =>
        void cheer(squadId, userId).then(
            () => toast(`You cheered ${nickname}.`),
            toastFailure
        );
}
