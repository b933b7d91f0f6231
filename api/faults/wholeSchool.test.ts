import { describe, expect, it } from 'vitest';

import { call, send } from '../../testing/requests';
import { tally, times } from '../test/client';
import { startMailServer } from '../test/mailServer';
import { ENGINES, installationOn, sharedPostgres } from './rig';

const STUDENTS = 1200;
const AT_ONCE = 150;

const postgres = sharedPostgres();

describe.each(ENGINES)('a school on one IP address, on %s', (engine) => {
    it('all sign in, each with a resend and a typo', async () => {
        const mail = await startMailServer({ maxClients: 50 });
        const site = await installationOn(engine, postgres(), {
            SMTP_URL: mail.url,
        });
        await site.start();

        async function signIn(number: number) {
            const email = `student${number}@example.com`;
            const applicant = { email, deviceId: `phone-${number}` };
            const ask = () =>
                call(site.url, 'POST /auth/request-code', undefined, applicant);
            async function enter(code: string) {
                const body = { ...applicant, code };
                const reply = await send(
                    site.url,
                    'POST /auth/verify',
                    undefined,
                    body
                );
                const { token, error } = JSON.parse(reply.body);
                return token ? 'signed in' : error.code;
            }
            await ask();
            await ask();
            await expect.poll(() => mail.codesFor(email)).toHaveLength(2);
            const codes = mail.codesFor(email);
            const typo = ['111111', '222222', '333333'].find(
                (code) => !codes.includes(code)
            )!;
            // Half of them open the earlier mail.
            return [await enter(typo), await enter(codes[number % 2]!)];
        }

        const outcomes = await times(AT_ONCE, async (seat) => {
            const seen: string[] = [];
            for (let number = seat; number < STUDENTS; number += AT_ONCE) {
                seen.push(...(await signIn(number)));
            }
            return seen;
        });
        expect(tally(outcomes.flat())).toEqual({
            wrong_code: STUDENTS,
            'signed in': STUDENTS,
        });
    });
});
