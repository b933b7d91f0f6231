import { LIMITS, MINUTE_MS } from '@study-timer-friends/rules';

import { Refusal, type RefusalCode } from '@/errors';
import * as signInRows from '@/repositories/account/signIn';
import type { ServiceContext } from '@/services/context';
import { digest } from '@/services/digest';

// A school shares one IP address: 1,200 students, with resends and typos.
export const SIGN_IN_LIMITS = {
    email: {
        calls: 10,
        windowMs: LIMITS.codeWindowMin * MINUTE_MS,
        refusal: 'too_many_codes',
    },
    requests: {
        calls: 3000,
        windowMs: 10 * MINUTE_MS,
        refusal: 'too_many_requests',
    },
    tries: {
        calls: 6000,
        windowMs: 10 * MINUTE_MS,
        refusal: 'too_many_requests',
    },
} satisfies Record<
    string,
    { calls: number; windowMs: number; refusal: RefusalCode }
>;
const BUSY_NETWORK =
    'This network has asked for too many codes. If you have an account, use the long code in the e-mail that is on its way.';

type LimitName = keyof typeof SIGN_IN_LIMITS;

const windowKey = (limit: LimitName, who: string) => `${limit}:${digest(who)}`;

/**
 * Counts a call, or refuses it uncounted. Keep it out of transactions: a whole
 * school would queue for its IP address's row, holding every connection.
 */
export async function countAgainst(
    { database, clock }: ServiceContext,
    limit: LimitName,
    who: string
) {
    const { refusal, calls, windowMs } = SIGN_IN_LIMITS[limit];
    const now = clock();
    const window = await signInRows.countCall(database, {
        key: windowKey(limit, who),
        now,
        endsAt: now + windowMs,
        limit: calls,
    });
    if (!window)
        throw new Refusal(
            refusal,
            limit === 'requests' ? BUSY_NETWORK : undefined
        );
    return { undo: () => signInRows.uncountCall(database, window) };
}

export function forgetCodeCount({ database }: ServiceContext, email: string) {
    return signInRows.deleteWindow(database, windowKey('email', email));
}
