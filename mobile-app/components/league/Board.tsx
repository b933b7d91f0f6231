import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import type { BoardLine } from '@/viewModels';

import { BoardRow, type LineProps } from './BoardRow';
import { TopThree } from './TopThree';

const TOP = 3;

interface Props extends Pick<LineProps, 'onMenu'> {
    lines: BoardLine[];
}

/**
 * The top three, then rows. Those between the medals and the row above the
 * viewer's are folded away, so that the user's own race is in sight at any rank.
 */
export function Board({ lines, onMenu }: Props) {
    const [unfolded, setUnfolded] = useState(false);
    const ranked = lines.filter(
        ({ rank, scoreless }) => rank !== null && !scoreless
    );
    const top = ranked.length >= TOP ? lines.slice(0, TOP) : [];
    const rows = lines.slice(top.length);
    const between = rows.findIndex(({ own }) => own) - 1;
    const folded = unfolded || between < 2 ? 0 : between;
    return (
        <View>
            {top.length > 0 && <TopThree lines={top} onMenu={onMenu} />}
            {folded > 0 && (
                <Tap
                    onPress={() => setUnfolded(true)}
                    style={[layout.line, styles.fold]}
                >
                    <Icon name="unfold-more-horizontal" tone="link" size={20} />
                    <Text size="secondary" tone="link">
                        Show {folded} more
                    </Text>
                </Tap>
            )}
            {rows.slice(folded).map((line) => (
                <BoardRow key={line.id} line={line} onMenu={onMenu} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    fold: { justifyContent: 'center', gap: 4 },
});
