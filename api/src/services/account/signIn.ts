import {
    isLongCode,
    LIMITS,
    LONG_CODE_ALPHABET,
    LONG_CODE_LENGTH,
    MINUTE_MS,
    SECOND_MS,
} from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as signInRows from '@/repositories/account/signIn';
import * as userRows from '@/repositories/account/users';
import type { ServiceContext } from '@/services/context';
import { digest } from '@/services/digest';
import { randomText } from '@/services/randomText';

import { requireAllowed } from './admission';
import type { Codes } from './codeDelivery';
import { countAgainst, forgetCodeCount } from './signInLimits';
import { inheritStanding } from './standing';
import { issueToken } from './tokens';

const TRIES_PER_CODE = 5;
// A long code lasts as long as the limit that its request counted against.
const LONG_CODE_EXTRA_MS =
    (LIMITS.codeWindowMin - LIMITS.codeLifeMin) * MINUTE_MS;
// The app gives up on a call after 10 seconds.
const MAIL_PATIENCE_MS = 8 * SECOND_MS;

/** A code belongs to the device that asked, so that no other can spoil it. */
interface Applicant {
    email: string;
    deviceId?: string;
}

const holderOf = ({ email, deviceId = '' }: Applicant) => ({ email, deviceId });
const codeHash = (email: string, code: string) => digest(`${email} ${code}`);

/** Counts and stores a code. Returns the function that takes both back. */
async function issueCode(
    context: ServiceContext,
    applicant: Applicant,
    { code, longCode }: Codes,
    tries: number
) {
    const { database, clock } = context;
    const forEmail = await countAgainst(context, 'email', applicant.email);
    const stored = await signInRows.insertCode(database, {
        ...holderOf(applicant),
        codeHash: codeHash(applicant.email, code),
        longCodeHash: codeHash(applicant.email, longCode),
        triesLeft: tries,
        expiresAt: clock() + LIMITS.codeLifeMin * MINUTE_MS,
    });
    return async function withdraw() {
        // One that was guessed at stays counted, or guesses would be free.
        const isUntried = await signInRows.deleteUntried(
            database,
            stored!.id,
            tries
        );
        if (isUntried) await forEmail.undo();
        return isUntried;
    };
}

/**
 * A classmate can use up the school's limit, so an address with an account is
 * mailed all the same. Only its long code works, and the caller cannot tell.
 */
async function mailIfKnown(
    context: ServiceContext,
    applicant: Applicant,
    codes: Codes
) {
    if (!(await userRows.hasAccount(context.database, applicant.email))) return;
    await issueCode(context, applicant, codes, 0);
    await context.codeSender.send(applicant.email, codes);
}

function unlessSlow<T>(work: Promise<T>): Promise<T | 'slow'> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, MAIL_PATIENCE_MS, 'slow');
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

export async function requestCode(
    context: ServiceContext,
    applicant: Applicant,
    ip: string
) {
    const { codeSender } = context;
    requireAllowed(context, applicant.email);
    const codes = {
        code: codeSender.newCode(),
        longCode: randomText(LONG_CODE_ALPHABET, LONG_CODE_LENGTH),
    };
    const forIp = await countAgainst(context, 'requests', ip).catch(
        (error: unknown) => {
            // Not awaited, and never reported: either would say that the account exists.
            if (error instanceof Refusal)
                mailIfKnown(context, applicant, codes).catch(() => {});
            throw error;
        }
    );
    // Stored first, so that a mail works and counts however late it arrives.
    const withdraw = await issueCode(
        context,
        applicant,
        codes,
        TRIES_PER_CODE
    ).catch(async (error: unknown) => {
        await forIp.undo();
        throw error;
    });
    const sending = codeSender
        .send(applicant.email, codes)
        .then(async (failure) => {
            if (failure && failure !== 'cutOff' && (await withdraw()))
                await forIp.undo();
            return failure;
        });

    const failure = await unlessSlow(sending);
    if (failure === 'addressRejected') throw new Refusal('address_rejected');
    if (failure === 'slow' ? codeSender.isFailing() : failure) {
        throw new Refusal('mail_unavailable');
    }
    return { codeDelivery: codeSender.channel };
}

/** A short code spends a try of each that the device holds. */
async function judgeCode(
    { database, clock }: ServiceContext,
    applicant: Applicant,
    code: string
) {
    const { email } = applicant;
    const entered = codeHash(email, code);
    if (isLongCode(code)) {
        const isLive = await signInRows.hasLongCode(
            database,
            email,
            entered,
            clock() - LONG_CODE_EXTRA_MS
        );
        return isLive ? 'right' : 'wrong';
    }
    const live = await signInRows.spendTries(database, {
        ...holderOf(applicant),
        now: clock(),
    });
    if (live.length === 0) return 'expired';
    return live.some(({ hash }) => hash === entered) ? 'right' : 'wrong';
}

export async function verifyCode(
    context: ServiceContext,
    { code, ...applicant }: Applicant & { code: string },
    ip: string
) {
    const { database, clock } = context;
    const { email, deviceId } = applicant;
    requireAllowed(context, email);

    // A device guesses only at its own codes, which were counted. A shared
    // limit would let a classmate stop the user from entering theirs.
    const forIp =
        deviceId || isLongCode(code)
            ? null
            : await countAgainst(context, 'tries', ip);

    // A refusal is returned and not thrown, so that the spent try commits.
    const outcome = await database.transaction(async () => {
        await signInRows.lockEmail(database, { email });
        const verdict = await judgeCode(context, applicant, code);
        if (verdict === 'expired') return null;
        if (verdict === 'wrong') return new Refusal('wrong_code');

        await signInRows.useUp(database, email, codeHash(email, code));
        const user = await userRows.findOrCreate(database, email, clock());
        if (user.segment === null) await inheritStanding(context, user);
        const token = await issueToken(context, user.id);
        return { token, isNew: user.segment === null, userId: user.id };
    });
    if (!outcome) {
        await forIp?.undo();
        throw new Refusal('code_expired');
    }
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
}

export async function forgetEmail(context: ServiceContext, email: string) {
    await signInRows.deleteCodes(context.database, email);
    await forgetCodeCount(context, email);
}

export function forgetExpiredCodes({ database, clock }: ServiceContext) {
    return signInRows.deleteExpired(
        database,
        clock(),
        clock() - LONG_CODE_EXTRA_MS
    );
}
