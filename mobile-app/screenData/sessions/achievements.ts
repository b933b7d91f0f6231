import { type Mark, weekKeyOf } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { usePracticePapers } from '@/api/resources/exams/queries';
import { useTask } from '@/api/resources/plan/queries';
import { findSitting } from '@/api/resources/sessions/joined';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useCheersFor, useWeekOf } from '@/api/resources/sessions/queries';
import type { Achievements } from '@/components/sessions/Achievements';
import { haptic } from '@/device/haptics';
import { readMark } from '@/screenData/exams/paperForm';
import { useRankChange } from '@/screenData/league/rankChange';
import type { ScreenData } from '@/screenData/ScreenData';
import type { SessionLink } from '@/viewModels';
import { dayTitle } from '@/wording';

export function useAchievementsData({
    id,
    localDate,
}: SessionLink): ScreenData<typeof Achievements> {
    const { writes } = useAccount();
    const goalMin = useProfile().dailyGoalMin;
    const today = useToday();
    const { sessions, score, weekKey, load } = useWeekOf(localDate, id);
    const session = findSitting(sessions, id);
    const sittingId = session?.sitting.id ?? id;
    const task = useTask(session?.taskId ?? null);
    const paper = usePracticePapers().find(
        ({ sessionId }) => sessionId === sittingId
    );
    const ofDay = sessions.filter((one) => one.localDate === localDate);
    function saveMark(mark: Mark | null) {
        if (!session) return;
        const { subjectId, subjectName, startedAt } = session;
        writes.add({
            kind: 'practice.save',
            id: sittingId,
            subjectId,
            subjectName,
            startedAt,
            mark,
        });
    }
    return {
        practice: paper
            ? {
                  mark: paper.mark,
                  onSave: (score, outOf) => saveMark(readMark(score, outOf)),
                  onClear: () => saveMark(null),
              }
            : null,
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
        cheeredBy: useCheersFor(sittingId).map(({ nickname }) => nickname),
    };
}
