import { useState } from 'react';

import { TextSheet } from '@/components/kit/TextSheet';
import { SubjectChips } from '@/components/studies/SubjectChips';
import type { SubjectTag } from '@/viewModels';

import { DeleteTask } from './DeleteTask';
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
    const openedWith = task?.subject?.id ?? null;
    const [subjectId, setSubjectId] = useState(openedWith);
    return (
        <TextSheet
            title={task ? 'Edit task' : 'New task'}
            kind="taskTitle"
            label="Task"
            initial={task?.title}
            alsoChanged={subjectId !== openedWith}
            actionTitle="Save"
            onSubmit={(title) => props.onSave(title, subjectId)}
            onClose={onClose}
            extraAction={
                task && (
                    <DeleteTask
                        onDelete={() => {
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
