import { emailProblem, tidyEmail } from '@study-timer-friends/rules';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '@/assets/icon.png';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
    notice: string | null;
    /** Where this server puts the code. */
    deliveryHint: string;
    onSendCode(email: string): Promise<void>;
    onOpenPrivacy(): void;
}

export function Welcome({
    notice,
    deliveryHint,
    onSendCode,
    onOpenPrivacy,
}: Props) {
    const { top } = useSafeAreaInsets();
    const [email, setEmail] = useState('');
    const { submit, busy, error, setError } = useSubmit(async () => {
        const problem = emailProblem(email);
        if (problem) throw new Error(problem);
        await onSendCode(tidyEmail(email));
    });
    return (
        <Page
            footer={<Button title="Send code" busy={busy} onPress={submit} />}
        >
            <View style={[layout.middle, styles.hero, { paddingTop: top }]}>
                <Image
                    source={appIcon}
                    alt=""
                    aria-hidden
                    style={styles.icon}
                />
                <Text role="heading" aria-level={1} size="title" centred>
                    Study Timer Friends
                </Text>
                <Text tone="quiet" centred>
                    Time your study, keep your friends company and climb a new
                    league every week.
                </Text>
            </View>
            {notice && <Notice icon="information-outline" title={notice} />}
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
                onSubmitEditing={() => submit()}
            />
            <Button kind="plain" title="Privacy" onPress={onOpenPrivacy} />
        </Page>
    );
}

const styles = StyleSheet.create({
    hero: { gap: 12 },
    icon: { width: 104, height: 104, borderRadius: 24, marginBottom: 8 },
});
