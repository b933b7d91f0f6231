import { LIMITS } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useSubjectLookup } from '@/api/resources/account/queries';
import { useTasks } from '@/api/resources/plan/queries';
import type { TaskChanges } from '@/api/resources/plan/writes';
import type { PlanScreen } from '@/components/plan/PlanScreen';
import { haptic } from '@/device/haptics';
import { changedFields } from '@/screenData/changedFields';
import { useTimetable } from '@/screenData/exams/timetable';
import type { ScreenData } from '@/screenData/ScreenData';
import { startTimerOn } from '@/screenData/timer/startTimer';
import { toast } from '@/toast';

import { planDays, planDayTitle } from './planDays';

const DAY_FULL = `A day can have at most ${LIMITS.tasksPerDay} tasks.`;

export function usePlanData(): ScreenData<typeof PlanScreen, 'onOpenExams'> {
    const account = useAccount();
    const { writes } = account;
    const { subjects } = useProfile();
    const find = useSubjectLookup();
    const { tasks, today, load } = useTasks();
    const { ahead } = useTimetable();

    const earlier = tasks.filter(({ date, done }) => date < today && !done);
    const roomOn = (on: string) =>
        LIMITS.tasksPerDay - tasks.filter(({ date }) => date === on).length;
    const edit = (id: string, changes: TaskChanges) =>
        writes.add({ kind: 'task.edit', id, changes });
    const remove = ({ id }: { id: string }) =>
        writes.add({ kind: 'task.delete', id });

    return {
        todayDate: today,
        ...planDays(
            tasks.map((task) => ({
                ...task,
                subject: find(task.subjectId) ?? null,
            })),
            ahead.map(({ date, line }) => ({ date, ...line })),
            today
        ),
        earlierTitles: earlier.map(({ title }) => title),
        subjects,
        load,
        onSave(task, fields) {
            const isNewDay = fields.date !== task?.date;
            if (isNewDay && roomOn(fields.date) <= 0) throw new Error(DAY_FULL);
            const id = task?.id ?? account.newId();
            if (task) {
                const { title, date, subject } = task;
                const before = { title, date, subjectId: subject?.id ?? null };
                edit(id, changedFields(before, fields));
            } else writes.add({ kind: 'task.create', id, fields });
            if (isNewDay && fields.date > today)
                toast(`Planned: ${planDayTitle(fields.date, today)}`);
            return id;
        },
        onDelete: remove,
        onDeleteEarlier: () => earlier.forEach(remove),
        onTick({ id, done }) {
            haptic('tap');
            edit(id, { done: !done });
        },
        onReorder: (ordered) =>
            writes.add({
                kind: 'task.reorder',
                date: today,
                ids: ordered.map(({ id }) => id),
            }),
        onBringForward() {
            const room = roomOn(today);

            for (const { id } of earlier.slice(0, room))
                edit(id, { date: today });
            if (earlier.length > room) toast(DAY_FULL, 'error');
        },
        onStart(task, subject) {
            if (!task.subject) edit(task.id, { subjectId: subject.id });
            startTimerOn(account, subject, {
                taskId: task.id,
                taskTitle: task.title,
            });
        },
    };
}
