export const SEGMENTS = ['highschool', 'university', 'friends'] as const;
export type Segment = (typeof SEGMENTS)[number];

export const STATES = [
    'NSW',
    'VIC',
    'QLD',
    'WA',
    'SA',
    'TAS',
    'ACT',
    'NT',
] as const;
export type AustralianState = (typeof STATES)[number];

export const YEAR_GROUPS = [7, 8, 9, 10, 11, 12] as const;

export const GENERAL_STUDY = 'General study';

/** A subject's colour is a number, and the palette repeats after this many. */
export const SUBJECT_COLOURS = 12;

export function sitsFinalExams(yearGroup: number | null): boolean {
    return yearGroup !== null && yearGroup >= 11;
}
