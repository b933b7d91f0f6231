import {
    correctSpan,
    formatMinutes,
    localTime,
    type SpanCorrection,
    spanFocusMs,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import type { JoinedSession } from '@/api/resources/sessions/joined';
import type { SessionWrite } from '@/api/resources/sessions/writes';
import type { CorrectionsData } from '@/components/sessions/Corrections';
import { timesText, timeText } from '@/device/clockText';
import type { SubjectTag } from '@/viewModels';

import { earlierEnd, withBreak } from './endTime';
import { choiceOf } from './sessionLines';

/** The writes that correct a whole sitting, one for each session that it touches. */
export function writesToCorrect(
    { parts }: JoinedSession,
    correction: SpanCorrection
): SessionWrite[] {
    return parts.flatMap((part): SessionWrite[] => {
        const { id, sitting, endedAt } = part;
        const leftMs = spanFocusMs(correctSpan(part, correction));
        const endsEarlier = (correction.endedAt ?? Infinity) < endedAt;
        if (leftMs === spanFocusMs(part) && !endsEarlier) return [];
        // The first holds the sitting's paper and cheers.
        if (leftMs === 0 && id !== sitting.id)
            return [{ kind: 'session.delete', id }];
        return [{ kind: 'session.edit', id, changes: correction }];
    });
}

export function correctionsOf(
    { writes, notes, timer }: Account,
    sitting: JoinedSession,
    { dayText, bySubject }: { dayText: string; bySubject: SubjectTag[] }
): Omit<CorrectionsData, 'subjects'> {
    const { parts, timezone, startedAt, endedAt } = sitting;
    function correct(correction: SpanCorrection) {
        timer.noteCorrected(sitting.sitting.id);
        writesToCorrect(sitting, correction).forEach(writes.add);
    }
    const pausedMin = wholeMinutes(sitting.pausedMs);
    const timeAt = (fraction: number) =>
        localTime(startedAt + (endedAt - startedAt) * fraction, timezone);
    return {
        whenText: [
            dayText,
            timesText(startedAt, endedAt, timezone),
            pausedMin > 0 && `paused for ${formatMinutes(pausedMin)}`,
        ]
            .filter(Boolean)
            .join(', '),
        studied: bySubject,
        endTime: {
            startedText: `${dayText}, ${timeText(startedAt, timezone)}`,
            proposedTime: localTime(endedAt, timezone),
            outcomeOf: (time) => earlierEnd(sitting, time, timezone),
            onSave: (earlier) => correct({ endedAt: earlier }),
        },
        forgottenBreak: {
            proposed: { from: timeAt(0.4), to: timeAt(0.6) },
            outcomeOf: (times) => withBreak(sitting, times, timezone),
            onSave: (pause) => correct({ pause }),
        },
        onSubject(from, to) {
            for (const { id, subjectId } of parts) {
                if (subjectId === from.id)
                    writes.add({
                        kind: 'session.edit',
                        id,
                        changes: { subject: choiceOf(to) },
                    });
            }
        },
        onDelete() {
            timer.noteCorrected(sitting.sitting.id);
            for (const { id } of parts) {
                notes.drop(id);
                writes.add({ kind: 'session.delete', id });
            }
        },
    };
}
