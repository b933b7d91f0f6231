import {
    and,
    eq,
    inArray,
    isNull,
    max,
    or,
    sql,
    type SQLWrapper,
} from 'drizzle-orm';

import type { Database } from '@/db/database';
import { subjects, userSubjects } from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { excluded, named } from '@/repositories/sqlParts';

import { type Move, usedSubjectIds } from './subjectRecords';

export type HeldSubject = Awaited<ReturnType<typeof listHeld>>[number];

const isOwn = sql<boolean>`${subjects.ownerUserId} is not null`;

/** Selects a subject if it is in the catalogue or is that user's own. */
export const usableSubject = (userId: SQLWrapper, id: SQLWrapper) => sql`
    select ${named({ id: subjects.id, name: subjects.name, own: isOwn })}
    from ${subjects}
    where ${subjects.id} = ${id} and (${subjects.ownerUserId} is null
        or ${subjects.ownerUserId} = ${userId})`;

/** The same for a record that arrives, which follows any move of its subject. */
export const subjectToFile = (userId: SQLWrapper, id: SQLWrapper) =>
    usableSubject(
        userId,
        sql`coalesce((
        select ${userSubjects.movedTo} from ${userSubjects}
        where ${userSubjects.userId} = ${userId}
            and ${userSubjects.subjectId} = ${id}), ${id})`
    );

export const findToFile = prepared<
    { userId: string; id: string },
    { id: string; name: string; own: boolean }
>('find_subject_to_file', ({ userId, id }) => subjectToFile(userId, id));

/** The user's subjects in their order, and the dropped ones in the order dropped. */
export function listHeld(database: Database, userId: string) {
    return database.sql
        .select({
            id: subjects.id,
            name: subjects.name,
            own: isOwn,
            curriculum: subjects.curriculum,
            colour: userSubjects.colour,
            dropped: userSubjects.dropped,
            /** The user takes it, or some record of theirs names it. */
            inUse: sql<boolean>`(not ${userSubjects.dropped}
                or ${subjects.id} in (${usedSubjectIds(sql`${userId}`)}))`,
        })
        .from(userSubjects)
        .innerJoin(subjects, eq(subjects.id, userSubjects.subjectId))
        .where(eq(userSubjects.userId, userId))
        .orderBy(userSubjects.position, subjects.id);
}

export function countInCatalogue(database: Database, ids: string[]) {
    return database.sql.$count(
        subjects,
        and(inArray(subjects.id, ids), isNull(subjects.ownerUserId))
    );
}

export async function saveOwn(
    database: Database,
    ownerUserId: string,
    own: { id: string; name: string }[]
) {
    if (own.length === 0) return;
    await database.sql
        .insert(subjects)
        .values(own.map(({ id, name }) => ({ id, name, ownerUserId })))
        .onConflictDoUpdate({
            target: subjects.id,
            set: { name: excluded(subjects.name) },
        });
}

export async function removeOwn(
    database: Database,
    ownerUserId: string,
    ids: string[]
) {
    if (ids.length === 0) return;
    await database.sql
        .update(userSubjects)
        .set({ movedTo: null })
        .where(
            and(
                eq(userSubjects.userId, ownerUserId),
                inArray(userSubjects.movedTo, ids)
            )
        );
    await database.sql
        .delete(subjects)
        .where(
            and(
                eq(subjects.ownerUserId, ownerUserId),
                inArray(subjects.id, ids)
            )
        );
}

/** Makes these the user's subjects, in this order, and drops the rest. */
export async function replaceHeld(
    database: Database,
    userId: string,
    held: { id: string; colour: number }[]
) {
    const isHeld = eq(userSubjects.userId, userId);
    const last = database.sql
        .select({ position: max(userSubjects.position) })
        .from(userSubjects)
        .where(isHeld);
    await database.sql
        .update(userSubjects)
        .set({ dropped: true, position: sql`(${last}) + 1` })
        .where(and(isHeld, eq(userSubjects.dropped, false)));
    await database.sql
        .insert(userSubjects)
        .values(
            held.map(({ id, colour }, position) => ({
                userId,
                subjectId: id,
                colour,
                position,
            }))
        )
        .onConflictDoUpdate({
            target: [userSubjects.userId, userSubjects.subjectId],
            set: {
                dropped: false,
                movedTo: null,
                colour: excluded(userSubjects.colour),
                position: excluded(userSubjects.position),
            },
        });
}

/** Points the subject, and any that had moved to it, at where its records went. */
export async function recordMove(
    database: Database,
    userId: string,
    { fromId, toId }: Move
) {
    await database.sql
        .update(userSubjects)
        .set({ movedTo: toId })
        .where(
            and(
                eq(userSubjects.userId, userId),
                eq(userSubjects.dropped, true),
                or(
                    eq(userSubjects.subjectId, fromId),
                    eq(userSubjects.movedTo, fromId)
                )
            )
        );
}
