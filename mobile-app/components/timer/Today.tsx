import { formatMinutes } from '@study-timer-friends/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/kit/layout';
import {
    type MinutesChoice,
    MinutesSheet,
} from '@/components/kit/MinutesSheet';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import {
    type StudyingData,
    StudyingFriends,
} from '@/components/squads/StudyingFriends';
import { useIsWide } from '@/hooks/windowShape';
import type { DayTotal } from '@/viewModels';
import { goalWords, unbroken } from '@/wording';

import { DayRing } from './DayRing';
import { DaySubjects } from './DaySubjects';

const RING = { least: 104, most: 220, mostWhenWide: 300 };
// Below this the words go beside the ring, and above it underneath.
const TALL = 250;
const WORDS_HEIGHT = 76;
const TOTAL_HEIGHT = 82;
const SUBJECT_HEIGHT = 24;

interface Props {
    day: DayTotal | null;
    goal: MinutesChoice;
    studying: StudyingData | null;
    /** The height that the rest of Focus leaves. */
    room: number;
}

function goalLine(day: DayTotal | null, goalMin: number | null) {
    if (!goalMin) return 'Set a daily goal';
    return day
        ? goalWords(day.minutes, goalMin)
        : `Goal of ${formatMinutes(goalMin)}`;
}

export function Today({ day, goal, studying, room }: Props) {
    const [settingGoal, setSettingGoal] = useState(false);
    const tall = room >= TALL || !goal.chosen;
    const fits = tall ? room - WORDS_HEIGHT : Math.min(room, 140);
    const isWide = useIsWide();
    const most = isWide ? RING.mostWhenWide : RING.most;
    const size = Math.max(RING.least, Math.min(most, fits));
    return (
        <View
            style={[
                layout.middle,
                !tall && styles.beside,
                isWide && styles.unstretched,
            ]}
        >
            {goal.chosen ? (
                <DayRing size={size} day={day} />
            ) : (
                <DaySubjects
                    day={day}
                    lines={Math.floor((fits - TOTAL_HEIGHT) / SUBJECT_HEIGHT)}
                />
            )}
            <View style={tall ? styles.under : layout.shrink}>
                {day && day.lastNightMin > 0 && (
                    <Text size="strong">
                        Last night {unbroken(formatMinutes(day.lastNightMin))}
                    </Text>
                )}
                <Tap onPress={() => setSettingGoal(true)} style={styles.goal}>
                    <Text size="secondary" tone="link">
                        {goalLine(day, goal.chosen)}
                    </Text>
                </Tap>
                {studying && <StudyingFriends {...studying} />}
            </View>
            {settingGoal && (
                <MinutesSheet
                    {...goal}
                    title="Daily goal"
                    description="A ring fills toward it. Only you see it."
                    onClose={() => setSettingGoal(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    beside: { flexDirection: 'row', gap: 20 },
    under: { paddingTop: 6, alignItems: 'center', maxWidth: '100%' },
    unstretched: { flexGrow: 0 },
    goal: { justifyContent: 'center' },
});
