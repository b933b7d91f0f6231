import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncNotice } from '@/components/account/SyncNotice';
import { type PaperLine, PaperRow } from '@/components/exams/PaperRow';
import { Column, Columns } from '@/components/kit/Columns';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Spinner } from '@/components/kit/Loaded';
import { type Offer, OfferRow } from '@/components/kit/OfferRow';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { UnloadedRow } from '@/components/kit/UnloadedNotice';
import { TierProgress } from '@/components/league/TierProgress';
import { isHandheld } from '@/device/handheld';
import { useIsWide } from '@/hooks/windowShape';
import type {
    Climb,
    Load,
    SessionLink,
    SyncState,
    TakenOverNews,
} from '@/viewModels';

import { OTHER_TIMER_HEIGHT } from './OtherTimer';
import {
    pickerHeight,
    START_BAR_HEIGHT,
    StartBar,
    type StarterData,
    SubjectPicker,
} from './Starter';
import { TakenOverNotice } from './TakenOverNotice';
import { Today } from './Today';

// Roughly: the header, the tabs and the page's margins; and a row of the card.
const FRAME_HEIGHT = 160;
const ROW_HEIGHT = 68;
// What the page must keep for the subjects to be pinned: today, and one row.
const LEAST_PAGE_HEIGHT = 170;

export interface FocusExams {
    /** Every paper still to end on the next day that has one. */
    next: PaperLine[];

    /** Such as "Next SAC". */
    nextCaption: string;
    /** Set for a while after the last final. */
    endedYear: number | null;
    /** The title of an offer to add dates. */
    offer: string | null;
    onDismissOffer(): void;
}

interface Props {
    today: Omit<ComponentProps<typeof Today>, 'room'>;
    /** Null while a timer runs, and the user has put it aside. */
    starter: StarterData | null;
    /** Null until this week's sessions have loaded. */
    week: Climb | null;
    weekLoad: Load;
    exams: FocusExams;
    installHint: Offer | null;
    sync: SyncState;
    /** Takes the starter's place while another device is timing. */
    otherTimer: ReactNode;
    takenOver: TakenOverNews | null;
    onOpenSession(session: SessionLink): void;
    onOpenExams(): void;
    onAddPapers(): void;
    onOpenYear(year: number): void;
    onOpenLeague(): void;
    onOpenSync(): void;
}

function starterHeight({ starter, otherTimer }: Props) {
    if (!starter) return ROW_HEIGHT;
    return otherTimer
        ? OTHER_TIMER_HEIGHT
        : START_BAR_HEIGHT + pickerHeight(starter);
}

export function FocusScreen(props: Props) {
    const { starter, otherTimer, week, weekLoad, exams, installHint } = props;
    const { endedYear } = exams;
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();

    const rows =
        1 +
        exams.next.length +
        [endedYear, exams.offer, installHint].filter(Boolean).length;
    const pageHeight =
        height - top - bottom - FRAME_HEIGHT - starterHeight(props);
    const isWide = useIsWide();
    const room = isWide
        ? height - FRAME_HEIGHT
        : pageHeight - rows * ROW_HEIGHT;
    const picker = starter && !otherTimer && <SubjectPicker {...starter} />;
    const isPinned = isWide || pageHeight >= LEAST_PAGE_HEIGHT;
    const start =
        starter &&
        (otherTimer || (
            <>
                {isPinned && picker}
                <StartBar {...starter} />
                {isWide && !isHandheld() && (
                    <Text size="footnote" tone="quiet" centred>
                        Space starts, pauses and resumes.
                    </Text>
                )}
            </>
        ));

    return (
        <Page inTab columns footer={!isWide && start}>
            <View style={[layout.stack, styles.content]}>
                {props.takenOver && (
                    <TakenOverNotice
                        {...props.takenOver}
                        onOpen={props.onOpenSession}
                    />
                )}
                <SyncNotice sync={props.sync} onOpen={props.onOpenSync} />
                <Columns>
                    <Column>
                        <Today {...props.today} room={room} />
                    </Column>
                    <Column style={styles.beside}>
                        {!isPinned && picker}
                        <Group>
                            {exams.next.map((paper, index) => (
                                <PaperRow
                                    key={paper.id}
                                    paper={paper}
                                    caption={
                                        index === 0 ? exams.nextCaption : 'Then'
                                    }
                                    onPress={props.onOpenExams}
                                />
                            ))}
                            {endedYear && (
                                <Row
                                    wideLead
                                    icon="party-popper"
                                    title="Your exams are done"
                                    detail="See your year"
                                    onPress={() => props.onOpenYear(endedYear)}
                                />
                            )}
                            {exams.offer && (
                                <OfferRow
                                    icon="calendar-clock-outline"
                                    title={exams.offer}
                                    detail="Count down, and see what to study next."
                                    onPress={props.onAddPapers}
                                    onDismiss={exams.onDismissOffer}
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
                            {installHint && (
                                <OfferRow
                                    icon="cellphone-arrow-down"
                                    {...installHint}
                                />
                            )}
                        </Group>
                        {isWide && <View style={layout.stack}>{start}</View>}
                    </Column>
                </Columns>
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 12, marginVertical: -10 },
    beside: { justifyContent: 'center' },
});
