import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useZone } from '@/api/resources/account/queries';
import type { OtherTimer } from '@/components/timer/OtherTimer';
import { timeText } from '@/device/clockText';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { ScreenData } from '@/screenData/ScreenData';

import { useTimerFace } from './runningTimer';

/** The user's timer on another device, for as long as it can still be live. */
export function useElsewhere() {
    const { otherDevice, timer: commands } = useAccount();
    const { timer, seenAt } = useStore(otherDevice);
    const isLive = useTicking(() => commands.elsewhere() !== null);
    return timer && isLive ? { timer, seenAt } : null;
}

export function useOtherTimerData({
    timer,
    seenAt,
}: NonNullable<ReturnType<typeof useElsewhere>>): ScreenData<
    typeof OtherTimer
> {
    const { status, timer: commands } = useAccount();
    const isCutOff = useStore(status, ({ outage }) => outage !== null);
    const zone = useZone();
    return {
        ...useTimerFace(timer),
        lastSeenText: isCutOff
            ? `Last seen at ${timeText(seenAt, zone)}. It may have stopped since.`
            : null,
        onTakeOver() {
            commands.takeOver();
            haptic('start');
        },
        onFinish: () => commands.finishElsewhere() && haptic('success'),
    };
}
