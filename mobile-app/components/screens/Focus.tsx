import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnloadedRow } from '@/components/Completeness';
import { Countdown } from '@/components/focus/Countdown';
import {
    Starter,
    type StarterData,
    starterHeight,
} from '@/components/focus/Starter';
import { Today } from '@/components/focus/Today';
import { Group } from '@/components/Group';
import { layout } from '@/components/layout';
import { TierProgress } from '@/components/league/TierProgress';
import { Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { SyncNotice } from '@/components/SyncNotice';
import type { Load, SessionLink, SyncState, WeekStanding } from '@/viewModels';

// Roughly: the header, the tabs and the page's margins; and a row of the card.
const FRAME_HEIGHT = 160;
const ROW_HEIGHT = 68;

interface Props {
    today: Omit<ComponentProps<typeof Today>, 'room'>;
    /** Null while a timer runs, and she has put it aside. */
    starter: StarterData | null;
    /** Null until this week's sessions have loaded. */
    week: WeekStanding | null;
    weekLoad: Load;
    nextExam: { name: string; days: number; dateText: string } | null;
    offersExams: boolean;
    sync: SyncState;
    elsewhereText: string | null;
    takenOver: { detail: string; session: SessionLink | null } | null;
    onDismissExamOffer(): void;
    onDismissTakenOver(): void;
    onOpenSession(session: SessionLink): void;
    onOpenExams(): void;
    onOpenLeague(): void;
    onOpenSync(): void;
}

function OtherDevice({ takenOver, elsewhereText, ...props }: Props) {
    if (takenOver) {
        const { session, detail } = takenOver;
        return (
            <Notice
                icon="cellphone-link"
                title="Another device took over"
                detail={detail}
                onPress={
                    session ? () => props.onOpenSession(session) : undefined
                }
                onDismiss={props.onDismissTakenOver}
            />
        );
    }
    return (
        elsewhereText && (
            <Notice
                icon="cellphone-link"
                title="Timing on another device"
                detail={elsewhereText}
            />
        )
    );
}

export function Focus(props: Props) {
    const { starter, week, weekLoad, nextExam, offersExams } = props;
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const rows = nextExam || offersExams ? 2 : 1;
    const room =
        height -
        top -
        bottom -
        FRAME_HEIGHT -
        rows * ROW_HEIGHT -
        (starter ? starterHeight(starter.subjects.length, height) : ROW_HEIGHT);
    return (
        <Page
            inTab
            footer={starter && <Starter {...starter} screenHeight={height} />}
        >
            <View style={[layout.stack, styles.content]}>
                <OtherDevice {...props} />
                <SyncNotice sync={props.sync} onOpen={props.onOpenSync} />
                <Today {...props.today} room={room} />
                <Group>
                    {nextExam && (
                        <Row
                            lead={<Countdown days={nextExam.days} />}
                            title={nextExam.name}
                            detail={`Next exam · ${nextExam.dateText}`}
                            onPress={props.onOpenExams}
                        />
                    )}
                    {offersExams && (
                        <Notice
                            icon="calendar-clock-outline"
                            title="Add your exam dates"
                            detail="See the days left beside your hours."
                            onPress={props.onOpenExams}
                            onDismiss={props.onDismissExamOffer}
                        />
                    )}
                    {week ? (
                        <TierProgress
                            week={week}
                            onPress={props.onOpenLeague}
                        />
                    ) : (
                        !weekLoad.failure && <Spinner />
                    )}
                    {!weekLoad.hasData && weekLoad.failure && (
                        <UnloadedRow what="This week" load={weekLoad} />
                    )}
                </Group>
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 12, marginVertical: -10 },
});
