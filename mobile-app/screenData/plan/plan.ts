import { formatDate, LIMITS } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useSubjectLookup } from '@/api/resources/account/queries';
import { useTasks } from '@/api/resources/plan/queries';
import type { TaskChanges } from '@/api/resources/plan/writes';
import type { PlanScreen } from '@/components/plan/PlanScreen';
import { haptic } from '@/device/haptics';
import { changedFields } from '@/screenData/changedFields';
import type { ScreenData } from '@/screenData/ScreenData';
import { startTimerOn } from '@/screenData/timer/startTimer';
import { toast } from '@/toast';
import type { SubjectTag } from '@/viewModels';

type TaskLink = {
    id: string;
    title: string;
    done: boolean;
    subject: SubjectTag | null;
};

const DAY_FULL = `A day can have at most ${LIMITS.tasksPerDay} tasks.`;

export function usePlanData(): ScreenData<typeof PlanScreen> {
    const account = useAccount();
    const { writes } = account;
    const { subjects } = useProfile();
    const find = useSubjectLookup();
    const { tasks, today, load } = useTasks();
    const todays = tasks.filter(({ date }) => date === today);
    const earlier = tasks.filter(({ date, done }) => date < today && !done);
    const room = LIMITS.tasksPerDay - todays.length;
    const edit = (id: string, changes: TaskChanges) =>
        writes.add({ kind: 'task.edit', id, changes });
    const remove = ({ id }: { id: string }) =>
        writes.add({ kind: 'task.delete', id });

    return {
        dateText: formatDate(today, 'dddd D MMM'),
        tasks: todays.map((task) => ({
            ...task,
            subject: find(task.subjectId) ?? null,
        })),
        earlierTitles: earlier.map(({ title }) => title),
        subjects,
        load,
        onSave(task: TaskLink | null, title: string, subjectId: string | null) {
            if (task) {
                const before = {
                    title: task.title,
                    subjectId: task.subject?.id ?? null,
                };
                return edit(
                    task.id,
                    changedFields(before, { title, subjectId })
                );
            }
            if (room <= 0) throw new Error(DAY_FULL);
            const fields = { title, subjectId, date: today };
            writes.add({ kind: 'task.create', id: account.newId(), fields });
        },
        onDelete: remove,
        onDeleteEarlier: () => earlier.forEach(remove),
        onTick({ id, done }: TaskLink) {
            haptic('tap');
            edit(id, { done: !done });
        },
        onReorder: (ordered: TaskLink[]) =>
            writes.add({
                kind: 'task.reorder',
                date: today,
                ids: ordered.map(({ id }) => id),
            }),
        onBringForward() {
            for (const { id } of earlier.slice(0, room))
                edit(id, { date: today });
            if (earlier.length > room) toast(DAY_FULL, 'error');
        },
        onStart(task: TaskLink, subject: SubjectTag) {
            if (!task.subject) edit(task.id, { subjectId: subject.id });
            startTimerOn(account, subject, {
                taskId: task.id,
                taskTitle: task.title,
            });
        },
    };
}
