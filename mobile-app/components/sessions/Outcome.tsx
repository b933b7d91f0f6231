import { formatMinutes, type Tier } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { SubjectDot } from '@/components/kit/Dots';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { TierBadge } from '@/components/league/TierBadge';
import { useIsSideways } from '@/hooks/windowShape';
import type { SessionLine, SubjectTotal } from '@/viewModels';
import { counted, unbroken } from '@/wording';

import { Celebration } from './Celebration';
import { SessionBadges } from './DayCard';

const OCCASIONS = {
    bestDay: { icon: 'crown', title: 'Your best day this year' },
    goal: { icon: 'flag-checkered', title: 'Daily goal reached' },
    fullPaper: { icon: 'file-check-outline', title: 'A full paper' },
} as const;

export type Occasion = keyof typeof OCCASIONS;

export interface OutcomeData {
    session: SessionLine;
    bySubject: SubjectTotal[];
    roundsText: string | null;
    counts: boolean;
    /** Null when it does not count, or its week has not loaded. */
    pointsEarned: number | null;
    /** Why it earned nothing, or less than its length. */
    explanation: string | null;
    /** When it must reach the server, if that is soon. */
    syncDeadline: string | null;
    tierReached: Tier | null;
    /** Rarest first. */
    occasions: Occasion[];
}

function Emblem({ tierReached, occasions, counts }: OutcomeData) {
    const marks = occasions.map((occasion) => OCCASIONS[occasion]);
    const titles = marks.map(({ title }) => title);
    if (tierReached) {
        return (
            <Celebration titles={[`You reached ${tierReached}`, ...titles]}>
                <TierBadge tier={tierReached} size={104} />
            </Celebration>
        );
    }
    return marks[0] ? (
        <Celebration titles={titles}>
            <Icon name={marks[0].icon} tone="positive" size={72} />
        </Celebration>
    ) : (
        <Icon
            name={counts ? 'check-decagram' : 'check-circle-outline'}
            tone={counts ? 'positive' : 'faint'}
            size={64}
        />
    );
}

export function Outcome(props: OutcomeData) {
    const { session, bySubject, roundsText, syncDeadline } = props;
    const { counts, pointsEarned, explanation } = props;
    const isSideways = useIsSideways();
    const unnumbered = counts ? 'Counts for points' : 'No points';
    return (
        <View style={isSideways ? styles.beside : layout.centredStack}>
            <Emblem {...props} />
            <View
                style={[
                    layout.centredStack,
                    isSideways ? layout.shrink : styles.under,
                ]}
            >
                <Text size="hero" centred>
                    {formatMinutes(session.durationMin)}
                </Text>
                {bySubject.map(({ id, colour, name, minutes }) => (
                    <View key={id} style={layout.line}>
                        <SubjectDot colour={colour} />
                        <Text style={layout.shrink}>{name}</Text>
                        {bySubject.length > 1 && (
                            <Text tone="quiet">
                                {unbroken(formatMinutes(minutes))}
                            </Text>
                        )}
                    </View>
                ))}
                {roundsText && (
                    <Text size="secondary" tone="quiet">
                        {roundsText}
                    </Text>
                )}
                <Text size="heading" tone={pointsEarned ? 'positive' : 'quiet'}>
                    {pointsEarned === null
                        ? unnumbered
                        : `+${counted(pointsEarned, 'point')}`}
                </Text>
                {explanation && (
                    <Text size="secondary" tone="quiet" centred>
                        {explanation}
                    </Text>
                )}
                <View style={styles.badges}>
                    <SessionBadges {...session} />
                </View>
                {syncDeadline && (
                    <Text
                        size="secondary"
                        tone="caution"
                        centred
                        style={styles.deadline}
                    >
                        {syncDeadline}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    beside: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 32,
    },
    under: { alignSelf: 'stretch' },
    deadline: { marginTop: 8 },
    // Keeps its height when empty, so that syncing moves nothing.
    badges: { flexDirection: 'row', gap: 6, minHeight: 20, marginBottom: -8 },
});
