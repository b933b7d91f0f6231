import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Problem } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';
import { Missing } from '@/components/kit/Missing';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import type { ReadySticker } from '@/device/stickerExport/contract';
import { useSubmit } from '@/hooks/useSubmit';
import { metrics, stickerColours } from '@/theme';
import type { Load } from '@/viewModels';

interface Props {
    /** All that the sticker shows, as plain data. Null while there is none. */
    facts: object | null;
    /** The sticker, which has no background of its own. */
    children: ReactNode;
    load: Load;
    hint: string;
    prepare(view: View): Promise<ReadySticker>;
    /** The first is the main one. */
    actions: { title: string; run(sticker: ReadySticker): Promise<void> }[];
}

export function ShareStickerScreen({
    facts,
    load,
    hint,
    actions,
    prepare,
    children,
}: Props) {
    const view = useRef<View>(null);
    const drawn = facts && JSON.stringify(facts);
    const [prepared, setPrepared] = useState<{
        of: string;
        sticker: ReadySticker | null;
    }>();
    useEffect(() => {
        if (!drawn || !view.current) return;
        let isCurrent = true;
        void prepare(view.current)
            // The tap tries again, and says what is wrong.
            .catch(() => null)
            .then(
                (sticker) => isCurrent && setPrepared({ of: drawn, sticker })
            );
        return () => void (isCurrent = false);
    }, [drawn, prepare]);
    const preparing = prepared?.of !== drawn;
    const { submit, busy, error } = useSubmit(
        async (action: Props['actions'][number]) =>
            action.run(prepared?.sticker ?? (await prepare(view.current!)))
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
            busy={preparing || (busy && index === 0)}
            onPress={() => submit(action)}
        />
    ));
    return (
        <Page footer={buttons}>
            <View style={[layout.middle, styles.preview]}>
                <View style={styles.lightHalf} />
                <View ref={view} collapsable={false}>
                    {children}
                </View>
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
