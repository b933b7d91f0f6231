import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Sheet } from '@/components/kit/Sheet';
import { UNATTENDED } from '@/wording';

import { EndTimeForm, type EndTimeQuestion } from './EndTimeForm';

interface Props {
    endTime: EndTimeQuestion;
}

export function StoppedEarlierSheet({
    endTime,
    onClose,
}: Props & { onClose(): void }) {
    const [isEdited, setEdited] = useState(false);

    return (
        <Sheet
            holdsTyping={isEdited}
            title="When did you stop?"
            description="Once shortened, it can’t be made longer."
            onClose={onClose}
        >
            <EndTimeForm
                {...endTime}
                onEdit={() => setEdited(true)}
                onSave={(endedAt) => {
                    endTime.onSave(endedAt);
                    onClose();
                }}
            />
        </Sheet>
    );
}

/** Leads the summary of a timer that was paused with no question: the user may have fallen asleep. */
export function StoppedEarlierQuestion({ endTime }: Props) {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Notice
                icon="sleep"
                title="Did you stop earlier?"
                detail={`This timer ran untouched for over ${UNATTENDED}.`}
            >
                <Button
                    kind="secondary"
                    title="Set the real end"
                    onPress={() => setAsking(true)}
                />
            </Notice>
            {asking && (
                <StoppedEarlierSheet
                    endTime={endTime}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
