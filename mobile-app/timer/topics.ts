import {
    focusMs,
    isPaper,
    paperLeftMs,
    startSitting,
} from '@study-timer-friends/rules';

import type { SubjectChoice, Timer } from '@/stores/ledger';

/** What a timer is for. */
export type Topic = SubjectChoice &
    Partial<Pick<Timer, 'taskId' | 'taskTitle' | 'length'>>;

export function timerFor(topic: Topic, id: string, at: number): Timer {
    const { subjectId, subjectName } = topic;
    return {
        subjectId,
        subjectName,
        taskId: topic.taskId ?? null,
        taskTitle: topic.taskTitle ?? null,
        ...startSitting(id, at, topic.length ?? null),
    };
}

/** For a new sitting: the same subject, task and length, or what is left of a paper. */
export function topicAfter(timer: Timer, at: number): Topic {
    const { length } = timer;
    if (!length) return timer;
    if (!isPaper(length))
        return { ...timer, length: { ...length, carriedMs: 0 } };
    const doneMs = focusMs(timer, at);
    // Nobody sits the same paper twice running, and its name ends with it.
    return paperLeftMs(length, doneMs) > 0
        ? {
              ...timer,
              length: { ...length, carriedMs: length.carriedMs + doneMs },
          }
        : { ...timer, length: null, taskTitle: null };
}
