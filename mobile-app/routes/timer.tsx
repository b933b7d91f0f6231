import { memo, useDeferredValue } from 'react';

import { ForgottenTimer } from '@/components/timer/ForgottenTimerScreen';
import { RunningTimer } from '@/components/timer/RunningTimerScreen';
import { TimerAsides } from '@/components/timer/TimerAsides';
import { TimerBar } from '@/components/timer/TimerBar';
import { TimerNotices } from '@/components/timer/TimerNotices';
import {
    useRunningTimerData,
    useTimerAsidesData,
    useTimerBarData,
} from '@/screenData/timer/runningTimer';
import {
    useForgottenTimerData,
    useTimerPresentation,
} from '@/screenData/timer/timer';
import { useTimerNotices } from '@/screenData/timer/timerNotices';
import type { Timer } from '@/stores/ledger';

interface Props {
    timer: Timer;
}

function TimerNoticesRoute({ timer }: Props) {
    return <TimerNotices {...useTimerNotices(timer)} />;
}

const AsidesRoute = memo(function Asides(props: Props & { wide: boolean }) {
    return (
        <TimerAsides {...useTimerAsidesData(props.timer)} wide={props.wide} />
    );
});

export function RunningTimerRoute({ timer }: Props) {
    // The day's totals can follow a Pause by a frame.
    const settled = useDeferredValue(timer);
    return (
        <RunningTimer
            {...useRunningTimerData(timer)}
            asides={(wide) => <AsidesRoute timer={settled} wide={wide} />}
        >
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
