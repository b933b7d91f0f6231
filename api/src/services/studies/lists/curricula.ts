import type { AustralianState } from '@study-timer-friends/rules';

import type { CatalogueCourse } from './shippedLists';

const FIRST_SENIOR_YEAR = 11;
const NATIONAL = ['AC', 'ELECTIVE'];
const SENIOR_CERTIFICATE: Record<AustralianState, string> = {
    NSW: 'HSC',
    VIC: 'VCE',
    QLD: 'QCE',
    WA: 'WACE',
    SA: 'SACE',
    NT: 'SACE',
    TAS: 'TCE',
    ACT: 'BSSS',
};

export interface CourseChoice {
    state: AustralianState;
    yearGroup: number;
    /** Add the IB Diploma's courses. */
    ib?: boolean;
    /** Add the Year 11 courses that a Year 10 student may start early. */
    senior?: boolean;
}

export function isOffered(
    { curriculum, minYear, maxYear }: CatalogueCourse,
    { state, yearGroup, ib = false, senior = false }: CourseChoice
): boolean {
    const taughtIn = (year: number) => minYear <= year && year <= maxYear;
    const now = taughtIn(yearGroup);
    const early =
        yearGroup === FIRST_SENIOR_YEAR - 1 && taughtIn(FIRST_SENIOR_YEAR);
    if (curriculum === 'IB') return ib && (now || early);
    if (curriculum === SENIOR_CERTIFICATE[state]) {
        return now || (senior && early);
    }
    return NATIONAL.includes(curriculum) && now;
}
