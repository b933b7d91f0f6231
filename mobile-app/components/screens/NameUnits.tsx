import { useState } from 'react';

import { Button } from '@/components/Button';
import { Field, Problem } from '@/components/Field';
import { Group } from '@/components/Group';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { IconTap } from '@/components/Tap';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
    noun: 'unit' | 'subject';
    limit: number;
    names: string[];
    /** Throws with the reason when the name cannot be added. */
    onAdd(name: string): void;
    onRemove(name: string): void;
    onSave(): Promise<void>;
}

export function NameUnits({ noun, names, ...props }: Props) {
    const [typed, setTyped] = useState('');
    function addTyped() {
        props.onAdd(typed);
        setTyped('');
    }
    const add = useSubmit(addTyped);
    const save = useSubmit(() => {
        // A name that she typed but did not add is still meant.
        if (typed.trim() !== '') addTyped();
        return props.onSave();
    });
    return (
        <Page
            footer={
                <>
                    <Problem message={save.error} />
                    <Button
                        title={`Save ${noun}s`}
                        busy={save.busy}
                        onPress={save.submit}
                    />
                </>
            }
        >
            <Field
                autoFocus={names.length === 0}
                label={`Name a ${noun}`}
                placeholder={
                    noun === 'unit' ? 'MATH1001 or Contracts' : 'Piano theory'
                }
                autoCorrect={false}
                blurOnSubmit={false}
                value={typed}
                error={add.error}
                onChangeText={(text) => {
                    setTyped(text);
                    add.setError(null);
                }}
                onSubmitEditing={() => add.submit()}
            />
            <Button
                kind="secondary"
                icon="plus"
                title={`Add ${noun}`}
                onPress={add.submit}
            />
            {names.length > 0 && (
                <Group
                    title={`Your ${noun}s`}
                    aside={`${names.length} of ${props.limit}`}
                >
                    {names.map((name) => (
                        <Row
                            key={name}
                            title={name}
                            tail={
                                <IconTap
                                    icon="close"
                                    label={`Remove ${name}`}
                                    onPress={() => props.onRemove(name)}
                                />
                            }
                        />
                    ))}
                </Group>
            )}
        </Page>
    );
}
