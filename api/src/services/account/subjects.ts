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

export interface SubjectChoice {
    /** If given, each of these lists replaces the subjects of its kind. */
    subjectIds?: string[];
    units?: string[];
    /** Leaves the rest alone, so that a stale device undoes nothing. */
    subjectChanges?: {
        addIds?: string[];
        addNames?: string[];
        removeIds?: string[];
    };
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

/** The catalogue ids and own names that the choice leaves her with. */
function applyChoice(choice: SubjectChoice, held: Held[]) {
    const {
        addIds = [],
        addNames = [],
        removeIds,
    } = choice.subjectChanges ?? {};
    const removed = new Set(removeIds);
    const kept = held.filter(({ id, dropped }) => !dropped && !removed.has(id));
    const courseIds =
        choice.subjectIds ?? kept.filter(({ own }) => !own).map(({ id }) => id);
    const names =
        choice.units ?? kept.filter(({ own }) => own).map(({ name }) => name);
    return {
        courseIds: [...new Set([...courseIds, ...addIds])],
        names: [...names, ...addNames],
    };
}

export async function chooseSubjects(
    { database }: ServiceContext,
    userId: string,
    segment: Segment,
    choice: SubjectChoice
) {
    const held = await subjectRows.listHeld(database, userId);
    const { courseIds, names } = applyChoice(choice, held);
    if (courseIds.length + names.length === 0) {
        if (segment !== 'friends') {
            throw new Refusal('invalid_input', 'Choose at least one subject.');
        }
        names.push(GENERAL_STUDY);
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
