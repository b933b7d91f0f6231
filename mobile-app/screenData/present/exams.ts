import { daysBetween, formatDate } from '@study-timer-friends/rules';

import type { UserSubject } from '@/api/types';

/** Soonest first. A past exam drops away. */
export function upcomingExams(subjects: UserSubject[], today: string) {
    return subjects
        .flatMap(({ examDate: date, ...subject }) =>
            date !== null && date >= today
                ? {
                      ...subject,
                      date,
                      days: daysBetween(today, date),
                      dateText: formatDate(date, 'ddd D MMM'),
                  }
                : []
        )
        .sort((a, b) => a.days - b.days);
}
