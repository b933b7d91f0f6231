import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';
import {
    EndTimeForm,
    type EndTimeQuestion,
} from '@/components/sessions/EndTimeForm';
import { useBackButton } from '@/hooks/useBackButton';
import { TIMER_LIFE } from '@/wording';

interface Props extends EndTimeQuestion {
    subjectName: string;
    /** The sitting had study before this stretch, which is saved already. */
    hasEarlierStudy: boolean;
    onAbandon(): void;
}

export function ForgottenTimerScreen({
    subjectName,
    hasEarlierStudy,
    onAbandon,
    ...question
}: Props) {
    useBackButton();
    return (
        <OverlayPage>
            <Page>
                <EmptyState
                    icon="timer-sand-complete"
                    title="When did you stop?"
                    description={
                        hasEarlierStudy
                            ? `Your ${subjectName} timer has run for over ${TIMER_LIFE} since you last touched it. Your study before that is saved, with its points. The rest goes in your history as added study.`
                            : `Your ${subjectName} timer started more than ${TIMER_LIFE} ago. It goes in your history as added study, which earns no points.`
                    }
                />
                <EndTimeForm {...question} isResumed={hasEarlierStudy} />
                <Group>
                    <DestructiveRow
                        icon="trash-can-outline"
                        title="I didn’t study"
                        confirmation={{
                            title: 'Discard this timer?',
                            description: hasEarlierStudy
                                ? 'Your earlier study stays.'
                                : 'Nothing will be saved.',
                            actionTitle: 'Discard',
                            action: onAbandon,
                        }}
                    />
                </Group>
            </Page>
        </OverlayPage>
    );
}
