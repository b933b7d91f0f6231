import type { Me, ProfileChanges } from '@/api/types';
import { BLANK_DRAFT, type StudiesDraft } from '@/stores/studies/studiesDraft';

export const pathOf = ({ segment }: Pick<StudiesDraft, 'segment'>) =>
    segment ?? 'friends';

/** The self-named subjects of the draft's path. */
export const ownOf = (draft: StudiesDraft) => draft.own[pathOf(draft)];

export function draftOf(me: Me): StudiesDraft {
    const { schoolId, schoolName, schoolState, universityId, universityName } =
        me;
    return {
        segment: me.segment,
        nickname: me.nickname ?? '',
        school:
            schoolName && schoolState
                ? { id: schoolId, name: schoolName, state: schoolState }
                : null,
        yearGroup: me.yearGroup,
        university: universityName
            ? { id: universityId, name: universityName }
            : null,
        courses: me.subjects.filter(({ own }) => !own),
        own: {
            ...BLANK_DRAFT.own,
            [pathOf(me)]: me.subjects.filter(({ own }) => own),
        },
        moves: [],
    };
}

const schoolOf = ({ school }: StudiesDraft) =>
    school?.id
        ? { schoolId: school.id }
        : { schoolName: school?.name, schoolState: school?.state };

const universityOf = ({ university }: StudiesDraft) =>
    university?.id
        ? { universityId: university.id }
        : { universityName: university?.name };

/** Only the answers on the path that the user ended up taking. */
export function answersOf(draft: StudiesDraft) {
    const { segment } = draft;
    const units = ownOf(draft).map(({ name }) => name);
    if (segment === 'university') {
        return {
            segment,
            ...universityOf(draft),
            subjectIds: [],
            units,
        };
    }
    if (segment !== 'highschool') {
        return { segment: 'friends' as const, subjectIds: [], units };
    }
    return {
        segment,
        ...schoolOf(draft),
        yearGroup: draft.yearGroup ?? undefined,
        subjectIds: draft.courses.map(({ id }) => id),
        units,
    };
}

const without = <T>(items: readonly T[], others: readonly T[]) =>
    items.filter((item) => !others.includes(item));

const savedIdsOf = (draft: StudiesDraft) => [
    ...answersOf(draft).subjectIds,
    ...ownOf(draft).flatMap(({ id }) => id ?? []),
];

function subjectChangesOf(opened: StudiesDraft, draft: StudiesDraft) {
    const [was, now] = [savedIdsOf(opened), savedIdsOf(draft)];
    const gone = without(was, now);
    const moves = draft.moves
        .filter(
            ({ fromId, toId }) => gone.includes(fromId) && now.includes(toId)
        )
        .map(({ fromId, toId }) => ({ fromId, toId }));
    const lists = {
        addIds: without(
            without(now, was),
            moves.map(({ toId }) => toId)
        ),
        addNames: ownOf(draft).flatMap(({ id, name }) => (id ? [] : name)),
        removeIds: without(
            gone,
            moves.map(({ fromId }) => fromId)
        ),
        renames: ownOf(draft).flatMap(({ id, name }) =>
            id &&
            ownOf(opened).some((old) => old.id === id && old.name !== name)
                ? { id, name }
                : []
        ),
        moves,
    };
    const filled = Object.entries(lists).filter(([, list]) => list.length > 0);
    return filled.length > 0
        ? (Object.fromEntries(filled) as Partial<typeof lists>)
        : undefined;
}

export const hasChanges = (opened: StudiesDraft, draft: StudiesDraft) =>
    Object.values(changesOf(opened, draft)).some(
        (change) => change !== undefined
    );

/** What the user would lose by leaving their path, or null if they stay on it. */
export function switchWarningOf(opened: StudiesDraft, draft: StudiesDraft) {
    if (!opened.segment || opened.segment === draft.segment) return null;
    const cleared = {
        highschool: 'school, year and subjects',
        university: 'university and units',
        friends: 'subjects',
    }[opened.segment];
    return `This clears your ${cleared}. Your history and points stay. If you already have a division, you change league next Monday.`;
}

/** Only what the user changed in the form, so that a stale device undoes nothing. */
export function changesOf(
    opened: StudiesDraft,
    draft: StudiesDraft
): ProfileChanges {
    const changed = <T>(read: (from: StudiesDraft) => T) =>
        JSON.stringify(read(draft)) === JSON.stringify(read(opened))
            ? undefined
            : read(draft);
    const nickname = changed((from) => from.nickname);
    // Nothing of the old path carries over to a new one.
    if (draft.segment !== opened.segment) {
        return { ...answersOf(draft), nickname };
    }
    return {
        nickname,
        ...(draft.segment === 'highschool' && {
            ...changed(schoolOf),
            yearGroup: changed((from) => from.yearGroup ?? undefined),
        }),
        ...(draft.segment === 'university' && changed(universityOf)),
        subjectChanges: subjectChangesOf(opened, draft),
    };
}
