import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Button } from '@/components/kit/Button';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';

export interface Invitation {
    /** A link never opens the installed app, so a browser hands its code on. */
    handOn: { code: string; onCopy(): void } | null;
}

/** On Welcome, for someone who has followed an invite's link. */
export function Invited({ handOn }: Invitation) {
    const backgroundColor = usePalette().ownRow;
    return (
        <View style={[styles.card, { backgroundColor }]}>
            <View style={layout.line}>
                <Icon name="account-group" tone="link" size={20} />
                <Text size="secondary" style={layout.shrink}>
                    You’re invited to a squad.
                </Text>
            </View>
            {handOn && (
                <>
                    <View style={layout.line}>
                        <Text size="figure" selectable>
                            {handOn.code}
                        </Text>
                        <Button
                            kind="plain"
                            icon="content-copy"
                            title="Copy"
                            onPress={handOn.onCopy}
                        />
                    </View>
                    <Text size="footnote" centred>
                        Already have the app? Open it, and paste this code under
                        Squads, then Join.
                    </Text>
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: 10, borderRadius: metrics.radius, alignItems: 'center' },
});
