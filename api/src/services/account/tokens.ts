import { DAY_MS } from '@study-timer-friends/rules';
import { randomBytes } from 'node:crypto';

import { Refusal } from '@/errors';
import * as tokenRows from '@/repositories/account/tokens';
import { isStorageFull } from '@/repositories/sqlState';
import type { ServiceContext } from '@/services/context';
import { digest } from '@/services/digest';

import type { Account } from './accounts';
import { requireAllowed } from './admission';

export interface Caller extends Account {
    tokenHash: string;
    /** A moderator has voided a session, anyone's, whose scores must follow. */
    weeksAreMarked: boolean;
    /** When the server is to save the caller's timer itself. */
    timerSaveAt: number | null;
}

export const TOKEN_LIFE_MS = 180 * DAY_MS;
// Noting every use would turn each read into a write.
const NOTE_USE_EVERY_MS = DAY_MS;
// With upkeep's delay, within the 30 days that deletion may take.
const ORPHAN_LIFE_DAYS = 29;

export async function issueToken(
    { database, clock }: ServiceContext,
    userId: string
): Promise<string> {
    const now = clock();
    const token = randomBytes(32).toString('base64url');
    await tokenRows.removeUnusedSince(database, {
        userId,
        since: now - TOKEN_LIFE_MS,
    });
    await tokenRows.insert(database, {
        hash: digest(token),
        userId,
        lastUsedAt: now,
    });
    return token;
}

export async function authenticate(
    context: ServiceContext,
    token: unknown,
    { allowSuspended = false, allowShutOut = false } = {}
): Promise<Caller> {
    const { database, clock } = context;
    if (typeof token !== 'string') throw new Refusal('unauthorized');
    const hash = digest(token);
    const holder = await tokenRows.findHolder(database, { hash });
    if (!holder) {
        // Devices erase their data on this code, so it is never a guess.
        const deleted = await tokenRows.isOrphaned(database, hash, clock());
        throw new Refusal(deleted ? 'account_deleted' : 'unauthorized');
    }

    const idleMs = clock() - holder.lastUsedAt;
    if (idleMs >= TOKEN_LIFE_MS) throw new Refusal('unauthorized');
    if (!allowShutOut) requireAllowed(context, holder.email);
    if (holder.suspended && !allowSuspended) {
        throw new Refusal('account_suspended');
    }
    if (idleMs >= NOTE_USE_EVERY_MS) {
        await tokenRows.touch(database, hash, clock()).catch((error) => {
            // The user can still read, and a later call will note their use.
            if (!isStorageFull(error)) throw error;
        });
    }
    return holder;
}

/** Those of these token hashes that `authenticate` would still accept. */
export async function selectLiveTokens(
    { database, clock }: ServiceContext,
    hashes: string[]
) {
    const since = clock() - TOKEN_LIFE_MS;
    return new Set(await tokenRows.selectUsedSince(database, hashes, since));
}

export async function signOut(
    { database, publisher }: ServiceContext,
    { tokenHash }: Caller
) {
    await tokenRows.remove(database, tokenHash);
    publisher.disconnectToken(tokenHash);
}

export async function signOutOthers(
    { database, publisher }: ServiceContext,
    { id, tokenHash }: Caller
) {
    const hashes = await tokenRows.removeOthers(database, id, tokenHash);
    for (const hash of hashes) publisher.disconnectToken(hash);
}

/** Keeps what it takes to tell the account's other devices that it has gone. */
export function orphanTokens(
    { database, clock }: ServiceContext,
    userId: string
) {
    // A whole day, so that the time does not single out one deletion.
    const expiresAt =
        (Math.floor(clock() / DAY_MS) + ORPHAN_LIFE_DAYS) * DAY_MS;
    return tokenRows.orphanAll(database, userId, expiresAt);
}

export function forgetOrphanedTokens({ database, clock }: ServiceContext) {
    return tokenRows.removeExpiredOrphans(database, clock());
}
