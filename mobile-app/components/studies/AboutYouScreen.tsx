import {
    type Segment,
    SEGMENTS,
    textProblem,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import type { IconName } from '@/components/kit/Appearance';
import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { Field, Problem } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { useSubmit } from '@/hooks/useSubmit';
import { SEGMENT_NAMES } from '@/wording';

const SEGMENT_DETAILS: Record<Segment, [IconName, string]> = {
    highschool: [
        'book-open-variant',
        'Years 7 to 12, with your state’s subjects',
    ],
    university: ['school-outline', 'Your own units, and your uni’s board'],
    friends: ['account-group-outline', 'No set-up: just start the timer'],
};

interface Props {
    segment: Segment | null;
    nickname: string;
    /** The server's answer: null if it is free, undefined until it is known. */
    nicknameProblem: string | null | undefined;
    /** What the chosen change of path would lose. */
    switchWarning: string | null;
    onSegment(segment: Segment): void;
    onNickname(nickname: string): void;
    onContinue(segment: Segment): unknown;
    onSignOut?(): void;
}

export function AboutYouScreen({
    segment,
    nickname,
    switchWarning,
    ...props
}: Props) {
    const [confirming, setConfirming] = useState(false);
    const [tried, setTried] = useState(false);
    const problem = props.nicknameProblem ?? textProblem('nickname', nickname);
    const isFree = props.nicknameProblem === null;
    const { submit, busy, error } = useSubmit(() => {
        setTried(true);
        if (!segment) throw new Error('Choose how you study first.');
        if (problem) return null;
        // The other paths have more steps, and save only at their last.
        if (segment === 'friends' && switchWarning) return setConfirming(true);
        return props.onContinue(segment);
    }, [segment, nickname]);
    // Too short is no fault while the user is still typing it.
    const showProblem = tried || nickname.trim().length >= 3;
    return (
        <Page
            footer={
                <>
                    <Problem message={error} />
                    <Button title="Continue" busy={busy} onPress={submit} />
                </>
            }
        >
            <Group
                title="How do you study?"
                footnote={switchWarning ?? 'Each has its own weekly league.'}
            >
                {SEGMENTS.map((option) => (
                    <Row
                        key={option}
                        icon={SEGMENT_DETAILS[option][0]}
                        title={SEGMENT_NAMES[option]}
                        detail={SEGMENT_DETAILS[option][1]}
                        choice={{ role: 'radio', checked: option === segment }}
                        onPress={() => props.onSegment(option)}
                    />
                ))}
            </Group>
            <Field
                label="Nickname"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                value={nickname}
                error={showProblem ? problem : null}
                hintTone={isFree ? 'positive' : 'quiet'}
                hint={
                    isFree
                        ? 'That one is free.'
                        : '3 to 20 characters. Others see this, so skip your full name.'
                }
                onChangeText={props.onNickname}
                onSubmitEditing={() => submit()}
            />
            {props.onSignOut && (
                <Button
                    kind="plain"
                    title="Use another e-mail"
                    onPress={props.onSignOut}
                />
            )}
            {confirming && switchWarning && (
                <ConfirmSheet
                    title={`Switch to ${SEGMENT_NAMES.friends}?`}
                    description={switchWarning}
                    actionTitle="Clear and switch"
                    action={() => props.onContinue('friends')}
                    onClose={() => setConfirming(false)}
                />
            )}
        </Page>
    );
}
