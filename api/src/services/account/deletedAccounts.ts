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

const withoutPlus = (email: string) => email.replace(/\+[^@]*@/, '@');

export function forgetDeletedAccounts({ database, clock }: ServiceContext) {
    return deletedRows.removeExpired(database, clock());
}

export function recentRulings(
    { database, clock }: ServiceContext,
    user: userRows.User
) {
    // No session can now earn points in an earlier week.
    const lastWeek = shiftWeekKey(weekKeyAt(clock(), user.timezone), -1);
    return rulingRows.listSince(database, user, lastWeek);
}

/** Keeps what stands against an account that is being deleted, if anything does. */
export async function holdRecord(context: ServiceContext, user: userRows.User) {
    const { database, clock } = context;
    const { id, email } = user;
    // The console cannot get from a held record to an account at a `+` form.
    const sharers = await userRows.listAtMailbox(database, email);
    const heir = sharers.find((sharer) => sharer.id !== id);
    if (heir) await deletedRows.passReports(database, id, heir.id);
    const suspended = user.suspended && !heir?.suspended;
    const rulings = await recentRulings(context, user);
    const isRuledOn = Object.values(rulings).some(({ length }) => length > 0);
    if (
        !suspended &&
        !isRuledOn &&
        !(await deletedRows.isBlockedOrReported(database, id))
    )
        return;

    await deletedRows.hold(database, id, {
        addressHash: addressHashOf(context, withoutPlus(email)),
        suspended,
        ...rulings,
        expiresAt: clock() + HELD_FOR_MS,
    });
}

/** Moves what was held against the address onto a new account, and returns those records. */
export async function takeHeldRecords(
    context: ServiceContext,
    { id, email }: userRows.User
) {
    const { database, clock } = context;
    // Release 0.2.0 hashed an address with its `+` part.
    const hashes = [email, withoutPlus(email)].map((form) =>
        addressHashOf(context, form)
    );
    const records = await deletedRows.lockUnexpired(database, hashes, clock());
    for (const record of records)
        await deletedRows.handOver(database, record.id, id);
    return records;
}
