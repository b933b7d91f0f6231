import { useWindowDimensions, View } from 'react-native';

import type {
    SessionLink,
    SubjectTag,
    SubjectTotal,
    SyncState,
    WeekStanding,
} from '@/viewModels';

import { Button } from '../Button';
import { Countdown } from '../focus/Countdown';
import { DayRing } from '../focus/DayRing';
import { Group } from '../Group';
import { layout } from '../layout';
import { TierProgress } from '../league/TierProgress';
import { Spinner } from '../Loaded';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Row } from '../Row';
import { SubjectChips } from '../SubjectChips';
import { SyncNotice } from '../SyncNotice';

interface Props {
    subjects: SubjectTag[];
    chosenId: string | null;
    /** Null, like `week`, while this week's sessions first load. */
    todayMinutes: number | null;
    todayTotals: SubjectTotal[];
    week: WeekStanding | null;
    nextExam: { name: string; days: number; dateText: string } | null;
    offersExams: boolean;
    /** A timer runs, and she has put it aside. */
    timing: boolean;
    sync: SyncState;
    elsewhereText: string | null;
    takenOver: (SessionLink & { subjectName: string }) | null;
    onChoose(subject: SubjectTag): void;
    onStart(): void;
    onShowTimer(): void;
    onDismissExamOffer(): void;
    onDismissTakenOver(): void;
    onOpenSession(session: SessionLink): void;
    onOpenExams(): void;
    onOpenLeague(): void;
    onOpenSync(): void;
}

export function Focus({ nextExam, takenOver, ...props }: Props) {
    const { height } = useWindowDimensions();
    // On a short screen the chips lead, so that she can start without scrolling.
    const short = height < 700;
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
                    <Spinner />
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
        <Page
            inTab
            footer={
                props.timing ? (
                    <Button title="Show timer" onPress={props.onShowTimer} />
                ) : (
                    <Button title="Start" icon="play" onPress={props.onStart} />
                )
            }
        >
            {takenOver && (
                <Notice
                    icon="cellphone-link"
                    title="Another device took over"
                    detail={`Your ${takenOver.subjectName} session ended then, and is saved.`}
                    onPress={() => props.onOpenSession(takenOver)}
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
