import type { Me, ProfileChanges } from '@/api/types';
import type { StudiesDraft } from '@/stores/studiesDraft';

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
        university:
            universityId && universityName
                ? { id: universityId, name: universityName }
                : null,
        courses: me.subjects.filter(({ own }) => !own),
        ownNames: me.subjects.filter(({ own }) => own).map(({ name }) => name),
    };
}

const schoolOf = ({ school }: StudiesDraft) =>
    school?.id
        ? { schoolId: school.id }
        : { schoolName: school?.name, schoolState: school?.state };

/** Only the answers on the path that she ended up taking. */
export function answersOf(draft: StudiesDraft) {
    const { segment, ownNames: units } = draft;
    if (segment === 'university') {
        return {
            segment,
            universityId: draft.university?.id,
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

function subjectChangesOf(opened: StudiesDraft, draft: StudiesDraft, me: Me) {
    const [was, now] = [answersOf(opened), answersOf(draft)];
    const namesRemoved = without(was.units, now.units);
    const changes = {
        addIds: without(now.subjectIds, was.subjectIds),
        addNames: without(now.units, was.units),
        removeIds: [
            ...without(was.subjectIds, now.subjectIds),
            ...me.subjects
                .filter(({ own, name }) => own && namesRemoved.includes(name))
                .map(({ id }) => id),
        ],
    };
    return Object.values(changes).flat().length > 0 ? changes : undefined;
}

/** Only what she changed in the form, so that a stale device undoes nothing. */
export function changesOf(
    opened: StudiesDraft,
    draft: StudiesDraft,
    me: Me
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
        ...changed(schoolOf),
        yearGroup: changed((from) => from.yearGroup ?? undefined),
        universityId: changed((from) => from.university?.id),
        subjectChanges: subjectChangesOf(opened, draft, me),
    };
}
