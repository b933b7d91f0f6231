import {
    HOUR_MS,
    instantOfFocus,
    lastResumedAt,
    lengthEndMs,
    localDate,
    localTime,
    MINUTE_MS,
    sittingFocusMs,
} from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useToday, useZone } from '@/api/resources/account/queries';
import type { ForgottenTimerScreen } from '@/components/timer/ForgottenTimerScreen';
import type { UnattendedTimerScreen } from '@/components/timer/UnattendedTimerScreen';
import { timeText } from '@/device/clockText';
import { haptic } from '@/device/haptics';
import type { ScreenData } from '@/screenData/ScreenData';
import { endAt, forgottenEnd } from '@/screenData/sessions/endTime';
import type { Timer } from '@/stores/ledger';
import { dayTitle } from '@/wording';

// "When did you stop?", which is about the running stretch alone.

function useStretch(timer: Timer) {
    const { clock } = useAccount();
    const [zone, today] = [useZone(), useToday()];
    const startedAt = lastResumedAt(timer);
    const soFar = () => ({ startedAt, endedAt: clock.now(), pauses: [] });
    const lengthEndsAt = timer.length
        ? instantOfFocus(timer, lengthEndMs(timer.length))
        : 0;
    // The end of the length is the best guess, and otherwise an hour.
    const guess = lengthEndsAt > startedAt ? lengthEndsAt : startedAt + HOUR_MS;
    return {
        zone,
        soFar,
        words: {
            subjectName: timer.subjectName,
            hasEarlierStudy: sittingFocusMs(timer, startedAt) >= MINUTE_MS,
            startedText: `${dayTitle(localDate(startedAt, zone), today)}, ${timeText(startedAt, zone)}`,
            proposedTime: localTime(Math.min(guess, clock.now()), zone),
        },
    };
}

export function useForgottenTimerData(
    timer: Timer
): ScreenData<typeof ForgottenTimerScreen> {
    const { timer: commands } = useAccount();
    const { zone, soFar, words } = useStretch(timer);
    return {
        ...words,
        outcomeOf: (time) => forgottenEnd(soFar(), time, zone),
        onSave(endedAt) {
            commands.finishAsAdded(endedAt);
            haptic('success');
        },
        onAbandon: commands.abandon,
    };
}

export function useUnattendedTimerData(
    timer: Timer
): ScreenData<typeof UnattendedTimerScreen> {
    const { timer: commands } = useAccount();
    const { zone, soFar, words } = useStretch(timer);
    return {
        ...words,
        outcomeOf: (time) => endAt(soFar(), time, zone),
        onSave: commands.answer,
        onJustNow: () => commands.answer(),
        onCancel: commands.withdrawTap,
    };
}
