import { type ExamKind, yearOf } from '@study-timer-friends/rules';

interface Dated {
    subjectId: string;
    date: string;
    kind: ExamKind;
}

interface Choices {
    /** The subject that was last picked or timed. */
    subjectId: string | null;
    pickedOn: string | null;
    suggestedId: string | undefined;
}

/**
 * The subjects with those whose finals are done last, and the one that Start
 * times: today's pick, else the suggestion, else the last one used.
 */
export function subjectToStart<Subject extends { id: string }>(
    subjects: Subject[],
    { ahead, done, today }: { ahead: Dated[]; done: Dated[]; today: string },
    { subjectId, pickedOn, suggestedId }: Choices
) {
    const isOver = ({ id }: Subject) =>
        !ahead.some((exam) => exam.subjectId === id) &&
        done.some(
            (exam) =>
                exam.subjectId === id &&
                exam.kind === 'final' &&
                yearOf(exam.date) === yearOf(today)
        );
    const current = subjects.filter((subject) => !isOver(subject));
    const ordered = [...current, ...subjects.filter(isOver)];
    const last = subjects.find(({ id }) => id === subjectId);
    const preferred = [
        pickedOn === today && last,
        subjects.find(({ id }) => id === suggestedId),
        last && (current.length === 0 || !isOver(last)) && last,
    ];
    return { ordered, chosen: preferred.find(Boolean) || ordered[0] };
}
