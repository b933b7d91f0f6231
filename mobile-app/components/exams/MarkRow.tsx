import type { Mark } from '@study-timer-friends/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Field, Problem } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { useSubmit } from '@/hooks/useSubmit';

export interface MarkData {
    mark: Mark | null;
    /** Throws with the reason when it is no mark. */
    onSave(score: string, outOf: string): void;
    onClear(): void;
}

function MarkSheet({
    mark,
    onSave,
    onClear,
    onClose,
}: MarkData & { onClose(): void }) {
    const [initial] = useState({
        score: String(mark?.score ?? ''),
        outOf: String(mark?.outOf ?? 100),
    });
    const [typed, setTyped] = useState(initial);
    const { submit, error, setError } = useSubmit(() => {
        onSave(typed.score, typed.outOf);
        onClose();
    });
    const field = (label: string, key: keyof typeof typed) => (
        <View style={layout.fill}>
            <Field
                label={label}
                autoFocus={key === 'score'}
                inputMode="decimal"
                value={typed[key]}
                onChangeText={(text) => {
                    setTyped({ ...typed, [key]: text });
                    setError(null);
                }}
                onSubmitEditing={() => submit()}
            />
        </View>
    );
    return (
        <Sheet
            title="Practice mark"
            description="Only you see it."
            holdsTyping={typed !== initial}
            onClose={onClose}
        >
            <View style={layout.line}>
                {field('Mark', 'score')}
                {field('Out of', 'outOf')}
            </View>
            <Problem message={error} />
            <Button title="Save" onPress={submit} />
            {mark && (
                <Button
                    kind="destructive"
                    title="Remove mark"
                    onPress={() => {
                        onClear();
                        onClose();
                    }}
                />
            )}
        </Sheet>
    );
}

export function MarkRow(props: MarkData) {
    const [editing, setEditing] = useState(false);
    const { mark } = props;
    return (
        <>
            <Row
                icon="file-check-outline"
                wideLead
                title={
                    mark
                        ? `${mark.score} out of ${mark.outOf}`
                        : 'Add your mark'
                }
                detail={mark ? 'Practice mark' : 'Now, or once it’s marked'}
                onPress={() => setEditing(true)}
            />
            {editing && (
                <MarkSheet {...props} onClose={() => setEditing(false)} />
            )}
        </>
    );
}
