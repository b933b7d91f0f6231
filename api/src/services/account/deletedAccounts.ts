import { DAY_MS, HOUR_MS } from '@study-timer-friends/rules';
import { createHmac, randomBytes } from 'node:crypto';

import type { Database } from '@/db/database';
import * as deletedRows from '@/repositories/account/deletedAccounts';
import * as userRows from '@/repositories/account/users';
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
export async function holdRecord(
    context: ServiceContext,
    { id, email, suspended }: userRows.User
) {
    const { database, clock } = context;
    if (!suspended && !(await deletedRows.isBlockedOrReported(database, id)))
        return;
    // An expired record of this address may still be waiting for upkeep.
    await forgetDeletedAccounts(context);
    await deletedRows.hold(database, id, {
        addressHash: addressHashOf(context, email),
        suspended,
        expiresAt: clock() + HELD_FOR_MS,
    });
}

/** Deleting an account and signing up again undoes no block, report or suspension. */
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
    if (record.suspended) await userRows.suspend(database, id);
}
