import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import weekOfYear from 'dayjs/plugin/weekOfYear.js';
import weekYear from 'dayjs/plugin/weekYear.js';

import { DAY_MS } from './duration';
import { type Interval, toIso } from './sessions/span';

dayjs.extend(utc);
dayjs.extend(weekOfYear);
dayjs.extend(weekYear);

// Monday first, and week 1 holds 4 January: ISO weeks.
const ISO_LOCALE = 'iso-weeks';
dayjs.locale(
    { ...dayjs.Ls.en, name: ISO_LOCALE, weekStart: 1, yearStart: 4 } as ILocale,
    undefined,
    true
);

const DATE_FORMAT = 'YYYY-MM-DD';
const QUARTER_HOUR_MS = DAY_MS / 96;
const CACHE_LIMIT = 2000;

/** Date sums are slow, and the same few are asked for all day. */
function remembered<T>(cache: Map<string, T>, key: string, make: () => T): T {
    const known = cache.get(key);
    if (known !== undefined) return known;
    const made = make();
    if (cache.size >= CACHE_LIMIT) cache.clear();
    cache.set(key, made);
    return made;
}

const formatters = new Map<string, Intl.DateTimeFormat>();
const dates = new Map<string, string>();
const mondays = new Map<string, string>();
const instants = new Map<string, number>();
const weekKeys = new Map<string, string>();
const weeks = new Map<string, DateRange>();

function wallClock(at: number, zone: string) {
    const formatter = remembered(
        formatters,
        zone,
        () =>
            new Intl.DateTimeFormat('en-US', {
                timeZone: zone,
                // Some Hermes builds get the 24-hour cycles wrong.
                hour12: true,
                year: 'numeric',
                month: '2-digit',
                day: '2-digit',
                hour: '2-digit',
                minute: '2-digit',
            })
    );
    // On iPhones, Hermes's `formatToParts` mislabels some of its numbers.
    const text = formatter.format(at);
    const [month, day, year, hour12, minute] = text.match(/\d+/g) ?? [];
    const hour = (Number(hour12) % 12) + (text.includes('PM') ? 12 : 0);
    return {
        date: `${year?.padStart(4, '0')}-${month}-${day}`,
        time: `${String(hour).padStart(2, '0')}:${minute}`,
    };
}

export function isTimeZone(zone: string): boolean {
    try {
        wallClock(0, zone);
        return true;
    } catch {
        return false;
    }
}

/** The `YYYY-MM-DD` on the wall at that instant. */
export function localDate(at: number, zone: string): string {
    // Every zone's days begin on a quarter of an hour.
    const quarter = Math.floor(at / QUARTER_HOUR_MS);
    return remembered(
        dates,
        `${quarter} ${zone}`,
        () => wallClock(at, zone).date
    );
}

/** The `HH:mm` on the wall at that instant. */
export function localTime(at: number, zone: string): string {
    return wallClock(at, zone).time;
}

const asUtc = (date: string, time: string) =>
    dayjs.utc(`${date} ${time}`).valueOf();

/** How far the wall is ahead of UTC, at an instant on a whole minute. */
function offsetAt(at: number, zone: string): number {
    const { date, time } = wallClock(at, zone);
    return asUtc(date, time) - at;
}

/**
 * The instant at which the wall shows that date and `HH:mm`. A time that
 * happens twice is the first, and one that the clocks skip moves on with them.
 */
export function instantAt(date: string, time: string, zone: string): number {
    return remembered(instants, `${date} ${time} ${zone}`, () => {
        const wall = asUtc(date, time);
        const before = offsetAt(wall - DAY_MS, zone);
        const after = offsetAt(wall + DAY_MS, zone);
        const offset = [before, after].find(
            (guess) => offsetAt(wall - guess, zone) === guess
        );
        return wall - (offset ?? before);
    });
}

export function addDays(date: string, days: number): string {
    return toIso(Date.parse(date) + days * DAY_MS).slice(0, DATE_FORMAT.length);
}

export const yearOf = (date: string) => Number(date.slice(0, 4));

/** Such as 2027-03. */
export const monthOf = (date: string) => date.slice(0, 7);

export function daysBetween(from: string, to: string): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Formats a calendar date with a dayjs pattern, such as `ddd D MMM`. */
export function formatDate(date: string, pattern: string): string {
    return dayjs.utc(date).format(pattern);
}

export interface DateRange {
    readonly from: string;
    /** The last date that the range includes. */
    readonly to: string;
}

function rangeAround(date: string, unit: 'week' | 'month'): DateRange {
    const day = dayjs.utc(date).locale(ISO_LOCALE);
    return {
        from: day.startOf(unit).format(DATE_FORMAT),
        to: day.endOf(unit).format(DATE_FORMAT),
    };
}

export const weekAround = (date: string) =>
    remembered(weeks, date, () => rangeAround(date, 'week'));
export const monthAround = (date: string) => rangeAround(date, 'month');

/** Monday to Sunday of the week that holds the date. */
export function datesOfWeek(date: string): string[] {
    const monday = weekAround(date).from;
    return Array.from({ length: 7 }, (_, days) => addDays(monday, days));
}

/** An ISO week, such as `2026-W53`. Keys sort in time order. */
export function weekKeyOf(date: string): string {
    return remembered(weekKeys, date, () => {
        const day = dayjs.utc(date).locale(ISO_LOCALE);
        return `${day.weekYear()}-W${String(day.week()).padStart(2, '0')}`;
    });
}

export function weekKeyAt(at: number, zone: string): string {
    return weekKeyOf(localDate(at, zone));
}

export function mondayOfWeekKey(weekKey: string): string {
    return remembered(mondays, weekKey, () => {
        const [year, week] = weekKey.split('-W');
        return addDays(
            weekAround(`${year}-01-04`).from,
            (Number(week) - 1) * 7
        );
    });
}

/** Instants between which the week lies, whatever the zone. */
export function weekInAnyZone(weekKey: string): Interval {
    const monday = Date.parse(mondayOfWeekKey(weekKey));
    return { from: monday - DAY_MS, to: monday + 8 * DAY_MS };
}

export function shiftWeekKey(weekKey: string, weeks: number): string {
    return weekKeyOf(addDays(mondayOfWeekKey(weekKey), weeks * 7));
}

export function nextMonday(date: string): string {
    return addDays(weekAround(date).from, 7);
}

/** The instant at which the week that holds the date turns. */
export function weekEndsAt(date: string, zone: string): number {
    return instantAt(nextMonday(date), '00:00', zone);
}

/** Monday 12:00, until when a session can still reach the week that has ended. */
export function weekSettlesAt(date: string, zone: string): number {
    return instantAt(nextMonday(date), '12:00', zone);
}

/** Travel may never reopen or skip a week. */
export function canChangeZone(from: string, to: string, now: number): boolean {
    return weekKeyAt(now, from) === weekKeyAt(now, to);
}
