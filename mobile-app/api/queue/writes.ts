import {
    SETTINGS_WRITES,
    type SettingsWrite,
} from '@/api/resources/account/writes';
import {
    PRACTICE_WRITES,
    type PracticeWrite,
} from '@/api/resources/exams/practiceWrites';
import { EXAM_WRITES, type ExamWrite } from '@/api/resources/exams/writes';
import { LEAGUE_WRITES, type LeagueWrite } from '@/api/resources/league/writes';
import { TASK_WRITES, type TaskWrite } from '@/api/resources/plan/writes';
import {
    SESSION_WRITES,
    type SessionWrite,
} from '@/api/resources/sessions/writes';
import { TIMER_WRITES, type TimerWrite } from '@/api/resources/timer/writes';
import type { Ledger, QueueEntry } from '@/stores/ledger';

import type { Handlers, WriteHandler } from './handler';

/** Every change that may wait for the network. This is a stored format. */
export type Write =
    | TimerWrite
    | SessionWrite
    | TaskWrite
    | ExamWrite
    | PracticeWrite
    | LeagueWrite
    | SettingsWrite;

export type QueuedWrite = QueueEntry<Write>;
export type LedgerState = Ledger<Write>;

const HANDLERS: Handlers<Write> = {
    ...TIMER_WRITES,
    ...SESSION_WRITES,
    ...TASK_WRITES,
    ...EXAM_WRITES,
    ...PRACTICE_WRITES,
    ...LEAGUE_WRITES,
    ...SETTINGS_WRITES,
};

export const handlerOf = (write: Write): WriteHandler<Write> =>
    HANDLERS[write.kind];

export const recordsOf = (write: Write) => handlerOf(write).recordsOf(write);

/** Announcements are the app's own business, so the user is never shown one. */
export const isUserChange = (write: Write): write is Write =>
    handlerOf(write).effect !== 'announces';
