import { localDate, localTime, spanUntil } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useToday, useZone } from '@/api/resources/account/queries';
import type { ForgottenTimerScreen } from '@/components/timer/ForgottenTimerScreen';
import { timeText } from '@/device/clockText';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { ScreenData } from '@/screenData/ScreenData';
import { forgottenEnd, proposedEnd } from '@/screenData/sessions/endTime';
import { choiceOf } from '@/screenData/sessions/sessionLines';
import type { Timer } from '@/stores/ledger';
import type { SubjectTag } from '@/viewModels';
import { dayTitle } from '@/wording';

/** Which face the timer shows, if there is one. */
export function useTimerPresentation() {
    const { ledger, status, timer: commands } = useAccount();
    const timer = useStore(ledger, (state) => state.timer);
    const minimisedId = useStore(status, (state) => state.minimisedTimerId);
    // Read at once on reopening, and each second in case the clock is put right.
    useStore(status, (state) => state.reopenedAt);
    const forgotten = useTicking(commands.isForgotten);
    if (!timer) return null;
    const face = forgotten
        ? 'forgotten'
        : minimisedId === timer.id
          ? 'bar'
          : 'full';
    return { timer, face } as const;
}

/** The timer, while the user has put it aside. Start alone renders nothing here. */
export function useTimerAside(): Timer | null {
    const { ledger, status } = useAccount();
    const minimisedId = useStore(status, (state) => state.minimisedTimerId);
    return useStore(ledger, ({ timer }) =>
        timer?.id === minimisedId ? timer : null
    );
}

export function useElsewhere() {
    const { status, timer } = useAccount();
    const other = useStore(status, (state) => state.elsewhere);
    return useTicking(() => timer.elsewhere() !== null) ? other : null;
}

/** The session whose summary the user has yet to leave, however it ended. */
export function useJustFinished() {
    const { status, ledger, timer } = useAccount();
    const finished = useStore(status, (state) => state.justFinished);
    const lapsed = useStore(ledger, (state) => state.lapsed);
    const zone = useZone();
    const ended = finished?.timer ?? lapsed;
    if (!ended) return null;
    return {
        session: { id: ended.id, localDate: localDate(ended.startedAt, zone) },
        dismiss: timer.dismissSummary,
        carryOn: {
            afterLongPause: !finished,
            // The user may have corrected the subject on the summary.
            onPress(subject: SubjectTag) {
                timer.keepGoing(choiceOf(subject));
                haptic('start');
            },
        },
    };
}

export function useForgottenTimerData(
    timer: Timer
): ScreenData<typeof ForgottenTimerScreen> {
    const { clock, timer: commands } = useAccount();
    const zone = useZone();
    const today = useToday();
    const { startedAt } = timer;
    const soFar = () => spanUntil(timer, clock.now());
    return {
        subjectName: timer.subjectName,
        startedText: `${dayTitle(localDate(startedAt, zone), today)}, ${timeText(startedAt, zone)}`,
        proposedTime: localTime(proposedEnd(soFar()), zone),
        outcomeOf: (time) => forgottenEnd(soFar(), time, zone),
        onSave: (endedAt) =>
            commands.finishAsAdded(endedAt) && haptic('success'),
        onAbandon: commands.abandon,
    };
}
