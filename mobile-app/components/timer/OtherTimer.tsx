import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { SubjectDot } from '@/components/kit/Dots';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { useTicking } from '@/hooks/useTicking';
import type { TimerFace } from '@/viewModels';

import { SmallDigits } from './Digits';
import { STATE_LOOKS } from './stateLooks';

interface Props extends TimerFace {
    /** Given while this device cannot tell whether the timer goes on. */
    lastSeenText: string | null;
    onTakeOver(): void;
    onFinish(): void;
}

export const OTHER_TIMER_HEIGHT = 190;

/** The user's timer on another device, where Start would be. */
export function OtherTimer({ subject, state, read, ...props }: Props) {
    const isCountingDown = useTicking(() => read().state === 'counting');
    const caption = [
        props.roundTitle,
        props.stateTitle ?? (isCountingDown && 'Time left'),
    ]
        .filter(Boolean)
        .join(' · ');
    return (
        <>
            <Group
                title="Timing on another device"
                footnote={props.lastSeenText ?? undefined}
            >
                <Row
                    lead={<SubjectDot colour={subject.colour} />}
                    title={subject.name}
                    detail={caption}
                    tail={
                        <View style={styles.digits}>
                            <SmallDigits
                                read={read}
                                size="title"
                                tone={STATE_LOOKS[state].digits}
                            />
                        </View>
                    }
                />
            </Group>
            <View style={layout.line}>
                <Button
                    title="Take over"
                    icon="play"
                    onPress={props.onTakeOver}
                    style={styles.main}
                />
                <Button
                    kind="secondary"
                    title="Finish"
                    icon="check"
                    onPress={props.onFinish}
                    style={layout.fill}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    digits: { paddingRight: 12, paddingVertical: 10 },
    main: { flex: 1.4 },
});
