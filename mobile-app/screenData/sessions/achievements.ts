import { weekKeyOf } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import {
    useProfile,
    useSubjectLookup,
    useToday,
} from '@/api/resources/account/queries';
import {
    useCataloguePapers,
    usePracticePapers,
} from '@/api/resources/exams/queries';
import { useTask } from '@/api/resources/plan/queries';
import { findSitting } from '@/api/resources/sessions/joined';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useCheersFor, useWeekOf } from '@/api/resources/sessions/queries';
import type { MarkData } from '@/components/exams/MarkRow';
import type { Achievements } from '@/components/sessions/Achievements';
import { haptic } from '@/device/haptics';
import { practiceTitle } from '@/screenData/exams/examWords';
import { usePracticeForms } from '@/screenData/exams/practiceEditing';
import { useClimb } from '@/screenData/league/climb';
import { useRankChange } from '@/screenData/league/rankChange';
import type { ScreenData } from '@/screenData/ScreenData';
import type { SessionLink } from '@/viewModels';
import { dayTitle } from '@/wording';

/** Null unless that sitting was a practice paper. */
function usePracticeLine(sittingId: string): MarkData | null {
    const { papers } = usePracticePapers();
    const paper = papers.find(({ sessionId }) => sessionId === sittingId);
    const subject = useSubjectLookup()(paper?.subjectId ?? null);
    const listed = useCataloguePapers(
        subject ? [subject.id] : []
    ).papers.flat();
    const forms = usePracticeForms(
        papers,
        listed.map(({ name }) => name)
    );
    if (!paper) return null;
    const { subjectId: id } = paper;
    return {
        title: practiceTitle(paper),
        mark: paper.mark,
        openForm: () =>
            forms.edit(
                subject ?? { id, name: 'Practice paper', colour: null },
                paper
            ),
    };
}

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
    const practice = usePracticeLine(sittingId);
    const week = useClimb(score);
    const ofDay = sessions.filter((one) => one.localDate === localDate);

    return {
        practice,
        standing: load.hasData
            ? {
                  dayTitle: dayTitle(localDate, today),
                  dayMinutes: totalMinutes(ofDay),
                  goalMin,
                  week,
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
