import {
    focusMs,
    isPaper,
    lengthAfter,
    startStopwatch,
} from '@study-timer-friends/rules';

import type { SubjectChoice, Timer } from '@/stores/ledger';

/** What a timer is for. */
export type Topic = SubjectChoice &
    Partial<Pick<Timer, 'taskId' | 'taskTitle' | 'length'>>;

export function timerFor(topic: Topic, id: string, at: number): Timer {
    const { subjectId, subjectName } = topic;
    return {
        id,
        subjectId,
        subjectName,
        taskId: topic.taskId ?? null,
        taskTitle: topic.taskTitle ?? null,
        length: topic.length ?? null,
        ...startStopwatch(at),
    };
}

/** The same subject and task, with whatever was left of its length at `at`. */
export function sequelTo(timer: Timer, at: number): Topic {
    const length =
        timer.length && lengthAfter(timer.length, focusMs(timer, at));
    // A paper's name is its timer's title, and ends with the paper.
    const paperIsOver = isPaper(timer.length) && !length;
    return { ...timer, length, ...(paperIsOver && { taskTitle: null }) };
}
