import { useState } from 'react';

import { Button } from '@/components/Button';
import { SubjectChips } from '@/components/SubjectChips';
import { TextSheet } from '@/components/TextSheet';
import type { SubjectTag } from '@/viewModels';

import type { TaskLine } from './TaskRow';

interface Props {
    /** Null for a new task. */
    task: TaskLine | null;
    subjects: SubjectTag[];
    onSave(title: string, subjectId: string | null): void;
    onDelete(task: TaskLine): void;
    onClose(): void;
}

export function TaskSheet({ task, onClose, ...props }: Props) {
    const [subjectId, setSubjectId] = useState(task?.subject?.id ?? null);
    return (
        <TextSheet
            title={task ? 'Edit task' : 'New task'}
            kind="taskTitle"
            label="Task"
            initial={task?.title}
            actionTitle="Save"
            onSubmit={(title) => props.onSave(title, subjectId)}
            onClose={onClose}
            extraAction={
                task && (
                    <Button
                        kind="destructive"
                        title="Delete task"
                        onPress={() => {
                            props.onDelete(task);
                            onClose();
                        }}
                    />
                )
            }
        >
            <SubjectChips
                subjects={props.subjects}
                chosenId={subjectId}
                onChoose={({ id }) =>
                    setSubjectId(id === subjectId ? null : id)
                }
            />
        </TextSheet>
    );
}
