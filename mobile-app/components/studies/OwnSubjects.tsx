import { useState } from 'react';

import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { IconTap } from '@/components/kit/Tap';
import { TextSheet } from '@/components/kit/TextSheet';

export interface OwnSubjectsData {
    names: string[];
    /** Throws with the reason when the name cannot be used. */
    onRename(was: string, name: string): void;
    onRemove(name: string): void;
}

interface Props extends OwnSubjectsData {
    title: string;
    aside?: string;
}

/** The user's self-named subjects or units. */
export function OwnSubjects({ title, aside, names, ...props }: Props) {
    const [renaming, setRenaming] = useState<string | null>(null);
    if (names.length === 0) return null;
    return (
        <>
            <Group title={title} aside={aside}>
                {names.map((name) => (
                    <Row
                        key={name}
                        title={name}
                        tail={
                            <>
                                <IconTap
                                    icon="pencil-outline"
                                    label={`Rename ${name}`}
                                    onPress={() => setRenaming(name)}
                                />
                                <IconTap
                                    icon="close"
                                    label={`Remove ${name}`}
                                    onPress={() => props.onRemove(name)}
                                />
                            </>
                        }
                    />
                ))}
            </Group>
            {renaming !== null && (
                <TextSheet
                    title={`Rename ${renaming}`}
                    description="It keeps its hours and its colour."
                    kind="subjectName"
                    label="New name"
                    initial={renaming}
                    actionTitle="Rename"
                    onSubmit={(name) => props.onRename(renaming, name)}
                    onClose={() => setRenaming(null)}
                />
            )}
        </>
    );
}
