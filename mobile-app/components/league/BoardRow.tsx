import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Avatar } from '@/components/kit/Avatar';
import { layout } from '@/components/kit/layout';
import { IconTap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';
import type { BoardLine } from '@/viewModels';

import { TierBadge } from './TierBadge';

const NARROW_BELOW = 360;

export interface LineProps {
    line: BoardLine;
    onMenu(line: BoardLine): void;
}

export const nameOf = ({ name, own, university }: BoardLine) =>
    own && !university ? `${name} (you)` : name;

export const hasMenu = ({ own, university }: BoardLine) => !own && !university;

export function TierLabel({ tier }: Required<Pick<BoardLine, 'tier'>>) {
    return (
        <View style={[layout.line, styles.tier]}>
            <TierBadge tier={tier} size={14} />
            <Text size="footnote" tone="quiet">
                {tier}
            </Text>
        </View>
    );
}

export function BoardRow({ line, onMenu }: LineProps) {
    const { ownRow } = usePalette();
    const { tier, university } = line;
    const score = <Text size="strong">{line.score}</Text>;
    const { width, fontScale } = useWindowDimensions();
    // A length of time is wide, so on a narrow screen it goes under the name.
    const scoreBelow = !tier && !university && width / fontScale < NARROW_BELOW;
    return (
        <View style={[styles.row, line.own && { backgroundColor: ownRow }]}>
            <Text size="secondary" tone="quiet" centred style={styles.rank}>
                {line.rank?.toLocaleString('en-AU') ?? '–'}
            </Text>
            {!university && <Avatar name={line.name} id={line.id} />}
            <View style={[layout.fill, styles.words]}>
                <Text
                    numberOfLines={university ? undefined : 2}
                    style={layout.shrink}
                >
                    {nameOf(line)}
                </Text>
                {scoreBelow && score}
                {tier && <TierLabel tier={tier} />}
                {university && (
                    <View style={layout.wrappingLine}>
                        {[university.shortName, '·', university.students].map(
                            (words) => (
                                <Text key={words} size="footnote" tone="quiet">
                                    {words}
                                </Text>
                            )
                        )}
                    </View>
                )}
            </View>
            <View style={styles.end}>
                {!scoreBelow && score}
                {hasMenu(line) ? (
                    <IconTap
                        icon="dots-horizontal"
                        label={`Options for ${line.name}`}
                        onPress={() => onMenu(line)}
                    />
                ) : (
                    <View style={{ width: university ? 12 : metrics.touch }} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: metrics.boardRowHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: 6,
        borderRadius: metrics.radius,
    },
    rank: { minWidth: 24 },
    words: { paddingVertical: 6 },
    tier: { gap: 4 },
    end: { flexDirection: 'row', alignItems: 'center' },
});
