import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/kit/Avatar';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Problem } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Notice } from '@/components/kit/Notice';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useSubmit } from '@/hooks/useSubmit';
import type { Load } from '@/viewModels';

interface Props {
    load: Load;
    squad: { name: string; joined: boolean; runByBlocked: boolean } | null;
    refusal: { title: string; description: string } | null;
    hasTimer: boolean;
    onAccept(): Promise<void>;
    onClose(): void;
}

function Question({ name, joined }: NonNullable<Props['squad']>) {
    return (
        <View style={[layout.middle, styles.question]}>
            <Avatar name={name} size={88} />
            <Text
                role="heading"
                aria-level={2}
                size="heading"
                centred
                style={styles.name}
            >
                {joined ? `You’re already in ${name}` : `Join ${name}?`}
            </Text>
            {!joined && (
                <Text
                    size="secondary"
                    tone="quiet"
                    centred
                    style={styles.words}
                >
                    Its members will see your nickname and, if you share them,
                    when you’re studying and your hours this week.
                </Text>
            )}
        </View>
    );
}

export function InviteScreen({
    load,
    squad,
    refusal,
    onClose,
    ...props
}: Props) {
    const { submit, busy, error } = useSubmit(props.onAccept);
    useBackButton(onClose);
    const footer = (
        <>
            {props.hasTimer && (
                <Text size="footnote" tone="quiet" centred>
                    This doesn’t interrupt your timer.
                </Text>
            )}
            <Problem message={error} />
            {squad && (
                <Button
                    title={squad.joined ? 'Open squad' : 'Join squad'}
                    busy={busy}
                    onPress={submit}
                />
            )}
            <Button
                kind={refusal ? 'primary' : 'plain'}
                title={refusal || squad?.joined ? 'Close' : 'Not now'}
                shortcut="Escape"
                onPress={onClose}
            />
        </>
    );
    return (
        <OverlayPage title="Squad invite">
            <Page footer={footer}>
                <Loaded load={load}>
                    {squad && <Question {...squad} />}
                    {squad?.runByBlocked && (
                        <Notice
                            icon="account-cancel-outline"
                            title="Someone you blocked runs this squad"
                            detail="They would see your nickname, but not your timer or totals."
                        />
                    )}
                    {refusal && (
                        <EmptyState icon="account-off-outline" {...refusal} />
                    )}
                </Loaded>
            </Page>
        </OverlayPage>
    );
}

const styles = StyleSheet.create({
    question: { gap: 12 },
    name: { alignSelf: 'stretch' },
    words: { maxWidth: 300 },
});
