import { type AustralianState, sitsFinalExams } from '../studies/studies';

export const EXAM_KINDS = ['assessment', 'trial', 'final'] as const;

export type ExamKind = (typeof EXAM_KINDS)[number];

const ASSESSMENT_NAMES: Record<AustralianState, string> = {
    NSW: 'Assessment task',
    VIC: 'SAC',
    QLD: 'Internal assessment',
    WA: 'Assessment task',
    SA: 'Assessment task',
    TAS: 'Internal assessment',
    ACT: 'Assessment item',
    NT: 'Assessment task',
};

export interface Schooling {
    schoolState: AustralianState | null;
    yearGroup: number | null;
}

/** What the user's school calls that kind of date. */
export function kindName(
    kind: ExamKind,
    { schoolState, yearGroup }: Schooling
) {
    if (kind !== 'assessment') return kind === 'trial' ? 'Trial' : 'Final';
    return schoolState && sitsFinalExams(yearGroup)
        ? ASSESSMENT_NAMES[schoolState]
        : 'Assessment';
}

// The database's migration to kinds uses the same three patterns.
const TRIAL_WORDS = /\btrial|mock|prelim|practice|half.?yearly|mid.?year/i;
const ASSESSMENT_WORDS = /\b(sac|test|quiz|task|internal|assignment)/i;
const FINAL_WORDS =
    /exam|paper|final|external|calculator|\b(hsc|vce|qce|wace|sace|tce)\b/i;

/** For a paper that was stored before papers had kinds. */
export function kindFromName(name: string): ExamKind {
    if (TRIAL_WORDS.test(name)) return 'trial';
    return FINAL_WORDS.test(name) && !ASSESSMENT_WORDS.test(name)
        ? 'final'
        : 'assessment';
}

/** A subject's only paper needs no name beside the subject's. */
export const isPlainPaper = (name: string) =>
    ['Exam', 'Written exam'].includes(name);

interface NamedExam {
    name: string;
    kind: ExamKind;
}

/** Its name among its subject's papers, where a trial shares the final's. */
export function examName({ name, kind }: NamedExam): string {
    if (kind !== 'trial' || TRIAL_WORDS.test(name)) return name;
    return isPlainPaper(name) ? 'Trial' : `${name} trial`;
}

/** Its name among all of the user's. */
export function examTitle(subjectName: string, exam: NamedExam): string {
    const name = examName(exam);
    return isPlainPaper(name) ? subjectName : `${subjectName} ${name}`;
}
