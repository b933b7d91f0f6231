import { addDays, daysBetween, weekAround } from '@study-timer-friends/rules';

import type { Studied } from '@/api/resources/progress/studiedDays';

const WEEKS = 12;
const DAYS = 28;

export const firstHabitDay = (today: string) =>
    addDays(weekAround(today).from, -7 * (WEEKS - 1));

/** The last twelve weeks' minutes, and how many of the last 28 days had any. */
export function habitOf(studied: Omit<Studied, 'subjectId'>[], today: string) {
    const first = firstHabitDay(today);
    const weeks = Array.from({ length: WEEKS }, (_, index) => ({
        monday: addDays(first, 7 * index),
        minutes: 0,
    }));
    const countedFrom = addDays(today, 1 - DAYS);
    const dates = new Set<string>();
    for (const { localDate, minutes } of studied) {
        if (localDate < first || localDate > today || minutes === 0) continue;
        weeks[Math.floor(daysBetween(first, localDate) / 7)]!.minutes +=
            minutes;
        if (localDate >= countedFrom) dates.add(localDate);
    }
    return { weeks, daysStudied: dates.size, outOfDays: DAYS };
}
