import { LIMITS, MINUTE_MS } from '@study-timer-friends/rules';

import { Refusal, type RefusalCode } from '@/errors';
import * as signInRows from '@/repositories/signIn';
import * as userRows from '@/repositories/users';
import type { ServiceContext } from '@/services/context';
import { digest } from '@/services/digest';

import { CODE_LIFE_MIN } from './codeDelivery';
import { issueToken } from './tokens';

const TRIES_PER_CODE = 5;

// A school shares one IP address: 1,000 students, with resends and typos.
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
type LimitName = keyof typeof SIGN_IN_LIMITS;

const windowKey = (limit: LimitName, who: string) => `${limit}:${digest(who)}`;
const codeHash = (email: string, code: string) => digest(`${email} ${code}`);

async function countAgainst(
    { database, clock }: ServiceContext,
    limit: LimitName,
    who: string
) {
    const { calls, windowMs, refusal } = SIGN_IN_LIMITS[limit];
    const key = windowKey(limit, who);
    const made = await signInRows.countCall(database, key, clock(), windowMs);
    if (made > calls) throw new Refusal(refusal);
}

export async function requestCode(
    context: ServiceContext,
    email: string,
    ip: string
) {
    const { database, clock, codeSender } = context;
    await countAgainst(context, 'requests', ip);
    await countAgainst(context, 'email', email);
    await signInRows.deleteExpired(database, clock());

    // Sent first, so that a failure costs neither her last code nor her hour.
    const code = await codeSender.send(email).catch(async (cause: unknown) => {
        await signInRows.uncountCall(database, windowKey('email', email));
        throw new Refusal('mail_unavailable', undefined, { cause });
    });
    await signInRows.saveCode(database, {
        email,
        codeHash: codeHash(email, code),
        triesLeft: TRIES_PER_CODE,
        expiresAt: clock() + CODE_LIFE_MIN * MINUTE_MS,
    });
    return { codeDelivery: codeSender.channel };
}

export async function verifyCode(
    context: ServiceContext,
    { email, code }: { email: string; code: string },
    ip: string
) {
    const { database, clock } = context;
    await countAgainst(context, 'tries', ip);

    // A refusal is returned and not thrown, so that the spent try commits.
    const outcome = await database.transaction(async () => {
        const sent = await signInRows.spendTry(database, email, clock());
        if (!sent) return new Refusal('code_expired');
        if (sent.codeHash !== codeHash(email, code)) {
            return new Refusal('wrong_code');
        }
        await signInRows.deleteCode(database, email);
        const user = await userRows.findOrCreate(database, email, clock());
        const token = await issueToken(context, user.id);
        return { token, isNew: user.segment === null, userId: user.id };
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
}

export async function forgetEmail({ database }: ServiceContext, email: string) {
    await signInRows.deleteCode(database, email);
    await signInRows.deleteWindow(database, windowKey('email', email));
}
