import { useState } from 'react';

import { Group } from '@/components/kit/Group';
import { TextSheet } from '@/components/kit/TextSheet';
import { WhenRow } from '@/components/kit/WhenRow';
import { SubjectChips } from '@/components/studies/SubjectChips';
import type { SubjectTag } from '@/viewModels';

import { DeleteTask } from './DeleteTask';
import type { TaskLine } from './TaskRow';

export interface TaskAnswers {
    title: string;
    subjectId: string | null;
    date: string;
}

interface Props {
    /** Null for a new task. */
    task: TaskLine | null;
    subjects: SubjectTag[];
    today: string;
    onSave(answers: TaskAnswers): void;
    onDelete(task: TaskLine): void;
    onClose(): void;
}

export function TaskSheet({ task, today, onClose, ...props }: Props) {
    const openedWith = task?.subject?.id ?? null;
    const [subjectId, setSubjectId] = useState(openedWith);
    // Null follows today, which may change while the sheet is open.
    const [chosenDate, setChosenDate] = useState(task?.date ?? null);
    const [dateValid, setDateValid] = useState(true);
    const date = chosenDate ?? today;

    function save(title: string) {
        if (!dateValid) throw new Error('Choose today or a later day.');
        props.onSave({ title, subjectId, date });
    }

    return (
        <TextSheet
            title={task ? 'Edit task' : 'New task'}
            kind="taskTitle"
            label="Task"
            initial={task?.title}
            otherAnswers={`${date} ${dateValid}`}
            alsoChanged={
                subjectId !== openedWith || date !== task?.date || !dateValid
            }
            actionTitle="Save"
            onSubmit={save}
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
            <Group>
                <WhenRow
                    title="Day"
                    mode="date"
                    min={today}
                    value={date}
                    onChange={setChosenDate}
                    onValidChange={setDateValid}
                />
            </Group>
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
