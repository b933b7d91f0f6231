import { FocusScreen } from '@/components/timer/FocusScreen';
import { ForgottenTimerScreen } from '@/components/timer/ForgottenTimerScreen';
import { OtherTimer } from '@/components/timer/OtherTimer';
import { RunningTimerScreen } from '@/components/timer/RunningTimerScreen';
import { TimerAsides } from '@/components/timer/TimerAsides';
import { TimerBar } from '@/components/timer/TimerBar';
import { TimerNotices } from '@/components/timer/TimerNotices';
import { UnattendedTimerScreen } from '@/components/timer/UnattendedTimerScreen';
import { useElsewhere, useOtherTimerData } from '@/screenData/timer/elsewhere';
import { useFocusData } from '@/screenData/timer/focus';
import {
    useRunningTimerData,
    useTimerAsidesData,
    useTimerBarData,
} from '@/screenData/timer/runningTimer';
import { useTimerPresentation } from '@/screenData/timer/timer';
import { useTimerNotices } from '@/screenData/timer/timerNotices';
import {
    useForgottenTimerData,
    useUnattendedTimerData,
} from '@/screenData/timer/whenStopped';
import type { Timer } from '@/stores/ledger';

import { sessionParams, type TabRoute, yearParams } from './params';

interface Props {
    timer: Timer;
}

function TimerNoticesRoute({ timer }: Props) {
    return <TimerNotices {...useTimerNotices(timer)} />;
}

function AsidesRoute({ timer, sideways }: Props & { sideways: boolean }) {
    return <TimerAsides {...useTimerAsidesData(timer)} sideways={sideways} />;
}

export function RunningTimerRoute({ timer }: Props) {
    return (
        <RunningTimerScreen
            {...useRunningTimerData(timer)}
            asides={(sideways) => (
                <AsidesRoute timer={timer} sideways={sideways} />
            )}
        >
            <TimerNoticesRoute timer={timer} />
        </RunningTimerScreen>
    );
}

export function ForgottenTimerRoute({ timer }: Props) {
    return <ForgottenTimerScreen {...useForgottenTimerData(timer)} />;
}

export function UnattendedTimerRoute({ timer }: Props) {
    return <UnattendedTimerScreen {...useUnattendedTimerData(timer)} />;
}

function OtherTimerRoute(sighting: Props & { seenAt: number }) {
    return <OtherTimer {...useOtherTimerData(sighting)} />;
}

function TimerBarRoute({ timer }: Props) {
    return <TimerBar {...useTimerBarData(timer)} />;
}

export function MinimisedTimer() {
    const shown = useTimerPresentation();
    return shown?.face === 'bar' && <TimerBarRoute timer={shown.timer} />;
}

export function FocusRoute({ navigation }: TabRoute<'Focus'>) {
    const elsewhere = useElsewhere();
    return (
        <FocusScreen
            {...useFocusData()}
            otherTimer={elsewhere && <OtherTimerRoute {...elsewhere} />}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', sessionParams(session))
            }
            onOpenExams={() => navigation.navigate('Exams')}
            onAddPapers={() => navigation.navigate('AddPapers', {})}
            onOpenYear={(year) => navigation.navigate('Year', yearParams(year))}
            onOpenLeague={() => navigation.navigate('League')}
            onOpenSync={() => navigation.navigate('Sync')}
        />
    );
}
