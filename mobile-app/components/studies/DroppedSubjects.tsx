import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { SubjectDot } from '@/components/kit/Dots';
import { Problem } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import type { SubjectTag } from '@/viewModels';

export interface RecordMove {
    from: SubjectTag;
    heirs: SubjectTag[];
    /** Rejects with the reason. */
    onMove(to: SubjectTag): Promise<void>;
}

export interface DroppedSubjectsData {
    moves: RecordMove[];
    /** One that has just been dropped, which the user is asked about. */
    askedId: string | null;
    onAnswered(): void;
}

function MoveSheet({
    from,
    heirs,
    onMove,
    onClose,
}: RecordMove & { onClose(): void }) {
    const [chosen, setChosen] = useState<SubjectTag | null>(null);
    const { submit, busy, error } = useSubmit(async () => {
        await onMove(chosen!);
        onClose();
    }, chosen);
    return (
        <Sheet
            title={`Move the records of ${from.name}?`}
            description="Its hours, dates, marks and tasks join those of the subject that you choose, for good. If you don’t, they are kept, and you can move them later."
            closeTitle="Don’t move them"
            onClose={onClose}
        >
            <Group>
                {heirs.map((heir) => (
                    <Row
                        key={heir.id}
                        lead={<SubjectDot colour={heir.colour} />}
                        title={heir.name}
                        choice={{
                            role: 'radio',
                            checked: heir.id === chosen?.id,
                        }}
                        onPress={() => setChosen(heir)}
                    />
                ))}
            </Group>
            <Problem message={error} />
            <Button
                title="Move records"
                disabled={!chosen}
                busy={busy}
                onPress={submit}
            />
        </Sheet>
    );
}

/** Subjects that the user no longer takes, whose records can move to one that they do. */
export function DroppedSubjects({
    moves,
    askedId,
    onAnswered,
}: DroppedSubjectsData) {
    const [tappedId, setTappedId] = useState<string | null>(null);
    const open = moves.find(({ from }) => from.id === (askedId ?? tappedId));
    if (moves.length === 0) return null;
    return (
        <>
            <Group
                title="Dropped"
                footnote="Their records are kept, and can move to a subject that you take."
            >
                {moves.map(({ from }) => (
                    <Row
                        key={from.id}
                        icon="swap-horizontal"
                        title={from.name}
                        label={`Move the records of ${from.name}`}
                        onPress={() => setTappedId(from.id)}
                    />
                ))}
            </Group>
            {open && (
                <MoveSheet
                    key={open.from.id}
                    {...open}
                    onClose={askedId ? onAnswered : () => setTappedId(null)}
                />
            )}
        </>
    );
}
