import { datedAt, localDate } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useZone } from '@/api/resources/account/queries';
import { timeText } from '@/device/clockText';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { Timer } from '@/stores/ledger';
import { isWorthSaving } from '@/timer/endings';

import { carryOnWords } from './timerWords';

/** Which face the timer shows, if there is one. */
export function useTimerPresentation() {
    const { ledger, status, timer: commands } = useAccount();
    const own = useStore(ledger, (state) => state.timer);
    const minimisedId = useStore(status, (state) => state.minimisedSittingId);
    const isAsking = useStore(status, (state) => state.heldTap !== null);
    // Read at once on reopening, and each second in case the clock is put right.
    useStore(status, (state) => state.reopenedAt);
    const forgotten = useTicking(commands.isForgotten);

    const timer = own ?? (isAsking ? commands.elsewhere() : null);
    if (!timer) return null;
    if (forgotten) return { timer, face: 'forgotten' } as const;
    if (isAsking) return { timer, face: 'asking' } as const;
    return {
        timer,
        face: minimisedId === timer.sitting.id ? 'bar' : 'full',
    } as const;
}

/** The timer, while the user has put it aside. Start alone renders nothing here. */
export function useTimerAside(): Timer | null {
    const { ledger, status } = useAccount();
    const minimisedId = useStore(status, (state) => state.minimisedSittingId);
    return useStore(ledger, ({ timer }) =>
        timer?.sitting.id === minimisedId ? timer : null
    );
}

/** The sitting whose summary the user has yet to leave, however it ended. */
export function useJustFinished() {
    const { status, ledger, timer: commands } = useAccount();
    const summaryOf = useStore(status, (state) => state.summaryOf);
    const ended = useStore(ledger, (state) => state.ended);
    const isUnsent = useStore(ledger, ({ queue }) =>
        queue.some(({ write }) => write.kind === 'timer.finishElsewhere')
    );
    const carriesOn = useTicking(
        () => ended !== null && commands.canCarryOn(ended)
    );
    const zone = useZone();
    // A long pause ends it in whichever tab notices first.
    if (!ended || (ended.by !== 'pause' && ended.timer.id !== summaryOf))
        return null;

    const { timer, at, by } = ended;
    const dated = isWorthSaving(timer, at)
        ? datedAt(timer)
        : timer.sitting.startedAt;
    return {
        // Added study stands apart from the sitting that it came after.
        session:
            by === 'answer'
                ? { id: timer.id, localDate: localDate(timer.startedAt, zone) }
                : { id: timer.sitting.id, localDate: localDate(dated, zone) },
        unsentFinish:
            by === 'elsewhere' && isUnsent ? timeText(at, zone) : null,
        wasForTask: timer.taskId !== null,
        dismiss: commands.dismissSummary,
        carryOn: {
            ...carryOnWords(by === 'pause', carriesOn),
            mayHaveRunOn: timer.mayHaveRunOn ?? false,
            onPress() {
                commands.keepGoing();
                haptic('start');
            },
        },
    };
}
