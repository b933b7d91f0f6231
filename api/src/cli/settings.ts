import { emailProblem, tidyEmail } from '@study-timer-friends/rules';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';

function isAddressOrRange(text: string): boolean {
    const [address = '', bits = '1', ...rest] = text.split('/');
    const mostBits = isIP(address) === 4 ? 32 : 128;
    return (
        isIP(address) > 0 &&
        rest.length === 0 &&
        /^[1-9]\d*$/.test(bits) &&
        Number(bits) <= mostBits
    );
}

const isDomainOrAddress = (entry: string) =>
    !entry.includes('*') &&
    !emailProblem(entry.includes('@') ? entry : `name@${entry}`);

const urlStarting = (scheme: RegExp, example: string) =>
    z
        .string()
        .refine(
            (url) => scheme.test(url) && URL.canParse(url),
            `must look like ${example}`
        )
        .optional();

const LOG_LEVELS = ['debug', 'warn', 'silent'] as const;

// No message repeats the value, which may hold a password.
const settingsSchema = z.object({
    PORT: z
        .string()
        .refine(
            (port) => /^\d+$/.test(port) && Number(port) <= 65_535,
            'must be a number from 0 to 65535'
        )
        .transform(Number)
        .default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
        .string()
        .default('data')
        .transform((folder) => resolve(folder)),
    DATABASE_URL: urlStarting(
        /^postgres(ql)?:\/\//,
        'postgres://user:password@host:5432/database'
    ),
    SMTP_URL: urlStarting(/^smtps?:\/\//, 'smtps://user:password@host:465'),
    MAIL_FROM: z
        .string()
        .regex(/^.+@.+$/, 'must hold an e-mail address')
        .default('Study Timer Friends <no-reply@localhost>'),
    ALLOWED_EMAIL_DOMAINS: z
        .string()
        .transform((list) =>
            list
                .split(',')
                .map((entry) => tidyEmail(entry).replace(/^@/, ''))
                .filter(Boolean)
        )
        .refine(
            (entries) => entries.length > 0 && entries.every(isDomainOrAddress),
            'must list exact domains or whole addresses, like school.edu.au,tutor@example.com'
        )
        .optional(),
    CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
    ADDRESS_HASH_KEY: z
        .string()
        .min(32, 'must have at least 32 characters')
        .optional(),
    TRUST_PROXY: z
        .string()
        .transform((list) => list.split(',').map((entry) => entry.trim()))
        .refine(
            (entries) => entries.every(isAddressOrRange),
            "must list your proxies' addresses or ranges, like 127.0.0.1,10.0.0.0/8"
        )
        .optional(),
    LOG_LEVEL: z
        .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
        .default('warn'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Checks every setting at once. An empty one counts as not set. */
export function readSettings(
    environment: Record<string, string | undefined>
): Settings {
    const given = Object.entries(environment).filter(([, value]) => value);
    const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
    if (data) return data;
    throw new Error(
        error.issues
            .map(({ path, message }) => `${String(path[0])} ${message}.`)
            .join('\n')
    );
}
