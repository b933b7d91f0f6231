import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { listOperations, requestFor } from '../../test/client';
import { dumpTables } from '../../test/database';
import { furnishedStudent } from '../../test/everyRoute';
import { setUpApi } from '../../test/harness';

const api = setUpApi();

/** No field of any route takes one of these. */
const NEVER_VALID = ['a\0b\0', 'x'.repeat(9000), { a: { b: 1 } }, [[1]], 1.5];

/** Some fields take these, so they must only never break anything. */
const AWKWARD = [
    null,
    '',
    true,
    -1,
    [],
    'ab\ud800c',
    "' or 1=1 --",
    '2027-02-30',
    '0000-01-01',
    '1970-01-01',
    '2999-12-31',
    '1970-01-01T00:00:00+14:00',
    '2999-12-31T23:59:59-12:00',
    '9999-12-31T23:59:59Z',
    'Mars/Olympus',
    '__proto__',
    randomUUID(),
    `99999999999999_${randomUUID()}`,
];

// A refused sign-in rightly counts against its limits.
async function snapshot() {
    const { sign_in_windows, sign_in_codes, ...tables } = await dumpTables(
        api.database
    );
    return tables;
}

/** Each field of each route, with a fresh student before the rate limit. */
async function* everyField() {
    let { student, inputs } = await furnishedStudent(api);
    let fields = 0;
    for (const { name, hasBody } of listOperations(api.app)) {
        for (const field of Object.keys(inputs[name])) {
            fields += 1;
            if (fields % 30 === 0) {
                ({ student, inputs } = await furnishedStudent(api));
            }
            const send = (value: unknown) =>
                student.send(name, { ...inputs[name], [field]: value });
            yield { label: `${name} ${field}`, field, hasBody, send };
        }
    }
}

it('names the cause of a bad field on every route, and writes nothing', async () => {
    for await (const { label, field, hasBody, send } of everyField()) {
        // Any short text is a search, and a query string holds only text.
        if (field === 'q') continue;
        const before = await snapshot();
        for (const value of hasBody ? NEVER_VALID : NEVER_VALID.slice(0, 2)) {
            const reply = await send(value);
            const { code, message } = reply.json().error ?? {};
            expect(reply.statusCode, label).toBe(400);
            expect(code, label).toMatch(/^(invalid_input|unknown_)/);
            expect(message, label).toMatch(/^[A-Z].{10,250}$/);
        }
        expect(await snapshot(), label).toEqual(before);
    }
});

it('never answers 500 to awkward or generated values', async () => {
    const generated = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
    let seed = 0;
    for await (const { label, send } of everyField()) {
        seed += 1;
        const values = fc.sample(generated, { seed, numRuns: 4 });
        for (const value of [...AWKWARD, ...values]) {
            const { statusCode } = await send(value);
            expect(
                statusCode,
                `${label} ${JSON.stringify(value)}`
            ).toBeLessThan(500);
        }
    }
});

it('refuses a body that is broken, huge, deep or not JSON', async () => {
    const { student, inputs } = await furnishedStudent(api);
    const before = await snapshot();
    const json = 'application/json';
    const bodies = [
        [json, '', 400],
        [json, 'null', 400],
        [json, '{"id":', 400],
        [json, '{"__proto__":{"done":true}}', 400],
        [json, '['.repeat(30_000) + ']'.repeat(30_000), 400],
        [json, JSON.stringify({ note: 'x'.repeat(64 * 1024) }), 413],
        ['text/plain', 'hello', 415],
    ] as const;
    for (const { name, hasBody } of listOperations(api.app)) {
        for (const [type, payload, status] of hasBody ? bodies : []) {
            const reply = await student.inject({
                ...requestFor(api.app, name, inputs[name]),
                headers: { 'content-type': type },
                payload,
            });
            expect(reply.statusCode, name).toBe(status);
            expect(reply.json().error.message, name).toMatch(/\w/);
        }
    }
    expect(await snapshot()).toEqual(before);
});
