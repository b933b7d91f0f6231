import { LIMITS } from '../limits';
import type { WeekScore } from './scoring';
import { MINUTES_PER_POINT, pointsFor } from './tiers';

export const OFF_BOARDS_REASONS = ['long_day', 'moderator'] as const;
export type OffBoardsReason = (typeof OFF_BOARDS_REASONS)[number];

/** A moderator's word on whether a student's week is on the boards. */
export type Ruling = 'on' | 'off';

/** A week's counted minutes by date. A session's go to the day it started. */
export function countedByDay(
    sessions: { id: string; localDate: string }[],
    { credits }: WeekScore
): Map<string, number> {
    const byDate = new Map<string, number>();
    for (const { id, localDate } of sessions) {
        const minutes = credits.get(id)?.minutes;
        if (minutes)
            byDate.set(localDate, (byDate.get(localDate) ?? 0) + minutes);
    }
    return byDate;
}

export const isImpossibleDay = (countedMinutes: number) =>
    countedMinutes > LIMITS.longestRankedDayMin;

/** Why a week is left off other people's boards, or null. */
export function offBoardsReason(
    longestDayMin: number,
    ruling: Ruling | null
): OffBoardsReason | null {
    if (ruling) return ruling === 'off' ? 'moderator' : null;
    return isImpossibleDay(longestDayMin) ? 'long_day' : null;
}

/** Where these points stand among the rivals'. A tie shares the better rank. */
export function rankAmong(points: number, rivalPoints: number[]): number {
    return 1 + rivalPoints.filter((other) => other > points).length;
}

export interface Race<Rival> {
    /** Where the student stands against that rival. */
    position: 'behind' | 'level' | 'ahead';
    rival: Rival;
    /** The study that would pass the rival or, when ahead, the lead. */
    minutes: number;
}

/**
 * The nearest rival above, or for a leader the nearest of the rest. Only
 * points are known of a rival, so a lead is true to within a point.
 */
export function raceAgainst<Rival extends { points: number }>(
    countedMinutes: number,
    rivals: Rival[]
): Race<Rival> | null {
    const points = pointsFor(countedMinutes);
    const inOrder = [...rivals].sort((a, b) => b.points - a.points);
    const above = inOrder.filter((rival) => rival.points > points);
    const rival = above.at(-1) ?? inOrder[0];
    if (!rival) return null;
    if (rival.points < points) {
        const minutes = (points - rival.points) * MINUTES_PER_POINT;
        return { position: 'ahead', rival, minutes };
    }
    return {
        position: rival.points > points ? 'behind' : 'level',
        rival,
        minutes: (rival.points + 1) * MINUTES_PER_POINT - countedMinutes,
    };
}

/** Less than this would earn nothing, unless it lengthens a sitting that is under way. */
export const countableTarget = (minutes: number, isTiming: boolean) =>
    isTiming ? minutes : Math.max(minutes, LIMITS.minCountedMin);
