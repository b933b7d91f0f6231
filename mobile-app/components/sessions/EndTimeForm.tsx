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

interface Props extends EndTimeQuestion {
    /** It asks only about what followed a Resume. */
    isResumed?: boolean;
    /** Another answer is on offer, and is the likelier. */
    secondary?: boolean;
    onEdit?(): void;
}

/** Asks when the user really stopped, and shows what that gives before saving. */
export function EndTimeForm(props: Props) {
    const [time, setTime] = useState(props.proposedTime);
    const [timeValid, setTimeValid] = useState(true);
    const outcome = props.outcomeOf(time);
    const valid = timeValid && outcome.problem === null ? outcome : null;
    return (
        <>
            <Group>
                <Row
                    title={props.isResumed ? 'Carried on' : 'Started'}
                    value={props.startedText}
                />
                <WhenRow
                    title="Stopped at"
                    mode="time"
                    value={time}
                    onChange={(next) => {
                        setTime(next);
                        props.onEdit?.();
                    }}
                    onValidChange={setTimeValid}
                />
                <Row
                    title={props.isResumed ? 'Focus since then' : 'Focus time'}
                    value={valid ? formatMinutes(valid.minutes) : '–'}
                />
            </Group>
            {timeValid && <Problem message={outcome.problem} />}
            <Button
                kind={props.secondary ? 'secondary' : 'primary'}
                title="Save"
                disabled={!valid}
                onPress={() => valid && props.onSave(valid.endedAt)}
            />
        </>
    );
}
