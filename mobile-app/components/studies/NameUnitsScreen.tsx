import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Field, Problem } from '@/components/kit/Field';
import { Page } from '@/components/kit/Page';
import { useSubmit } from '@/hooks/useSubmit';

import { DroppedSubjects, type DroppedSubjectsData } from './DroppedSubjects';
import { OwnSubjects, type OwnSubjectsData } from './OwnSubjects';

interface Props extends OwnSubjectsData {
    noun: 'unit' | 'subject';
    limit: number;
    dropped: DroppedSubjectsData;
    /** Throws with the reason when the name cannot be added. */
    onAdd(name: string): void;
    onSave(): Promise<void>;
}

export function NameUnitsScreen({ noun, names, ...props }: Props) {
    const [typed, setTyped] = useState('');
    function addTyped() {
        props.onAdd(typed);
        setTyped('');
    }
    const add = useSubmit(addTyped, [typed, names]);
    const save = useSubmit(() => {
        // A name that the user typed but did not add is still meant.
        if (typed.trim() !== '') addTyped();
        return props.onSave();
    }, [typed, names]);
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
                onChangeText={setTyped}
                onSubmitEditing={() => add.submit()}
            />
            <Button
                kind="secondary"
                icon="plus"
                title={`Add ${noun}`}
                onPress={add.submit}
            />
            <OwnSubjects
                title={`Your ${noun}s`}
                aside={`${names.length} of ${props.limit}`}
                names={names}
                onRename={props.onRename}
                onRemove={props.onRemove}
            />
            <DroppedSubjects {...props.dropped} />
        </Page>
    );
}
