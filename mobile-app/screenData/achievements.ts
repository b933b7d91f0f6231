import { weekKeyOf } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useToday } from '@/api/resources/profile/queries';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useCheersFor, useWeekOf } from '@/api/resources/sessions/queries';
import { useTask } from '@/api/resources/tasks/queries';
import type { Achievements } from '@/components/sessions/Achievements';
import { haptic } from '@/device/haptics';
import type { SessionLink } from '@/viewModels';
import { dayTitle } from '@/wording';

import { useRankChange } from './rankChange';
import type { ScreenData } from './ScreenData';

export function useAchievementsData({
    id,
    localDate,
}: SessionLink): ScreenData<typeof Achievements> {
    const { preferences, writes } = useAccount();
    const goalMin = useStore(preferences, (state) => state.dailyGoalMin);
    const today = useToday();
    const { sessions, score, weekKey, load } = useWeekOf(localDate, id);
    const task = useTask(sessions.find((one) => one.id === id)?.taskId ?? null);
    const ofDay = sessions.filter((one) => one.localDate === localDate);
    return {
        standing: load.hasData
            ? {
                  dayTitle: dayTitle(localDate, today),
                  dayMinutes: totalMinutes(ofDay),
                  goalMin,
                  week: score,
                  weekIsOver: weekKey !== weekKeyOf(today),
              }
            : null,
        task: task && {
            ...task,
            onTick() {
                haptic('tap');
                const changes = { done: !task.done };
                writes.add({ kind: 'task.edit', id: task.id, changes });
            },
        },
        rankChange: useRankChange({ id, localDate }),
        cheeredBy: useCheersFor(id).map(({ nickname }) => nickname),
    };
}
