import type { Account } from '@/account/account';
import { haptic } from '@/device/haptics';
import { toast } from '@/toast';
import type { SubjectTag } from '@/viewModels';

import { choiceOf } from './present/sessions';

/** Start, from wherever it is tapped: Focus, a task or an exam. */
export function startTimerOn(
    { timer, status }: Account,
    subject: SubjectTag,
    task?: { id: string; title: string }
) {
    const topic = {
        ...choiceOf(subject),
        taskId: task?.id,
        taskTitle: task?.title,
    };
    if (timer.start(topic)) return haptic('start');
    // With the timer on screen already, this was a second tap.
    if (status.getState().minimisedTimerId === null) return;
    timer.show();
    toast('Finish this timer first.', 'error');
}
