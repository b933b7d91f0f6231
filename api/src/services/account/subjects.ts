import {
    GENERAL_STUDY,
    LIMITS,
    type Segment,
    subjectNameKey,
} from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import { Refusal } from '@/errors';
import * as subjectRows from '@/repositories/subjects';
import type { ServiceContext } from '@/services/context';

type Held = subjectRows.HeldSubject;

/** Each list that is given replaces her subjects of that kind. */
export interface SubjectChoice {
    subjectIds?: string[];
    units?: string[];
}

/** A catalogue subject or one of her own, whether or not she takes it now. */
export async function requireSubject(
    { database }: ServiceContext,
    userId: string,
    id: string
) {
    const [subject] = await subjectRows.findUsable(database, { userId, id });
    if (!subject) throw new Refusal('unknown_subject');
    return subject;
}

/** A name that she has used before keeps its id, and so its history. */
function identifyUnits(names: string[], held: Held[]) {
    const earlier = new Map(
        held
            .filter(({ own }) => own)
            .map(({ id, name }) => [subjectNameKey(name), id])
    );
    const units = new Map<string, { id: string; name: string }>();
    for (const name of names) {
        const key = subjectNameKey(name);
        if (units.has(key)) continue;
        units.set(key, { id: earlier.get(key) ?? randomUUID(), name });
    }
    return [...units.values()];
}

/** A subject keeps its colour, unless that was reused while it was dropped. */
function assignColours(ids: string[], held: Held[]) {
    const colours = new Map<string, number>();
    const isFree = (colour: number) => ![...colours.values()].includes(colour);
    const returning = held
        .filter(({ id }) => ids.includes(id))
        .sort((a, b) => Number(a.dropped) - Number(b.dropped));
    for (const { id, colour } of returning) {
        if (isFree(colour)) colours.set(id, colour);
    }
    return ids.map((id) => {
        let colour = colours.get(id);
        if (colour === undefined) {
            colour = 0;
            while (!isFree(colour)) colour += 1;
            colours.set(id, colour);
        }
        return { id, colour };
    });
}

export async function chooseSubjects(
    { database }: ServiceContext,
    userId: string,
    segment: Segment,
    choice: SubjectChoice
) {
    const held = await subjectRows.listHeld(database, userId);
    const current = held.filter(({ dropped }) => !dropped);
    const courseIds = choice.subjectIds
        ? [...new Set(choice.subjectIds)]
        : current.filter(({ own }) => !own).map(({ id }) => id);
    let names =
        choice.units ??
        current.filter(({ own }) => own).map(({ name }) => name);
    if (courseIds.length + names.length === 0) {
        if (segment !== 'friends') {
            throw new Refusal('invalid_input', 'Choose at least one subject.');
        }
        names = [GENERAL_STUDY];
    }

    const units = identifyUnits(names, held);
    if (segment === 'university' && units.length > LIMITS.unitsPerStudent) {
        throw new Refusal('too_many_units');
    }
    const ids = [...courseIds, ...units.map(({ id }) => id)];
    if (ids.length > LIMITS.subjectsPerUser) {
        throw new Refusal('too_many_subjects');
    }
    const known = await subjectRows.countInCatalogue(database, courseIds);
    if (known < courseIds.length) throw new Refusal('unknown_subject');

    await subjectRows.saveOwn(database, userId, units);
    await subjectRows.replaceHeld(database, userId, assignColours(ids, held));
}

export async function setExamDates(
    { database }: ServiceContext,
    userId: string,
    dates: Record<string, string | null>
) {
    for (const [subjectId, date] of Object.entries(dates)) {
        if (
            !(await subjectRows.setExamDate(database, userId, subjectId, date))
        ) {
            throw new Refusal('unknown_subject');
        }
    }
}
