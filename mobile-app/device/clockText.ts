// Every time of day that the user reads, by the device's 12- or 24-hour setting.
import { localTime } from '@study-timer-friends/rules';

import { uses24Hours } from './hourCycle';

function twelveHour(time: string) {
    const [hour = 0] = time.split(':').map(Number);
    return {
        digits: `${hour % 12 || 12}:${time.slice(-2)}`,
        half: hour < 12 ? 'am' : 'pm',
    };
}

/** An `HH:mm` as `21:15` or `9:15 pm`, and on the hour `9 pm`. */
export function wallTimeText(time: string): string {
    if (uses24Hours()) return time;
    const { digits, half } = twelveHour(time);
    return `${digits.replace(':00', '')} ${half}`;
}

export const timeText = (at: number, zone: string) =>
    wallTimeText(localTime(at, zone));

/** `16:00–16:30` or `4:00–4:30 pm`. */
export function timesText(from: number, to: number, zone: string): string {
    const [first, last] = [localTime(from, zone), localTime(to, zone)];
    if (uses24Hours()) return `${first}–${last}`;
    const [start, end] = [twelveHour(first), twelveHour(last)];
    const half = start.half === end.half ? '' : ` ${start.half}`;
    return `${start.digits}${half}–${end.digits} ${end.half}`;
}
