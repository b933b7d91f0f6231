import { emailProblem, tidyEmail } from '@study-timer-friends/rules';
import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/kit/Button';
import { Field } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { type Invitation, Invited } from '@/components/squads/Invited';
import { useSubmit } from '@/hooks/useSubmit';
import appIcon from '@/public/icons/192.png';
import { metrics } from '@/theme';

import { Glance } from './Glance';

const ROOMY_FROM = 720;
const KEYBOARD_CROWDS_BELOW = 480;

interface Props {
    notice: string | null;
    invited: Invitation | null;
    /** In the browser that Instagram or the like has inside it. */
    isInAnotherApp: boolean;
    /** Where this server puts the code. */
    deliveryHint: string;
    onSendCode(email: string): Promise<void>;
    onOpenPrivacy(): void;
}

export function WelcomeScreen({
    notice,
    invited,
    isInAnotherApp,
    deliveryHint,
    onSendCode,
    onOpenPrivacy,
}: Props) {
    const { top, bottom } = useSafeAreaInsets();
    const height = useWindowDimensions().height - top - bottom;
    const roomy = height >= ROOMY_FROM && !invited?.handOn;
    const [typing, setTyping] = useState(false);
    const crowded = typing && height < KEYBOARD_CROWDS_BELOW;
    const [email, setEmail] = useState('');
    const { submit, busy, error, setError } = useSubmit(async () => {
        const problem = emailProblem(email);
        if (problem) throw new Error(problem);
        await onSendCode(tidyEmail(email));
    });
    const footer = (
        <View style={layout.line}>
            <Button
                kind="plain"
                title="Privacy"
                onPress={onOpenPrivacy}
                style={styles.privacy}
            />
            <Button
                title="Send code"
                busy={busy}
                onPress={submit}
                style={layout.fill}
            />
        </View>
    );
    return (
        <View style={[layout.fill, { paddingTop: top }]}>
            <Page reloadable footer={footer}>
                <View style={[styles.page, roomy && styles.roomyPage]}>
                    <View
                        style={
                            roomy
                                ? layout.centredStack
                                : [layout.line, styles.name]
                        }
                    >
                        <Image
                            source={appIcon}
                            alt=""
                            aria-hidden
                            style={roomy ? styles.icon : styles.smallIcon}
                        />
                        <Text
                            role="heading"
                            aria-level={1}
                            size={roomy ? 'heading' : 'strong'}
                            centred
                            style={layout.shrink}
                        >
                            Study Timer Friends
                        </Text>
                    </View>
                    {invited && !crowded && <Invited {...invited} />}
                    {isInAnotherApp && !crowded && (
                        <Notice
                            icon="export-variant"
                            title="Open this in Safari or Chrome"
                            detail="Tap this app’s ⋯ or Share button, then Open in browser. Here you may be signed out, and it won’t open offline."
                        />
                    )}
                    {notice && (
                        <Notice icon="information-outline" title={notice} />
                    )}
                    {!crowded && !isInAnotherApp && <Glance roomy={roomy} />}
                    <Field
                        label="E-mail"
                        placeholder="name@example.com"
                        inputMode="email"
                        autoComplete="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        returnKeyType="send"
                        value={email}
                        error={error}
                        hint={deliveryHint}
                        onChangeText={(typed) => {
                            setEmail(typed);
                            setError(null);
                        }}
                        onFocus={() => setTyping(true)}
                        onSubmitEditing={() => submit()}
                    />
                </View>
            </Page>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, justifyContent: 'center', gap: 12 },
    roomyPage: { gap: 20 },
    name: { justifyContent: 'center' },
    icon: { width: 64, height: 64, borderRadius: 15 },
    smallIcon: { width: 32, height: 32, borderRadius: 8 },
    privacy: { paddingHorizontal: metrics.gutter },
});
