import { MINUTE_MS, SECOND_MS } from '../duration';
import { LIMITS } from '../limits';

export interface Phase {
    /** A practice paper has reading and writing; any other length is focus. */
    kind: 'focus' | 'reading' | 'writing';
    minutes: number;
}

/** What a timer counts down. It never ends the timer, or changes its points. */
export interface Length {
    phases: Phase[];
    /** How much had gone before this timer. Negative for a round that began within it. */
    carriedMs: number;
    /** The user's own choice of break, in place of a fifth of the length. */
    breakMin?: number;
    /** Which of its subject's papers a practice paper is, such as "Exam 1". */
    paper?: string;
}

export type LengthReading =
    | { state: 'open' | 'overtime'; shownMs: number }
    | {
          state: 'counting';
          phase: Phase['kind'];
          /** Rounded up, so that it reads zero only when the phase is over. */
          shownMs: number;
          endsAtFocusMs: number;
          /** How much of the phase has gone, from 0 to 1. */
          fraction: number;
      };

export interface Signal {
    kind: 'start-writing' | 'nearly-over' | 'time-up';
    atFocusMs: number;
}

export const focusLength = (
    minutes: number,
    breakMin?: number | null
): Length => ({
    ...(breakMin && { breakMin }),
    phases: [{ kind: 'focus', minutes }],
    carriedMs: 0,
});

export function paperLength(readingMin: number, workingMin: number): Length {
    const phases: Phase[] = [
        { kind: 'reading', minutes: readingMin },
        { kind: 'writing', minutes: workingMin },
    ];
    return {
        phases: phases.filter(({ minutes }) => minutes > 0),
        carriedMs: 0,
    };
}

export const isPaper = (length: Length | null) =>
    length?.phases.some(({ kind }) => kind === 'writing') ?? false;

/** Each phase, with the timer's focus time at its start and end. */
function phaseBounds({ phases, carriedMs }: Length) {
    let to = -carriedMs;
    return phases.map(({ kind, minutes }) => {
        const from = to;
        to += minutes * MINUTE_MS;
        return { kind, from, to };
    });
}

/** The timer's focus time when the whole length is over. */
export const lengthEndMs = (length: Length) =>
    phaseBounds(length).at(-1)?.to ?? 0;

/** The time to pens down. Zero after it, and for anything but a paper. */
export const paperLeftMs = (length: Length | null, focusMs: number) =>
    length && isPaper(length) ? Math.max(0, lengthEndMs(length) - focusMs) : 0;

export function readLength(
    length: Length | null,
    focusMs: number
): LengthReading {
    if (!length) return { state: 'open', shownMs: focusMs };
    const phase = phaseBounds(length).find(({ to }) => focusMs < to);
    if (!phase) {
        return { state: 'overtime', shownMs: focusMs - lengthEndMs(length) };
    }
    return {
        state: 'counting',
        phase: phase.kind,
        shownMs: Math.ceil((phase.to - focusMs) / SECOND_MS) * SECOND_MS,
        endsAtFocusMs: phase.to,
        fraction: (focusMs - phase.from) / (phase.to - phase.from),
    };
}

/** The moments that the user should hear, in order. */
export function signalsOf(length: Length | null): Signal[] {
    if (!length) return [];
    const writing = phaseBounds(length).find(({ kind }) => kind === 'writing');
    const signals: Signal[] = [];
    if (writing) {
        signals.push({ kind: 'start-writing', atFocusMs: writing.from });
        const atFocusMs = writing.to - LIMITS.nearlyOverMin * MINUTE_MS;
        if (atFocusMs > writing.from)
            signals.push({ kind: 'nearly-over', atFocusMs });
    }
    signals.push({ kind: 'time-up', atFocusMs: lengthEndMs(length) });
    return signals.filter(({ atFocusMs }) => atFocusMs > 0);
}
