import { daysBetween, formatDate, yearOf } from '@study-timer-friends/rules';

const EXAM_DAYS_AHEAD = 7;

export function planDayTitle(date: string, today: string): string {
    if (daysBetween(today, date) === 1) return 'Tomorrow';
    const thisYear = yearOf(date) === yearOf(today);
    return formatDate(date, thisYear ? 'dddd D MMM' : 'ddd D MMM YYYY');
}

/** Today, then each later day with a task, or with an exam in the next seven days. */
export function planDays<
    Task extends { date: string },
    Exam extends { date: string },
>(tasks: Task[], exams: Exam[], today: string) {
    const soon = exams.filter(
        ({ date }) => daysBetween(today, date) <= EXAM_DAYS_AHEAD
    );
    const dayOn = (on: string) => ({
        title: planDayTitle(on, today),
        tasks: tasks.filter(({ date }) => date === on),
        exams: soon.filter(({ date }) => date === on),
    });
    const dates = new Set([...tasks, ...soon].map(({ date }) => date));
    return {
        today: dayOn(today),
        laterDays: [...dates]
            .filter((date) => date > today)
            .sort()
            .map(dayOn),
    };
}
