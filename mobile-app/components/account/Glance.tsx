import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Avatar } from '@/components/kit/Avatar';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { metrics, tierColours } from '@/theme';

const MARK = 32;
const [GOLD_FACE, , GOLD_MARK] = tierColours.Gold;

interface TileProps {
    title: string;
    /** Left out where the screen is short. */
    detail: string | false;
}

/** Its children are a sample of the real thing, and only decoration. */
function Tile({ title, detail, children }: PropsWithChildren<TileProps>) {
    const { card } = usePalette();
    return (
        <View
            style={[
                styles.tile,
                !!detail && styles.roomy,
                { backgroundColor: card },
            ]}
        >
            <View aria-hidden style={[layout.line, styles.sample]}>
                {children}
            </View>
            <View>
                <Text size="secondary" style={styles.title}>
                    {title}
                </Text>
                {detail && (
                    <Text size="footnote" tone="quiet">
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );
}

function Figure({ text }: { text: string }) {
    return (
        <Text size="figure" allowFontScaling={false} numberOfLines={1}>
            {text}
        </Text>
    );
}

/** The four things that the app is for. */
export function Glance({ roomy }: { roomy: boolean }) {
    return (
        <View style={layout.stack}>
            <View style={styles.pair}>
                <Tile
                    title="Focus timer"
                    detail={roomy && 'Keeps counting with no wifi'}
                >
                    <Icon name="timer-outline" tone="link" size={28} />
                    <Figure text="47:12" />
                </Tile>
                <Tile
                    title="Your friends"
                    detail={roomy && 'See who’s studying, and cheer them on'}
                >
                    <Avatar size={MARK} name="Mia" live />
                    <Avatar size={MARK} name="Jay" />
                    <Avatar size={MARK} name="Ava" />
                </Tile>
            </View>
            <View style={styles.pair}>
                <Tile
                    title="The league"
                    detail={roomy && 'Earn points, and a tier every week'}
                >
                    <View style={styles.medal}>
                        <Icon name="trophy" colour={GOLD_MARK} size={18} />
                    </View>
                    <Figure text="Gold" />
                </Tile>
                <Tile
                    title="Final exams"
                    detail={roomy && 'Count down, and time practice papers'}
                >
                    <Icon name="calendar-clock-outline" tone="link" size={28} />
                    <Figure text="9 days" />
                </Tile>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', gap: 8 },
    tile: { flex: 1, gap: 4, padding: 10, borderRadius: metrics.radius },
    roomy: { gap: 10, padding: 14 },
    sample: { height: MARK, gap: 6 },
    title: { fontWeight: '600' },
    medal: {
        width: 28,
        height: 28,
        borderRadius: 14,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: GOLD_FACE,
    },
});
