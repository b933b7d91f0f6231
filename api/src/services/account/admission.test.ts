import { expect, it } from 'vitest';

import { readSettings } from '@/cli/settings';

import { createClient, listOperations } from '../../../test/client';
import { furnishedStudent } from '../../../test/everyRoute';
import { setUpApi } from '../../../test/harness';

const api = setUpApi();

const listOf = (ALLOWED_EMAIL_DOMAINS: string) =>
    readSettings({ ALLOWED_EMAIL_DOMAINS }).ALLOWED_EMAIL_DOMAINS;

const schoolServer = () =>
    api.secondServer({
        allowedAddresses: listOf(' @School.edu.au, Tutor@Gmail.com,'),
    });

it.each([
    ['Mia@SCHOOL.edu.au', '200'],
    ['tutor@gmail.com', '200'],
    ['other@gmail.com', '403 address_not_allowed'],
    ['mia@sub.school.edu.au', '403 address_not_allowed'],
    ['mia@myschool.edu.au', '403 address_not_allowed'],
    ['school.edu.au@example.com', '403 address_not_allowed'],
])(
    'answers %s with %s, at both steps of signing in',
    async (email, outcome) => {
        const client = createClient(await schoolServer());
        expect(await client.outcome('requestCode', { email })).toBe(outcome);
        await createClient(api.app).call('requestCode', { email });
        expect(
            await client.outcome('verifyCode', { email, code: '000000' })
        ).toBe(outcome);
    }
);

it('says which domain to use, and names nobody’s address', async () => {
    const reply = await createClient(await schoolServer()).send('requestCode', {
        email: 'mia@example.com',
    });
    expect(reply.json().error.message).toBe(
        'Use your address that ends in @school.edu.au.'
    );
});

it('lets an account that is shut out only export, sign out and delete', async () => {
    const { student, inputs } = await furnishedStudent(api);
    const server = await schoolServer();
    const client = createClient(server, student.token);
    await expect(student.connect(server)).rejects.toThrow(
        'address_not_allowed'
    );

    for (const { name, isOpen } of listOperations(api.app)) {
        if (isOpen || name === 'deleteMe' || name === 'signOut') continue;
        const outcome = name.startsWith('export')
            ? '200'
            : '403 address_not_allowed';
        expect(await client.outcome(name, inputs[name]), name).toBe(outcome);
    }
    expect(await client.outcome('deleteMe')).toBe('204');
});

it.each([',', '*.school.edu.au', '*@school.edu.au', 'school', 'a.edu b.edu'])(
    'refuses the setting %j',
    (setting) => {
        expect(() => listOf(setting)).toThrow(
            /^ALLOWED_EMAIL_DOMAINS must list exact/
        );
    }
);
