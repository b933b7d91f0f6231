import { coursesCalled, coursesLike } from '@study-timer-friends/rules';

import type { CatalogueSubject } from '@/api/types';
import type {
    Course,
    OwnSubject,
    StudiesDraft,
} from '@/stores/studies/studiesDraft';
import { curriculumName } from '@/wording';

import { ownOf } from './answers';
import { removeOwn } from './ownSubjects';

const MATCHES_OFFERED = 6;

export interface MoveOffer {
    from: Course | OwnSubject;
    own: boolean;
    /** Its name, labelled so that it differs from its match's. */
    title: string;
    reason: string;
    matches: CatalogueSubject[];
}

export const courseOf = ({ id, name, curriculum }: Course): Course => ({
    id,
    name,
    curriculum,
});

/**
 * The user's subjects that miss their classmates' board, each with what it could
 * become. `allowed` also holds the courses that are offered only on request.
 */
export function moveOffersOf(
    draft: StudiesDraft,
    offered: CatalogueSubject[],
    allowed: { id: string }[]
): MoveOffer[] {
    const outgrown = draft.courses
        .filter(({ id }) => !allowed.some((course) => course.id === id))
        .map((from) => ({
            from,
            own: false,
            title: [
                from.name,
                from.curriculum && `(${curriculumName(from.curriculum)})`,
            ]
                .filter(Boolean)
                .join(' '),
            reason: `Not a Year ${draft.yearGroup} course in ${draft.school?.state}`,
            matches: coursesLike(from.name, offered).slice(0, MATCHES_OFFERED),
        }));
    const listed = ownOf(draft).map((from) => ({
        from,
        own: true,
        title: `${from.name} (my own)`,
        reason: 'Your classmates use the listed course',
        matches: coursesCalled(from.name, offered),
    }));
    return [...outgrown, ...listed].filter(({ matches }) => matches.length > 0);
}

/** Swaps a subject for a course, which also takes whatever had moved to it. */
export function moveCourse(
    draft: StudiesDraft,
    { from, own, title }: MoveOffer,
    to: Course
): StudiesDraft {
    const swapped = [...draft.courses, to].map((one) =>
        one.id === from.id ? to : one
    );
    const courses = new Map(swapped.map((one) => [one.id, courseOf(one)]));
    const moves = [
        ...draft.moves.map((move) =>
            move.toId === from.id ? { ...move, toId: to.id } : move
        ),
        ...(from.id ? [{ fromId: from.id, fromName: title, toId: to.id }] : []),
    ];
    return {
        ...(own ? removeOwn(draft, from.name) : draft),
        courses: [...courses.values()],
        moves: moves.filter(({ fromId }) => !courses.has(fromId)),
    };
}

/** Ticks or unticks a course, which calls off any move from it or to it. */
export function toggleCourse(
    draft: StudiesDraft,
    course: Course
): StudiesDraft {
    const others = draft.courses.filter(({ id }) => id !== course.id);
    return {
        ...draft,
        courses:
            others.length < draft.courses.length
                ? others
                : [...others, courseOf(course)],
        moves: draft.moves.filter(
            ({ fromId, toId }) => fromId !== course.id && toId !== course.id
        ),
    };
}
