import type { Me } from '@/api/types';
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

/** Only the answers on the path that she ended up taking. */
export function answersOf(draft: StudiesDraft) {
    const { segment, school, ownNames: units } = draft;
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
        ...(school?.id
            ? { schoolId: school.id }
            : { schoolName: school?.name, schoolState: school?.state }),
        yearGroup: draft.yearGroup ?? undefined,
        subjectIds: draft.courses.map(({ id }) => id),
        units,
    };
}
