import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncNotice } from '@/components/account/SyncNotice';
import { Column, Columns } from '@/components/kit/Columns';
import { layout } from '@/components/kit/layout';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { isHandheld } from '@/device/handheld';
import { useIsWide } from '@/hooks/windowShape';
import type { SessionLink, SyncState, TakenOverNews } from '@/viewModels';

import { cardHeight, FocusCard, type FocusCardData } from './FocusCard';
import { LengthSheet } from './LengthSheet';
import { OTHER_TIMER_HEIGHT } from './OtherTimer';
import { START_BAR_HEIGHT, StartBar, type StarterData } from './Starter';
import {
    FOLDED_PICKER_HEIGHT,
    FoldedSubjectPicker,
    pickerHeight,
    SubjectPicker,
} from './SubjectPicker';
import { TakenOverNotice } from './TakenOverNotice';
import { Today } from './Today';

// Roughly: the header, the tabs and the page's margins; and a hidden timer.
const FRAME_HEIGHT = 160;
const TIMER_BAR_HEIGHT = 68;
// What the subjects must leave to be pinned (today and a row), and to be shown at all.
const LEAST_LEFT = { pinned: 170, unfolded: 110 };

interface Props extends FocusCardData {
    today: Omit<ComponentProps<typeof Today>, 'room'>;
    /** Null while a timer runs, and the user has put it aside. */
    starter: StarterData | null;
    sync: SyncState;
    /** Takes the starter's place while another device is timing. */
    otherTimer: ReactNode;
    takenOver: TakenOverNews | null;
    onOpenSession(session: SessionLink): void;
    onOpenSync(): void;
}

/** How the subjects are shown, and the height that is left for the page. */
function arrange({ starter, otherTimer }: Props, height: number) {
    if (!starter) return { isFolded: false, left: height - TIMER_BAR_HEIGHT };
    if (otherTimer)
        return { isFolded: false, left: height - OTHER_TIMER_HEIGHT };
    const aboveStart = height - START_BAR_HEIGHT;
    const left = aboveStart - pickerHeight(starter);
    return left >= LEAST_LEFT.unfolded
        ? { isFolded: false, left }
        : { isFolded: true, left: aboveStart - FOLDED_PICKER_HEIGHT };
}

export function FocusScreen(props: Props) {
    const { starter, otherTimer } = props;
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    // Here, since Start moves when the window is resized.
    const [isChoosingLength, setChoosingLength] = useState(false);
    const isWide = useIsWide();
    const isSplit = isWide && starter !== null;

    const inner = height - top - bottom - FRAME_HEIGHT;
    const { isFolded, left } = isWide
        ? { isFolded: false, left: inner }
        : arrange(props, inner);
    const Picker = isFolded ? FoldedSubjectPicker : SubjectPicker;
    const picker = starter && !otherTimer && <Picker {...starter} />;
    const isPinned = left >= LEAST_LEFT.pinned;
    const start =
        starter &&
        (otherTimer || (
            <>
                {isPinned && picker}
                <StartBar
                    {...starter}
                    onLength={() => setChoosingLength(true)}
                />
                {isWide && !isHandheld() && (
                    <Text size="footnote" tone="quiet" centred>
                        Space starts, pauses and resumes.
                    </Text>
                )}
            </>
        ));

    return (
        <Page inTab columns={isSplit} footer={!isWide && start}>
            <View style={styles.content}>
                {props.takenOver && (
                    <TakenOverNotice
                        {...props.takenOver}
                        onOpen={props.onOpenSession}
                    />
                )}
                <SyncNotice sync={props.sync} onOpen={props.onOpenSync} />
                <Columns>
                    <Column style={styles.centred}>
                        {!isPinned && isFolded && picker}
                        <Today
                            {...props.today}
                            room={left - cardHeight(props)}
                        />
                        {!isPinned && !isFolded && picker}
                        <FocusCard {...props} />
                    </Column>
                    {isSplit && (
                        <Column style={[layout.stack, styles.centred]}>
                            {start}
                        </Column>
                    )}
                </Columns>
            </View>
            {isChoosingLength && starter && (
                <LengthSheet
                    {...starter}
                    onClose={() => setChoosingLength(false)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: 12, marginVertical: -10 },
    centred: { justifyContent: 'center' },
});
