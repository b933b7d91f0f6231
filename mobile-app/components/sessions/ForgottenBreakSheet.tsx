import { formatMinutes, type Interval } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Problem } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { WhenRow } from '@/components/kit/WhenRow';
import type { BreakOutcome } from '@/viewModels';

interface Times {
    from: string;
    to: string;
}

export interface BreakQuestion {
    proposed: Times;
    outcomeOf(times: Times): BreakOutcome;
    onSave(pause: Interval): void;
}

export function ForgottenBreakSheet({
    onClose,
    ...question
}: BreakQuestion & { onClose(): void }) {
    const [proposed] = useState(question.proposed);
    const [times, setTimes] = useState(proposed);
    const [typed, setTyped] = useState({ from: true, to: true });
    const outcome = typed.from && typed.to ? question.outcomeOf(times) : null;
    const valid = outcome?.problem === null ? outcome : null;
    const timeRow = (end: keyof Times, title: string) => (
        <WhenRow
            title={title}
            mode="time"
            value={times[end]}
            onChange={(time) =>
                setTimes((before) => ({ ...before, [end]: time }))
            }
            onValidChange={(isValid) =>
                setTyped((before) => ({ ...before, [end]: isValid }))
            }
        />
    );

    function save() {
        if (!valid) return;
        question.onSave(valid.pause);
        onClose();
    }

    return (
        <Sheet
            title="Take out a break"
            description="Once it’s out, it can’t be put back."
            onClose={onClose}
            holdsTyping={times !== proposed}
        >
            <Group>
                {timeRow('from', 'Break from')}
                {timeRow('to', 'Until')}
                <Row
                    title="Focus time"
                    value={valid ? formatMinutes(valid.minutes) : '–'}
                />
            </Group>
            <Problem message={outcome?.problem ?? null} />
            <Button title="Save" disabled={!valid} onPress={save} />
        </Sheet>
    );
}
