import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Problem } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';
import { Missing } from '@/components/kit/Missing';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { metrics, stickerColours } from '@/theme';
import type { Load } from '@/viewModels';

import { Sticker, type StickerFacts } from './Sticker';

interface Props {
    facts: StickerFacts | null;
    load: Load;
    hint: string;
    /** The first is the main one. */
    actions: { title: string; run(view: View): Promise<void> }[];
}

export function ShareStickerScreen({ facts, load, hint, actions }: Props) {
    const sticker = useRef<View>(null);
    const { submit, busy, error } = useSubmit(
        (action: Props['actions'][number]) =>
            sticker.current && action.run(sticker.current)
    );
    if (!facts) {
        return (
            <Missing
                load={load}
                icon="trash-can-outline"
                title="This session was deleted"
            />
        );
    }
    const buttons = actions.map((action, index) => (
        <Button
            key={action.title}
            kind={index === 0 ? 'primary' : 'secondary'}
            title={action.title}
            busy={busy && index === 0}
            onPress={() => submit(action)}
        />
    ));
    return (
        <Page footer={buttons}>
            <View style={[layout.middle, styles.preview]}>
                <View style={styles.lightHalf} />
                <Sticker {...facts} ref={sticker} />
            </View>
            <Text size="secondary" tone="quiet" centred>
                {hint}
            </Text>
            <Problem message={error} />
        </Page>
    );
}

const styles = StyleSheet.create({
    preview: {
        borderRadius: metrics.sheetRadius,
        overflow: 'hidden',
        backgroundColor: stickerColours.darkPhoto,
    },
    lightHalf: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        right: 0,
        left: '50%',
        backgroundColor: stickerColours.lightPhoto,
    },
});
