import {
    byExamTime,
    examEveAt,
    type ExamSitting,
    formatDate,
    localDate,
} from '@study-timer-friends/rules';

import { wallTimeText } from '@/device/clockText';

// One for each evening, so that a week of exams needs no visit to the app.
export const EVE_KINDS = [1, 2, 3, 4, 5, 6, 7].map(
    (place) => `exam-eve-${place}` as const
);

export const isExamEve = (kind: string) =>
    EVE_KINDS.some((one) => one === kind);

export type TitledExam = ExamSitting & { title: string };

const lineOf = ({ title, startTime }: TitledExam) =>
    startTime ? `${title} at ${wallTimeText(startTime)}` : title;

/** The evenings before the next exam days, each naming all of that day's. */
export function examDrafts(exams: TitledExam[], zone: string, now: number) {
    // By date alone, since this runs at each of the timer's taps.
    const today = localDate(now, zone);
    const ahead = exams
        .filter(({ date, sat }) => date > today && !sat)
        .sort(byExamTime);
    const days = [...new Set(ahead.map(({ date }) => date))].map((date) =>
        ahead.filter((exam) => exam.date === date)
    );
    return days.slice(0, EVE_KINDS.length).map((papers, index) => ({
        kind: EVE_KINDS[index]!,
        at: examEveAt(papers[0]!, zone),
        // The day is named, for a reminder that is read in the morning.
        title: `On ${formatDate(papers[0]!.date, 'dddd')}`,
        body: papers.map(lineOf).join(', '),
    }));
}
