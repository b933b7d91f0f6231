import {
    GENERAL_STUDY,
    LIMITS,
    type Segment,
    subjectNameKey,
} from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import { Refusal } from '@/errors';
import * as recordRows from '@/repositories/studies/subjectRecords';
import * as subjectRows from '@/repositories/studies/subjects';
import type { ServiceContext } from '@/services/context';

import { assignColours } from './subjectColours';

type Held = subjectRows.HeldSubject;

// A device that is offline may hold a session on one that seems unused.
const UNUSED_NAMES_KEPT = 10 * LIMITS.subjectsPerUser;

export interface SubjectChoice {
    /** If given, each of these lists replaces the subjects of its kind. */
    subjectIds?: string[];
    units?: string[];
    /** Leaves the rest alone, so that a stale device undoes nothing. */
    subjectChanges?: {
        addIds?: string[];
        addNames?: string[];
        removeIds?: string[];
        renames?: { id: string; name: string }[];
        /** Each hands a subject's records to a course, or to a subject that the user has. */
        moves?: recordRows.Move[];
    };
}

/**
 * A catalogue subject or one of the user's own, dropped or not. For one whose
 * records have moved, it is the subject that took them.
 */
export async function requireSubject(
    { database }: ServiceContext,
    userId: string,
    id: string
) {
    const [subject] = await subjectRows.findToFile(database, { userId, id });
    if (!subject) throw new Refusal('unknown_subject');
    return subject;
}

/** A name that the user has used before keeps its id, and so its history. */
function identifyUnits(names: string[], held: Held[]) {
    const earlier = new Map(
        held
            .filter(({ own }) => own)
            // The last entry wins, and that must be one that the user still takes.
            .sort((a, b) => Number(b.dropped) - Number(a.dropped))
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

/**
 * The user's subjects as they stand once those to be removed have gone and the rest
 * are renamed. A new name takes over the hours of a dropped subject that had it.
 */
function applyRenames({ subjectChanges = {} }: SubjectChoice, held: Held[]) {
    const { renames = [], removeIds = [] } = subjectChanges;
    const newNames = new Map(renames.map(({ id, name }) => [id, name]));
    if (
        renames.some(({ id }) => !held.some((one) => one.own && one.id === id))
    ) {
        throw new Refusal('unknown_subject');
    }
    const after = held.map((subject) => {
        const dropped = subject.dropped || removeIds.includes(subject.id);
        const name = dropped ? undefined : newNames.get(subject.id);
        return { ...subject, dropped, name: name ?? subject.name };
    });
    const own = after.filter((subject) => subject.own);
    const merges: recordRows.Move[] = [];
    for (const renamed of own) {
        if (renamed.dropped || !newNames.has(renamed.id)) continue;
        const key = subjectNameKey(renamed.name);
        for (const { id, name, dropped } of own) {
            if (id === renamed.id || subjectNameKey(name) !== key) continue;
            if (!dropped) {
                throw new Refusal('invalid_input', `You already have ${name}.`);
            }
            merges.push({ fromId: id, toId: renamed.id });
        }
    }
    return { after, merges };
}

/** The catalogue ids and own names that the choice leaves the user with. */
function applyChoice(choice: SubjectChoice, held: Held[]) {
    const {
        addIds = [],
        addNames = [],
        moves = [],
    } = choice.subjectChanges ?? {};
    const heirs = new Map(moves.map(({ fromId, toId }) => [fromId, toId]));
    const kept = held.filter(({ dropped }) => !dropped);
    const courseIds =
        choice.subjectIds ?? kept.filter(({ own }) => !own).map(({ id }) => id);
    const names =
        choice.units ??
        kept
            .filter(({ id, own }) => own && !heirs.has(id))
            .map(({ name }) => name);
    const isOwn = (id: string) => kept.some((one) => one.own && one.id === id);
    const heirsAndRest = [
        ...courseIds.map((id) => heirs.get(id) ?? id),
        ...heirs.values(),
    ];
    return {
        courseIds: [
            ...new Set([...heirsAndRest.filter((id) => !isOwn(id)), ...addIds]),
        ],
        names: [...names, ...addNames],
    };
}

async function forgetUnused({ database }: ServiceContext, userId: string) {
    const unused = (await subjectRows.listHeld(database, userId))
        .filter(({ own, inUse }) => own && !inUse)
        .map(({ id }) => id);
    const oldest = unused.slice(0, -UNUSED_NAMES_KEPT);
    await subjectRows.removeOwn(database, userId, oldest);
}

/** Whether the choice changes how the user's sessions, tasks and exams are filed. */
export function refilesRecords({ subjectChanges = {} }: SubjectChoice) {
    const { renames = [], moves = [] } = subjectChanges;
    return renames.length + moves.length > 0;
}

export async function chooseSubjects(
    context: ServiceContext,
    userId: string,
    segment: Segment,
    choice: SubjectChoice
) {
    const { database } = context;
    const { moves = [] } = choice.subjectChanges ?? {};
    // Sent twice, a chain or a swap would move the user's records twice.
    if (moves.some(({ toId }) => moves.some(({ fromId }) => fromId === toId))) {
        throw new Refusal('invalid_input', 'Move one course at a time.');
    }
    const held = await subjectRows.listHeld(database, userId);
    const { after, merges } = applyRenames(choice, held);
    const { courseIds, names } = applyChoice(choice, after);
    if (courseIds.length + names.length === 0) {
        if (segment !== 'friends') {
            throw new Refusal('invalid_input', 'Choose at least one subject.');
        }
        names.push(GENERAL_STUDY);
    }

    const units = identifyUnits(names, after);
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
    await subjectRows.replaceHeld(
        database,
        userId,
        assignColours(ids, held, moves)
    );
    for (const move of [...merges, ...moves]) {
        await recordRows.move(database, userId, move);
        await subjectRows.recordMove(database, userId, move);
    }
    await forgetUnused(context, userId);
}
