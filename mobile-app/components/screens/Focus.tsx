import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { UnloadedRow } from '@/components/Completeness';
import { Countdown } from '@/components/focus/Countdown';
import { DayRing } from '@/components/focus/DayRing';
import { Group } from '@/components/Group';
import { layout } from '@/components/layout';
import { TierProgress } from '@/components/league/TierProgress';
import { Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { SubjectChips } from '@/components/SubjectChips';
import { SyncNotice } from '@/components/SyncNotice';
import type {
    Load,
    SessionLink,
    SubjectTag,
    SubjectTotal,
    SyncState,
    WeekStanding,
} from '@/viewModels';

interface Props {
    subjects: SubjectTag[];
    chosenId: string | null;
    /** Null, like `week`, until this week's sessions have loaded. */
    todayMinutes: number | null;
    todayTotals: SubjectTotal[];
    week: WeekStanding | null;
    weekLoad: Load;
    nextExam: { name: string; days: number; dateText: string } | null;
    offersExams: boolean;
    /** A timer runs, and she has put it aside. */
    timing: boolean;
    sync: SyncState;
    elsewhereText: string | null;
    takenOver: { detail: string; session: SessionLink | null } | null;
    onChoose(subject: SubjectTag): void;
    onStart(): void;
    onTakeOver(): void;
    onShowTimer(): void;
    onDismissExamOffer(): void;
    onDismissTakenOver(): void;
    onOpenSession(session: SessionLink): void;
    onOpenExams(): void;
    onOpenLeague(): void;
    onOpenSync(): void;
}

function MainButton(props: Omit<Props, 'nextExam' | 'takenOver'>) {
    if (props.timing)
        return <Button title="Show timer" onPress={props.onShowTimer} />;
    return props.elsewhereText ? (
        <Button title="Take over" icon="play" onPress={props.onTakeOver} />
    ) : (
        <Button title="Start" icon="play" onPress={props.onStart} />
    );
}

export function Focus({ nextExam, takenOver, ...props }: Props) {
    const { height } = useWindowDimensions();
    // On a short screen the chips lead, so that she can start without scrolling.
    const short = height < 700;
    const saved = takenOver?.session;
    const cards = (
        <>
            <Group>
                {nextExam && (
                    <Row
                        lead={<Countdown days={nextExam.days} />}
                        title={nextExam.name}
                        detail={`Next exam · ${nextExam.dateText}`}
                        onPress={props.onOpenExams}
                    />
                )}
                {props.week ? (
                    <TierProgress
                        week={props.week}
                        onPress={props.onOpenLeague}
                    />
                ) : (
                    !props.weekLoad.failure && <Spinner />
                )}
                {!props.weekLoad.hasData && props.weekLoad.failure && (
                    <UnloadedRow what="This week" load={props.weekLoad} />
                )}
            </Group>
            {props.offersExams && (
                <Notice
                    icon="calendar-clock-outline"
                    title="Add your exam dates"
                    detail="See the days left beside your hours."
                    onPress={props.onOpenExams}
                    onDismiss={props.onDismissExamOffer}
                />
            )}
        </>
    );
    const ring = (
        <View style={layout.middle}>
            <DayRing
                size={height < 800 ? 160 : 210}
                minutes={props.todayMinutes}
                totals={props.todayTotals}
            />
        </View>
    );
    const chips = (
        <SubjectChips
            centred
            subjects={props.subjects}
            chosenId={props.chosenId}
            onChoose={props.onChoose}
        />
    );

    return (
        <Page inTab footer={<MainButton {...props} />}>
            {takenOver && (
                <Notice
                    icon="cellphone-link"
                    title="Another device took over"
                    detail={takenOver.detail}
                    onPress={
                        saved ? () => props.onOpenSession(saved) : undefined
                    }
                    onDismiss={props.onDismissTakenOver}
                />
            )}
            {props.elsewhereText && !takenOver && (
                <Notice
                    icon="cellphone-link"
                    title="Timing on another device"
                    detail={props.elsewhereText}
                />
            )}
            <SyncNotice sync={props.sync} onOpen={props.onOpenSync} />
            {short ? (
                <>
                    {chips}
                    {ring}
                    {cards}
                </>
            ) : (
                <>
                    {cards}
                    {ring}
                    {chips}
                </>
            )}
        </Page>
    );
}
