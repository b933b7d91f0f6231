import {
    addDays,
    HOUR_MS,
    instantAt,
    MINUTE_MS,
    weekKeyAt,
} from '@study-timer-friends/rules';

export const SYDNEY = 'Australia/Sydney';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** `2027-01-05 16:00` on a Sydney wall. */
export function at(moment: string): number {
    const [date = '', time = ''] = moment.split(' ');
    return instantAt(date, time, SYDNEY);
}

/** Names days and moments within the week that a test plays in. */
export function testWeek(firstMonday: string) {
    let monday = firstMonday;
    /** `Tue` in this week, `Mon+1` in the next. */
    const date = (day: string) =>
        addDays(
            monday,
            DAYS.indexOf(day.slice(0, 3)) + 7 * Number(day.slice(3))
        );
    return {
        date,
        /** `Tue 16:00` in this week, `Mon+1 09:00` in the next. */
        at: (moment: string) => at(moment.replace(/^\S+/, date)),
        /** Moves on to a week whose boards, and last week's, are empty. */
        moveToUnused() {
            monday = date('Mon+3');
        },
    };
}

/** How far back from now a session is sure to lie in the current week. */
export const COUNTABLE_MIN = 12 * 60;

/**
 * A server in its own process reads the real clock. These zones are 26 hours
 * apart, so whenever a run starts, Monday 00:00 is far off in at least one.
 */
export function midweekZone(now = Date.now()): string {
    return ['Pacific/Kiritimati', 'Etc/GMT+12'].find(
        (zone) =>
            weekKeyAt(now - COUNTABLE_MIN * MINUTE_MS - HOUR_MS, zone) ===
            weekKeyAt(now + HOUR_MS, zone)
    )!;
}
