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
