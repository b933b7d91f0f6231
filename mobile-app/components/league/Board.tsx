import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/Appearance';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Avatar } from '@/components/Marks';
import { IconTap, Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { metrics } from '@/theme';
import type { BoardLine } from '@/viewModels';
import { ordinal } from '@/wording';

const CIRCLES = { first: 128, others: 96, overlap: 20, border: 4 };

interface LineProps {
    line: BoardLine;
    onMenu?(line: BoardLine): void;
}

const nameOf = ({ name, own }: BoardLine, people: boolean) =>
    own && people ? `${name} (you)` : name;

function MenuButton({ line, onMenu }: LineProps) {
    if (!onMenu) return null;
    if (line.own) return <View style={styles.menuGap} />;
    return (
        <IconTap
            icon="dots-horizontal"
            label={`Options for ${line.name}`}
            onPress={() => onMenu(line)}
        />
    );
}

function TopPlace({ line, place, onMenu }: LineProps & { place: number }) {
    const { page } = usePalette();
    const first = place === 0;
    const towardsMiddle = [0, 1, -1][place] ?? 0;
    const name = (
        <Text size="secondary" centred numberOfLines={2}>
            {nameOf(line, onMenu !== undefined)}
        </Text>
    );
    return (
        <View style={[styles.place, first ? styles.first : styles.lower]}>
            <View
                style={[
                    styles.circleWithRank,
                    { left: towardsMiddle * CIRCLES.overlap },
                ]}
            >
                <Text size="strong" tone="quiet">
                    {ordinal(line.rank ?? place + 1)}
                </Text>
                <View style={[styles.circle, { borderColor: page }]}>
                    <Avatar
                        name={line.name}
                        own={line.own}
                        size={first ? CIRCLES.first : CIRCLES.others}
                    />
                </View>
            </View>
            <Text size="strong" centred>
                {line.score}
            </Text>
            {onMenu && !line.own ? (
                <Tap
                    aria-label={`Options for ${line.name}`}
                    onPress={() => onMenu(line)}
                    style={styles.name}
                >
                    {name}
                    <Icon name="dots-horizontal" size={20} />
                </Tap>
            ) : (
                <View style={styles.name}>{name}</View>
            )}
        </View>
    );
}

export function BoardRow({ line, onMenu }: LineProps) {
    const { ownRow } = usePalette();
    return (
        <View style={[styles.row, line.own && { backgroundColor: ownRow }]}>
            <Text size="secondary" tone="quiet" centred style={styles.rank}>
                {line.rank?.toLocaleString('en-AU') ?? '–'}
            </Text>
            <Avatar name={line.name} own={line.own} />
            <View style={layout.fill}>
                <Text numberOfLines={1}>
                    {nameOf(line, onMenu !== undefined)}
                </Text>
                {line.detail ? (
                    <Text size="footnote" tone="quiet" numberOfLines={2}>
                        {line.detail}
                    </Text>
                ) : null}
            </View>
            <View style={styles.end}>
                <Text size="strong" style={!onMenu && styles.lastScore}>
                    {line.score}
                </Text>
                <MenuButton line={line} onMenu={onMenu} />
            </View>
        </View>
    );
}

interface Props extends Pick<LineProps, 'onMenu'> {
    lines: BoardLine[];
}

/** Three overlapping circles when there are three to show, then quiet rows. */
export function Board({ lines, onMenu }: Props) {
    const top = lines.length >= 3 ? lines.slice(0, 3) : [];
    return (
        <View>
            <View style={styles.top}>
                {[1, 0, 2].map((place) => {
                    const line = top[place];
                    return (
                        line && (
                            <TopPlace
                                key={line.id}
                                {...{ line, place, onMenu }}
                            />
                        )
                    );
                })}
            </View>
            {lines.slice(top.length).map((line) => (
                <BoardRow key={line.id} line={line} onMenu={onMenu} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', justifyContent: 'center' },
    place: { flex: 1, maxWidth: 120, alignItems: 'center', gap: 2 },
    first: { zIndex: 1 },
    lower: { paddingTop: CIRCLES.first - CIRCLES.others },
    circleWithRank: { alignItems: 'center', gap: 2 },
    circle: { borderWidth: CIRCLES.border, borderRadius: CIRCLES.first },
    name: {
        alignSelf: 'stretch',
        alignItems: 'center',
        padding: 4,
        paddingTop: 0,
    },
    row: {
        minHeight: metrics.boardRowHeight,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: 6,
        borderRadius: metrics.radius,
    },
    rank: { minWidth: 24 },
    end: { flexDirection: 'row', alignItems: 'center' },
    lastScore: { paddingRight: 12 },
    menuGap: { width: metrics.touch, height: metrics.touch },
});
