/** The league's figures in words. */
import {
    formatDate,
    formatMinutes,
    MINUTES_PER_POINT,
    mondayOfWeekKey,
    raceAgainst,
    rankAmong,
    weekAround,
} from '@study-timer-friends/rules';

import type { WeekResult, WeekStanding } from '@/viewModels';
import { counted, ordinal, placeText, unbroken } from '@/wording';

export function raceWords(
    minutes: number,
    rivals: { nickname: string; points: number }[]
) {
    const race = raceAgainst(minutes, rivals);
    if (!race) return null;
    const time = formatMinutes(race.minutes);
    const { nickname } = race.rival;
    const text = {
        behind: `${time} to pass ${nickname}`,
        level: `Level with ${nickname}: ${time} to lead`,
        ahead: `About ${time} ahead of ${nickname}`,
    }[race.position];
    return { text, leading: race.position !== 'behind' };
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
    const oneMonth = from.slice(0, 7) === to.slice(0, 7);
    const thisYear = to.slice(0, 4) >= today.slice(0, 4);
    const first = formatDate(from, oneMonth ? 'D' : 'D MMM');
    return `${first} to ${formatDate(to, thisYear ? 'D MMM' : 'D MMM YYYY')}`;
}

export const resultPlace = ({ offBoards, rank, size }: WeekResult) =>
    offBoards ? 'Off the boards' : placeText(rank, size);

export const resultSummary = (result: WeekResult) =>
    [
        result.tier,
        resultPlace(result),
        unbroken(formatMinutes(result.minutes)),
    ].join(' · ');

export function resultHeadline({ tier, rank, size, offBoards }: WeekResult) {
    const won = rank === 1 && size > 1 && !offBoards;
    return won ? `You won in ${tier}` : `You finished in ${tier}`;
}

export function sumWords({ minutes }: WeekStanding): string {
    const spare = minutes % MINUTES_PER_POINT;
    const rest = spare > 0 ? `, with ${formatMinutes(spare)} over` : '';
    return `${formatMinutes(minutes)} counted, at a point for every ${MINUTES_PER_POINT} minutes${rest}.`;
}
