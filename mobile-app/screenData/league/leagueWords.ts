/** The league's figures in words. */
import {
    climbFrom,
    countableTarget,
    formatDate,
    formatMinutes,
    localDate,
    MINUTES_PER_POINT,
    mondayOfWeekKey,
    monthOf,
    pointsFor,
    raceAgainst,
    rankAmong,
    weekAround,
    yearOf,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { WeekResult, WeekStanding } from '@/viewModels';
import { counted, LONGEST_DAY, ordinal, placeText, unbroken } from '@/wording';

// Beyond this a rival is out of one sitting's reach.
const WITHIN_REACH_MIN = 60;

interface Racer {
    minutes: number;
    isTiming: boolean;
    lastWeekMinutes?: number;
}

export function climbWords({ minutes, isTiming }: Racer): string {
    const climb = climbFrom(minutes);
    if (!climb) return 'The top tier';
    return `${formatMinutes(countableTarget(climb.minutesLeft, isTiming))} to ${climb.next}`;
}

/** The next rival, or a nearer aim. Null where that is the next tier, which has its own line. */
export function raceWords(
    { minutes, isTiming, lastWeekMinutes = 0 }: Racer,
    rivals: { nickname: string; points: number }[]
) {
    const race = raceAgainst(minutes, rivals);
    if (!race) return null;
    const target = (left: number) =>
        formatMinutes(countableTarget(left, isTiming));
    if (race.position === 'behind' && race.minutes > WITHIN_REACH_MIN) {
        const toTier = climbFrom(minutes)?.minutesLeft ?? Infinity;
        const toLastWeek =
            lastWeekMinutes > 0 && lastWeekMinutes >= minutes
                ? lastWeekMinutes + 1 - minutes
                : Infinity;
        if (toLastWeek < Math.min(toTier, race.minutes)) {
            return {
                text: `${target(toLastWeek)} to beat your last week`,
                leading: false,
            };
        }
        if (toTier < race.minutes) return null;
    }
    const { nickname } = race.rival;
    const text = {
        behind: `${target(race.minutes)} to pass ${nickname}`,
        level: `Level with ${nickname}: ${target(race.minutes)} to lead`,
        ahead: `About ${formatMinutes(race.minutes)} ahead of ${nickname}`,
    }[race.position];
    return {
        text,
        leading: race.position !== 'behind' && pointsFor(minutes) > 0,
    };
}

/** `before` is null for the session that seated the user. Null if nothing changed. */
export function rankChangeWords(
    before: number | null,
    after: number,
    rivalPoints: number[]
): string | null {
    const rank = rankAmong(after, rivalPoints);
    if (before === null) {
        return rivalPoints.length === 0
            ? null
            : `Into your division at ${placeText(rank, rivalPoints.length + 1)}`;
    }
    const places = rankAmong(before, rivalPoints) - rank;
    return places > 0
        ? `Up ${counted(places, 'place')} to ${ordinal(rank)}`
        : null;
}

/** `4 to 10 Jan`, with the year once it is not this one. */
export function weekDates(weekKey: string, today: string): string {
    const { from, to } = weekAround(mondayOfWeekKey(weekKey));
    const oneMonth = monthOf(from) === monthOf(to);
    const thisYear = yearOf(to) >= yearOf(today);
    const first = formatDate(from, oneMonth ? 'D' : 'D MMM');
    return `${first} to ${formatDate(to, thisYear ? 'D MMM' : 'D MMM YYYY')}`;
}

export function resultPlace({
    offBoards,
    points,
    rank,
    size,
    final,
}: WeekResult) {
    if (offBoards) return 'Off the boards';
    if (points === 0) return 'No place';
    return final ? placeText(rank, size) : `${placeText(rank, size)} so far`;
}

/** `Final on Monday at 2 pm`, or null once it is. */
export function closingWords({ final, closesAt }: WeekResult, zone: string) {
    if (final) return null;
    const at = Date.parse(closesAt);
    return `Final on ${formatDate(localDate(at, zone), 'dddd')} at ${timeText(at, zone)}`;
}

const OFF_BOARDS = {
    long_day: `One day had over ${LONGEST_DAY}, so the week was left off the boards.`,
    moderator: 'A moderator left the week off the boards.',
};

/** Why the user has no place, or why nobody else sees it. */
export function placeCaveat({ offBoards, hidden, final }: WeekResult) {
    if (offBoards === 'long_day' && !final) {
        return `One day has over ${LONGEST_DAY}. Correct its sessions before the week is final to go back on the boards.`;
    }
    if (offBoards)
        return `${OFF_BOARDS[offBoards]} Your points and tier are safe.`;
    return hidden
        ? 'You were hidden from boards, so only you see this place.'
        : null;
}

export const resultSummary = (result: WeekResult) =>
    [
        result.tier,
        resultPlace(result),
        unbroken(formatMinutes(result.minutes)),
    ].join(' · ');

export function resultHeadline(result: WeekResult) {
    const { tier, points, rank, size, offBoards } = result;
    if (!result.final) return `${tier} so far`;
    const won = rank === 1 && size > 1 && points > 0 && !offBoards;
    return won ? `You won in ${tier}` : `You finished in ${tier}`;
}

export function sumWords({ minutes }: WeekStanding): string {
    const spare = minutes % MINUTES_PER_POINT;
    const rest = spare > 0 ? `, with ${formatMinutes(spare)} over` : '';
    return `${formatMinutes(minutes)} counted, at a point for every ${MINUTES_PER_POINT} minutes${rest}.`;
}
