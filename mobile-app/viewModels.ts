/** The plain data that screen-data hooks hand to more than one screen. */
import type {
    Interval,
    OffBoardsReason,
    ReportReason,
    Tier,
    TimerReading,
} from '@study-timer-friends/rules';

export interface Load {
    hasData: boolean;
    busy: boolean;
    failure: { offline: boolean; message: string } | null;
    retry(): void;
}

export interface SubjectTag {
    id: string;
    name: string;
    colour: number | null;
}

export interface SubjectTotal extends SubjectTag {
    minutes: number;
}

export interface DayTotal {
    minutes: number;
    bySubject: SubjectTotal[];
    /** Yesterday's total in the small hours, and otherwise 0. */
    lastNightMin: number;
    goalMin: number | null;
}

export interface SessionLink {
    id: string;
    localDate: string;
}

export interface SessionLine extends SessionLink {
    subject: SubjectTag;
    times: string;
    /** Such as "25 min paused". Null under a minute. */
    pausedText: string | null;
    durationMin: number;
    note: string;
    /** Set in history for a practice paper: its name and mark. */
    paperText?: string;
    added: boolean;
    waiting: boolean;
    refused: boolean;
    /** Why it adds less than its length to the user's points or totals. */
    caveats: string[];
}

export interface StudyDay {
    date: string;
    title: string;
    minutes: number;
    sessions: SessionLine[];
}

export interface PointsDay {
    date: string;
    title: string;
    countedMin: number;
    impossible: boolean;
    sessions: {
        line: SessionLine;
        points: number;
        explanation: string | null;
    }[];
}

export interface WeekStanding {
    minutes: number;
    points: number;
    tier: Tier;
}

export interface Climb extends WeekStanding {
    climbText: string;
}

/** Why a call had no answer: the user's connection, or the server's own trouble. */
export type Outage = 'offline' | 'server';

export interface SyncState {
    outage: Outage | null;
    waitingSessions: number;
    refused: number;
    storageFailing: boolean;
}

export interface BoardLine {
    /** It takes no medal. */
    scoreless?: boolean;
    id: string;
    name: string;
    rank: number | null;
    score: string;
    tier?: Tier;
    /** Given for a university, whose `name` is its full one. */
    university?: { shortName: string; students: string };
    own: boolean;
}

/** A finished week, as the server ranked it. */
export interface WeekResult extends WeekStanding {
    weekKey: string;
    rank: number;
    size: number;
    offBoards: OffBoardsReason | null;
    personalBest: boolean;
    final: boolean;
    closesAt: string;
    /** The user was not on the others' boards. */
    hidden: boolean;
}

export interface Person {
    userId: string;
    nickname: string;
}

/** The operator's address. A press copies it, or asks for it again. */
export type Contact = { onPress?(): void } & (
    | { state: 'known'; email: string }
    | { state: 'loading' | 'failed' | 'unset' }
);

/** One of the user's squads, of which someone is an admin. */
export interface SquadRun {
    id: string;
    name: string;
    /** The user was an admin first. */
    removable: boolean;
}

export type AfterBlock = {
    step: 'leave' | 'demote' | 'remove';
    squads: SquadRun[];
};

export interface SafetyActions {
    listRunBy(person: Person): Promise<SquadRun[]>;
    block(person: Person, then?: AfterBlock): Promise<void>;
    report(person: Person, reason: ReportReason, text: string): Promise<void>;
}

/** What an end time that the user has picked would give, or why it cannot be. */
export type EndTimeOutcome =
    { endedAt: number; minutes: number; problem: null } | { problem: string };

/** A timer as every screen that shows one draws it. */
export interface TimerFace {
    subject: SubjectTag;
    state: 'running' | 'paused' | 'break';
    /** Such as "Reading time" or "Overtime". */
    stateTitle: string | null;
    roundTitle: string | null;
    read(): TimerReading;
}

export type MainButton =
    'pause' | 'resume' | 'takeBreak' | 'skipBreak' | 'startRound';

/** What another device did to study that this one timed. */
export interface TakenOverNews {
    title: string;
    detail: string;
    session: SessionLink | null;
    /** Given if it took a minute or more. */
    onKeep: (() => void) | null;
    onDismiss(): void;
}

/** The same for a break that the user takes out of a session. */
export type BreakOutcome =
    { pause: Interval; minutes: number; problem: null } | { problem: string };

/** What a calendar year added up to. It holds no mark, since it can be shared. */
export interface YearFacts {
    year: number;
    minutes: number;
    days: number;
    bestWeek: { monday: string; minutes: number } | null;
    /** Practice papers, timed or not. */
    papers: number;
    subjects: SubjectTotal[];
}
