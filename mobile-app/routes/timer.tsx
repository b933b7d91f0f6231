import { TimerBar } from '@/components/focus/TimerBar';
import { TimerNotices } from '@/components/focus/TimerNotices';
import { ForgottenTimer } from '@/components/screens/ForgottenTimer';
import { RunningTimer } from '@/components/screens/RunningTimer';
import { Text } from '@/components/Text';
import {
    useForgottenTimerData,
    useRunningTimerData,
    useTimerBarData,
    useTimerPresentation,
    useTimerWorth,
} from '@/screenData/timer';
import { useTimerNotices } from '@/screenData/timerNotices';
import type { Timer } from '@/stores/ledger';

interface Props {
    timer: Timer;
}

function TimerNoticesRoute({ timer }: Props) {
    return <TimerNotices {...useTimerNotices(timer)} />;
}

function WorthRoute({ timer }: Props) {
    return (
        <Text size="secondary" tone="quiet" centred>
            {useTimerWorth(timer)}
        </Text>
    );
}

export function RunningTimerRoute({ timer }: Props) {
    const data = useRunningTimerData(timer);
    return (
        <RunningTimer {...data} worth={<WorthRoute timer={timer} />}>
            <TimerNoticesRoute timer={timer} />
        </RunningTimer>
    );
}

export function ForgottenTimerRoute({ timer }: Props) {
    return <ForgottenTimer {...useForgottenTimerData(timer)} />;
}

function TimerBarRoute({ timer }: Props) {
    return <TimerBar {...useTimerBarData(timer)} />;
}

export function MinimisedTimer() {
    const shown = useTimerPresentation();
    return shown?.face === 'bar' && <TimerBarRoute timer={shown.timer} />;
}
