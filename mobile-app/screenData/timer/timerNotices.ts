import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useZone } from '@/api/resources/account/queries';
import type { TimerNotices } from '@/components/timer/TimerNotices';
import { pushGateway } from '@/device/pushGateway';
import { useTicking } from '@/hooks/useTicking';
import { useNotificationAccess } from '@/screenData/account/notificationAccess';
import type { ScreenData } from '@/screenData/ScreenData';
import type { Timer } from '@/stores/ledger';
import { BROWSER_REMINDERS, LONG_SESSION, TIMER_LIFE } from '@/wording';

import { useUnblockedNotice } from './appBlocking';
import { useCardOffer, useSilenced } from './browserSound';
import { useElsewhere } from './elsewhere';
import { useSignalTip } from './signalTip';
import { useTakenOverNotice } from './takenOver';
import {
    longSessionLine,
    longSessionTitle,
    otherTimerText,
} from './timerWords';

function useLongSession(timer: Timer) {
    const { clock } = useAccount();
    const zone = useZone();

    const title = useTicking(() => longSessionTitle(timer, clock.now()));
    const detail = useTicking(
        () => title && longSessionLine(timer, clock.now(), zone)
    );
    return title && detail ? { title, detail } : null;
}

function useLockScreenTip() {
    const { status, preferences } = useAccount();
    const lockScreen = useStore(status, (state) => state.lockScreen);
    const dismissed = useStore(
        preferences,
        (state) => state.lockScreenTipDismissed
    );
    const { permission, ask, openSystemSettings } = useNotificationAccess();
    if (dismissed) return null;
    const onDismiss = () =>
        preferences.setState({ lockScreenTipDismissed: true });

    if (lockScreen === 'disabled' && openSystemSettings) {
        const setting =
            Platform.OS === 'ios' ? 'Live Activities' : 'notifications';
        return {
            title: 'Your timer isn’t on the Lock Screen',
            detail: `It runs all the same. Turn on ${setting} for this app to see it there.`,
            action: { title: 'Open Settings', onPress: openSystemSettings },
            onDismiss,
        };
    }
    const forLockScreen = lockScreen === 'needs-permission';
    if (!forLockScreen && permission !== 'undetermined') return null;
    const words = pushGateway.reachesLockedPhone
        ? {
              title: forLockScreen
                  ? 'See your timer on the Lock Screen'
                  : 'Don’t lose points to a forgotten timer',
              detail: `Notifications chime when time is up, and remind you at ${LONG_SESSION} and before the limit of ${TIMER_LIFE}.`,
          }
        : {
              title: 'Reminders while this is open',
              detail: `When time is up, at ${LONG_SESSION}, and before the limit of ${TIMER_LIFE}. ${BROWSER_REMINDERS}`,
          };
    return {
        ...words,
        action: { title: 'Allow notifications', onPress: () => void ask() },
        onDismiss,
    };
}

export function useTimerNotices(timer: Timer): ScreenData<typeof TimerNotices> {
    const { status, timer: commands } = useAccount();
    const zone = useZone();
    const elsewhere = useElsewhere();
    const signalTip = useSignalTip(timer);
    return {
        storageFailing: useStore(status, (state) => state.storageFailing),
        longSession: useLongSession(timer),
        unblocked: useUnblockedNotice(),
        takenOver: useTakenOverNotice(),
        silenced: useSilenced(),
        cardOffer: useCardOffer(),
        lockScreenTip: useLockScreenTip() ?? signalTip,
        clash: elsewhere && {
            detail: `${otherTimerText(elsewhere.timer, zone)}. Taking over saves that session and carries on here.`,
            onTakeOver: commands.takeOver,
            onStopHere: commands.keepOther,
        },
    };
}
