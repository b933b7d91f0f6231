import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import type { ServiceContext } from '@/services/context';

const NOWHERE = {
    schoolId: null,
    schoolName: null,
    schoolState: null,
    yearGroup: null,
    universityId: null,
    universityName: null,
};

export type Institution = Pick<userRows.User, keyof typeof NOWHERE>;

const missing = (what: string) =>
    new Refusal('invalid_input', `Choose your ${what}.`);

async function settleSchool(
    { catalogue }: ServiceContext,
    before: userRows.User,
    changes: Partial<Institution>
): Promise<Institution> {
    const user = { ...before, ...changes };
    const { schoolId, schoolName, yearGroup } = user;
    if (!yearGroup) throw missing('year group');
    if (changes.schoolId && !(await catalogue.findSchool(changes.schoolId))) {
        throw new Refusal('unknown_school');
    }
    const hasOwnSubjects = changes.schoolName && !changes.schoolId;
    if (schoolId && !hasOwnSubjects) return { ...NOWHERE, schoolId, yearGroup };
    if (!schoolName) throw missing('school');
    // A listed school's state is the catalogue's, and stands until changed.
    const schoolState =
        user.schoolState ??
        (before.schoolId &&
            (await catalogue.findSchool(before.schoolId))?.state);
    if (!schoolState) throw missing("school's state");
    return { ...NOWHERE, schoolName, schoolState, yearGroup };
}

async function settleUniversity(
    { database }: ServiceContext,
    before: userRows.User,
    changes: Partial<Institution>
): Promise<Institution> {
    const { universityId, universityName } = { ...before, ...changes };
    const hasOwnSubjects = changes.universityName && !changes.universityId;
    if (!universityId || hasOwnSubjects) {
        if (!universityName) throw missing('university');
        return { ...NOWHERE, universityName };
    }
    if (!(await userRows.findUniversityName(database, universityId))) {
        throw new Refusal('unknown_university');
    }
    return { ...NOWHERE, universityId };
}

/**
 * Checks that a user, with the user's changes applied, has what their segment needs,
 * and clears what belongs to the other segments.
 */
export async function settleInstitution(
    context: ServiceContext,
    before: userRows.User,
    changes: Partial<userRows.User>
): Promise<Institution> {
    const { segment } = { ...before, ...changes };
    if (segment === 'highschool') return settleSchool(context, before, changes);
    if (segment !== 'university') return NOWHERE;
    return settleUniversity(context, before, changes);
}

/** The user's school and university, as the catalogue names them today. */
export async function describeInstitution(
    { catalogue, database }: ServiceContext,
    {
        schoolId,
        schoolName,
        schoolState,
        universityId,
        universityName,
    }: Institution
) {
    const school = schoolId ? await catalogue.findSchool(schoolId) : null;
    return {
        schoolId: school?.id ?? null,
        schoolName: school?.name ?? schoolName,
        schoolState: school?.state ?? schoolState,
        universityName: universityId
            ? await userRows.findUniversityName(database, universityId)
            : universityName,
    };
}
