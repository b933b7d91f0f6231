import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';
import {
    EndTimeForm,
    type EndTimeQuestion,
} from '@/components/sessions/EndTimeForm';
import { useBackButton } from '@/hooks/useBackButton';
import { UNATTENDED } from '@/wording';

interface Props extends EndTimeQuestion {
    subjectName: string;
    hasEarlierStudy: boolean;
    onJustNow(): void;
    onCancel(): void;
}

/** Comes before a tap that stops a timer which has run untouched for hours. */
export function UnattendedTimerScreen({
    subjectName,
    hasEarlierStudy,
    onJustNow,
    onCancel,
    ...question
}: Props) {
    useBackButton(onCancel);
    return (
        <OverlayPage>
            <Page>
                <EmptyState
                    icon="sleep"
                    title="When did you stop?"
                    description={`Your ${subjectName} timer has run untouched for over ${UNATTENDED}. The time until you stopped counts for points.`}
                />
                <Button title="Just now" onPress={onJustNow} />
                <EndTimeForm
                    {...question}
                    isResumed={hasEarlierStudy}
                    secondary
                />
                <Button
                    kind="plain"
                    title="Cancel"
                    shortcut="Escape"
                    onPress={onCancel}
                />
            </Page>
        </OverlayPage>
    );
}
