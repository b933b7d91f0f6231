import { initialOf } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics, tierColours } from '@/theme';
import type { BoardLine } from '@/viewModels';
import { ordinal } from '@/wording';

import { hasMenu, type LineProps, nameOf, TierLabel } from './BoardRow';

const CIRCLE = { first: 100, others: 84, overlap: 14 };
const MEDALS = [tierColours.Gold, tierColours.Silver, tierColours.Bronze];
/** By place: the winner in the middle, and the others tucked in behind. */
const NUDGES = [
    {},
    { alignSelf: 'flex-end', marginRight: -CIRCLE.overlap },
    { alignSelf: 'flex-start', marginLeft: -CIRCLE.overlap },
] as const;

function Medal({ line, place }: { line: BoardLine; place: number }) {
    const { page, primary, onPrimary, card, text } = usePalette();
    const rank = line.rank ?? place + 1;
    const [face, rim, ink] = MEDALS[rank - 1] ?? tierColours.Bronze;
    const size = place === 0 ? CIRCLE.first : CIRCLE.others;
    const letters = line.university?.shortName ?? initialOf(line.name);
    const fontSize =
        size * (line.university ? Math.min(0.2, 1.05 / letters.length) : 0.38);
    return (
        <View style={[styles.medal, NUDGES[place]]}>
            <View
                aria-hidden
                style={[
                    styles.halo,
                    { width: size, height: size, backgroundColor: page },
                ]}
            >
                <View
                    style={[
                        layout.middle,
                        styles.disc,
                        { backgroundColor: face, borderColor: rim },
                    ]}
                >
                    <Text
                        size="strong"
                        allowFontScaling={false}
                        style={{ color: ink, fontSize, lineHeight: size * 0.5 }}
                    >
                        {letters}
                    </Text>
                </View>
            </View>
            <View
                style={[
                    styles.rank,
                    {
                        backgroundColor: line.own ? primary : card,
                        borderColor: page,
                    },
                ]}
            >
                <Text
                    size="footnote"
                    maxFontSizeMultiplier={1.3}
                    style={[
                        styles.bold,
                        { color: line.own ? onPrimary : text },
                    ]}
                >
                    {ordinal(rank)}
                </Text>
            </View>
        </View>
    );
}

function Place({ line, place, onMenu }: LineProps & { place: number }) {
    const { ownRow } = usePalette();
    const { tier, university } = line;
    const style = [styles.place, place === 0 ? styles.first : styles.lower];
    const content = (
        <>
            <Medal line={line} place={place} />
            <View
                style={[styles.words, line.own && { backgroundColor: ownRow }]}
            >
                <Text
                    size={tier ? 'strong' : 'secondary'}
                    centred
                    style={styles.bold}
                >
                    {line.score}
                </Text>
                <Text
                    size={university ? 'footnote' : 'secondary'}
                    centred
                    style={styles.name}
                >
                    {nameOf(line)}
                    {/* In the line, so that it cannot be taken for a neighbour's. */}
                    {hasMenu(line) && (
                        <>
                            {'\u00A0'}
                            <Icon
                                name="dots-horizontal-circle-outline"
                                size={15}
                            />
                        </>
                    )}
                </Text>
                {tier && <TierLabel tier={tier} />}
                {university && (
                    <Text size="footnote" tone="quiet" centred>
                        {university.students}
                    </Text>
                )}
            </View>
        </>
    );
    if (!hasMenu(line)) return <View style={style}>{content}</View>;
    const spoken = [line.rank && ordinal(line.rank), line.score, tier];
    return (
        <Tap
            aria-label={`Options for ${line.name}`}
            accessibilityHint={spoken.filter(Boolean).join(', ')}
            onPress={() => onMenu(line)}
            style={style}
        >
            {content}
        </Tap>
    );
}

/** Overlapping medals, in the order 2, 1, 3. */
export function TopThree({
    lines,
    onMenu,
}: Pick<LineProps, 'onMenu'> & { lines: BoardLine[] }) {
    return (
        <View style={styles.top}>
            {[1, 0, 2].map((place) => {
                const line = lines[place];
                return (
                    line && <Place key={line.id} {...{ line, place, onMenu }} />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', justifyContent: 'center', paddingBottom: 6 },
    place: { flex: 1, maxWidth: 112, alignItems: 'center' },
    first: { zIndex: 1 },
    lower: { paddingTop: CIRCLE.first - CIRCLE.others },
    medal: { alignItems: 'center' },
    halo: { padding: 3, borderRadius: CIRCLE.first },
    disc: { borderWidth: 4, borderRadius: CIRCLE.first },
    rank: {
        marginTop: -20,
        paddingHorizontal: 9,
        borderWidth: 2,
        borderRadius: 16,
    },
    bold: { fontWeight: '700' },
    words: {
        alignSelf: 'stretch',
        alignItems: 'center',
        padding: 3,
        borderRadius: metrics.radius,
    },
    name: { maxWidth: '100%' },
});
