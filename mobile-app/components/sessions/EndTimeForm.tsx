import { formatMinutes } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Problem } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { WhenRow } from '@/components/kit/WhenRow';
import type { EndTimeOutcome } from '@/viewModels';

export interface EndTimeQuestion {
    startedText: string;
    proposedTime: string;
    outcomeOf(time: string): EndTimeOutcome;
    onSave(endedAt: number): void;
}

/** Asks when the user really stopped, and shows what that gives before saving. */
export function EndTimeForm(props: EndTimeQuestion) {
    const [time, setTime] = useState(props.proposedTime);
    const [timeValid, setTimeValid] = useState(true);
    const outcome = props.outcomeOf(time);
    const valid = timeValid && outcome.problem === null ? outcome : null;
    return (
        <>
            <Group>
                <Row title="Started" value={props.startedText} />
                <WhenRow
                    title="Stopped at"
                    mode="time"
                    value={time}
                    onChange={setTime}
                    onValidChange={setTimeValid}
                />
                <Row
                    title="Focus time"
                    value={valid ? formatMinutes(valid.minutes) : '–'}
                />
            </Group>
            {timeValid && <Problem message={outcome.problem} />}
            <Button
                title="Save"
                disabled={!valid}
                onPress={() => valid && props.onSave(valid.endedAt)}
            />
        </>
    );
}
