import {
    DAY_MS,
    HOUR_MS,
    shiftWeekKey,
    weekKeyAt,
} from '@study-timer-friends/rules';
import { createHmac, randomBytes } from 'node:crypto';

import type { Database } from '@/db/database';
import * as deletedRows from '@/repositories/account/deletedAccounts';
import * as userRows from '@/repositories/account/users';
import * as rulingRows from '@/repositories/league/rulings';
import type { ServiceContext } from '@/services/context';

// Upkeep runs each hour, so the record is gone within the 30 days.
const HELD_FOR_MS = 30 * DAY_MS - HOUR_MS;

/** The key for an operator who sets none: random, and made once for a database. */
export function storedAddressKey(database: Database) {
    const candidate = randomBytes(32).toString('base64url');
    return deletedRows.findOrStoreKey(database, 'address_hash', candidate);
}

const addressHashOf = ({ addressKey }: ServiceContext, email: string) =>
    createHmac('sha256', addressKey).update(email).digest('base64url');

export function forgetDeletedAccounts({ database, clock }: ServiceContext) {
    return deletedRows.removeExpired(database, clock());
}

/** Keeps what stands against an account that is being deleted, if anything does. */
export async function holdRecord(context: ServiceContext, user: userRows.User) {
    const { database, clock } = context;
    const { id, email, suspended } = user;
    // No session can now earn points in an earlier week.
    const lastWeek = shiftWeekKey(weekKeyAt(clock(), user.timezone), -1);
    const rulings = await rulingRows.listSince(database, user, lastWeek);
    const isRuledOn = Object.values(rulings).some(({ length }) => length > 0);
    if (
        !suspended &&
        !isRuledOn &&
        !(await deletedRows.isBlockedOrReported(database, id))
    )
        return;

    // An expired record of this address may still be waiting for upkeep.
    await forgetDeletedAccounts(context);
    await deletedRows.hold(database, id, {
        addressHash: addressHashOf(context, email),
        suspended,
        ...rulings,
        expiresAt: clock() + HELD_FOR_MS,
    });
}

/** Deleting an account and signing up again undoes no block, report or moderator's act. */
export async function restoreRecord(
    context: ServiceContext,
    { id, email }: userRows.User
) {
    const { database, clock } = context;
    const hash = addressHashOf(context, email);
    const record = await deletedRows.lockUnexpired(database, {
        addressHash: hash,
        now: clock(),
    });
    if (!record) return;
    await deletedRows.handOver(database, record.id, id);
    await rulingRows.restore(database, id, record);
    if (record.suspended) await userRows.suspend(database, id);
}
