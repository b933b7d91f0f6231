import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Appearance';
import { Group } from './Group';
import { layout } from './layout';
import { Row } from './Row';
import { IconTap } from './Tap';

interface Props extends Pick<
    ComponentProps<typeof Row>,
    'title' | 'detail' | 'label' | 'tone' | 'onPress'
> {
    icon: IconName;
    onDismiss?(): void;
}

/** A card that tells the user something. Its children are its buttons. */
export function Notice({
    onDismiss,
    children,
    ...row
}: PropsWithChildren<Props>) {
    const dismiss = onDismiss && (
        <IconTap
            icon="close"
            label={`Dismiss: ${row.title}`}
            onPress={onDismiss}
        />
    );
    return (
        <Group>
            <View aria-live="polite">
                <Row {...row} tail={dismiss} />
                {children && (
                    <View style={[layout.stack, styles.buttons]}>
                        {children}
                    </View>
                )}
            </View>
        </Group>
    );
}

const styles = StyleSheet.create({ buttons: { padding: 12, paddingTop: 2 } });
