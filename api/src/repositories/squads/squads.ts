import { and, eq, exists, getTableColumns, inArray, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '@/db/database';
import { blocks, departures, memberships, squads, users } from '@/db/schema';

export type SquadRow = typeof squads.$inferSelect;
export type Membership = typeof memberships.$inferSelect;
/** With what it takes to say who can run the squad. */
export type Member = Membership & { suspended: boolean };

const isMembership = (squadId: string, userId: string) =>
    and(eq(memberships.squadId, squadId), eq(memberships.userId, userId));

/** Nothing if a squad has that id. */
export async function insertIfNew(
    database: Database,
    squad: typeof squads.$inferInsert
) {
    const [saved] = await database.sql
        .insert(squads)
        .values(squad)
        .onConflictDoNothing({ target: squads.id })
        .returning();
    return saved;
}

export async function find(database: Database, id: string) {
    const [squad] = await database.sql
        .select()
        .from(squads)
        .where(eq(squads.id, id));
    return squad;
}

export async function findByInviteCode(database: Database, code: string) {
    const [squad] = await database.sql
        .select()
        .from(squads)
        .where(eq(squads.inviteCode, code));
    return squad;
}

/** Changes to one squad take turns on its row. */
export async function lockBy(
    database: Database,
    column: 'id' | 'inviteCode',
    value: string
) {
    const [squad] = await database.sql
        .select()
        .from(squads)
        .where(eq(squads[column], value))
        .for('update');
    return squad;
}

export async function update(
    database: Database,
    id: string,
    changes: Partial<Pick<SquadRow, 'inviteCode'>>
) {
    await database.sql.update(squads).set(changes).where(eq(squads.id, id));
}

export async function rename(
    database: Database,
    id: string,
    name: string,
    namedBy: string
) {
    await database.sql
        .update(squads)
        .set({ name, namedBy })
        .where(eq(squads.id, id));
    await database.sql
        .update(memberships)
        .set({ hidesName: false })
        .where(and(eq(memberships.squadId, id), memberships.hidesName));
}

/** Call it before an account goes, and with it the blocks that hid the names which it wrote. */
export async function keepNamesHidden(database: Database, authorId: string) {
    // The author may have left them, and a squad's row is taken before its members'.
    const written = await database.sql
        .select({ id: squads.id })
        .from(squads)
        .where(eq(squads.namedBy, authorId))
        .orderBy(squads.id)
        .for('update');
    const blockers = database.sql
        .select({ id: blocks.blockerId })
        .from(blocks)
        .where(eq(blocks.blockedId, authorId));
    await database.sql
        .update(memberships)
        .set({ hidesName: true })
        .where(
            and(
                inArray(
                    memberships.squadId,
                    written.map(({ id }) => id)
                ),
                inArray(memberships.userId, blockers)
            )
        );
}

const other = alias(memberships, 'other');

/** The squads that both are in, and any that the other has named, which the user may have left. */
export function listSharedOrNamed(
    database: Database,
    userId: string,
    otherId: string
) {
    const shared = database.sql
        .select({ id: memberships.squadId })
        .from(memberships)
        .innerJoin(other, eq(other.squadId, memberships.squadId))
        .where(and(eq(memberships.userId, userId), eq(other.userId, otherId)));
    return database.sql
        .select({ name: squads.name })
        .from(squads)
        .where(or(eq(squads.namedBy, otherId), inArray(squads.id, shared)))
        .orderBy(squads.createdAt, squads.name);
}

export async function remove(database: Database, id: string) {
    await database.sql.delete(squads).where(eq(squads.id, id));
}

/** Longest-standing first. */
export function listMemberships(database: Database, squadId: string) {
    return database.sql
        .select({ ...getTableColumns(memberships), suspended: users.suspended })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(eq(memberships.squadId, squadId))
        .orderBy(memberships.joinOrder);
}

/** In a fixed order, so that callers who lock them all cannot deadlock. */
export function listMembershipsOf(database: Database, userId: string) {
    return database.sql
        .select()
        .from(memberships)
        .where(eq(memberships.userId, userId))
        .orderBy(memberships.squadId);
}

const admin = alias(memberships, 'admin');

/** Pending adds that this person made, or that are to a squad which this person runs. */
export function listAddsFrom(
    database: Database,
    adminId: string,
    toUserId?: string
) {
    const asAdmin = database.sql
        .select()
        .from(admin)
        .where(
            and(
                eq(admin.squadId, memberships.squadId),
                eq(admin.userId, adminId),
                eq(admin.role, 'admin')
            )
        );
    return database.sql
        .select()
        .from(memberships)
        .where(
            and(
                eq(memberships.pending, true),
                toUserId ? eq(memberships.userId, toUserId) : undefined,
                or(eq(memberships.addedBy, adminId), exists(asAdmin))
            )
        );
}

export async function insertMembership(
    database: Database,
    membership: typeof memberships.$inferInsert
) {
    await database.sql.insert(memberships).values(membership);
}

export async function updateMembership(
    database: Database,
    { squadId, userId }: Membership,
    changes: Partial<
        Pick<Membership, 'role' | 'adminOrder' | 'pending' | 'addedBy'>
    >
) {
    await database.sql
        .update(memberships)
        .set(changes)
        .where(isMembership(squadId, userId));
}

export async function removeMembership(
    database: Database,
    { squadId, userId }: Membership
) {
    await database.sql.delete(memberships).where(isMembership(squadId, userId));
}

export async function recordDeparture(
    database: Database,
    { squadId, userId }: Membership
) {
    await database.sql
        .insert(departures)
        .values({ squadId, userId })
        .onConflictDoNothing();
}

const isDeparture = (squadId: string, userId: string) =>
    and(eq(departures.squadId, squadId), eq(departures.userId, userId));

export async function forgetDeparture(
    database: Database,
    squadId: string,
    userId: string
) {
    await database.sql.delete(departures).where(isDeparture(squadId, userId));
}

export async function hasDeparted(
    database: Database,
    squadId: string,
    userId: string
) {
    const found = await database.sql.$count(
        departures,
        isDeparture(squadId, userId)
    );
    return found > 0;
}
