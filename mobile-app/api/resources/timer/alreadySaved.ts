import { datedAt } from '@study-timer-friends/rules';

import type { WriteContext } from '@/api/queue/handler';
import type { TakenOver } from '@/stores/ledger';

/** The user answered "When did you stop?" for a timer that a Take over had saved. */
export function noteAlreadySaved(
    { ledger, clock }: WriteContext,
    { id, startedAt, subjectName }: Omit<TakenOver, 'learnedAt' | 'outcome'>
) {
    const learnedAt = clock.now();
    ledger.setState({
        takenOver: { id, startedAt, subjectName, learnedAt, outcome: 'kept' },
    });
}

/** The pause that seemed to end this device's sitting had been taken over. */
export function notePauseTakenOver(
    { ledger, clock }: WriteContext,
    id: string
) {
    const { ended } = ledger.getState();
    if (ended?.timer.id !== id || ended.by !== 'pause') return;
    const { subjectName } = ended.timer;
    ledger.setState({
        ended: null,
        takenOver: {
            id,
            startedAt: datedAt(ended.timer),
            subjectName,
            learnedAt: clock.now(),
            outcome: 'saved',
        },
    });
}
