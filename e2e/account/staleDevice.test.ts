import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { CHEMISTRY, PHYSICS } from '../../testing/students';
import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

function callsOf(phone: Phone, path: string) {
    const methods: string[] = [];
    phone.page.on('request', (request) => {
        if (new URL(request.url()).pathname === path)
            methods.push(request.method());
    });
    return methods;
}

test('A changes nickname and school, B unticks a subject, and both are kept', async () => {
    const student = await world.student('Stale');
    const [a, b] = [await student.phone(), await student.phone()];
    await b.tap('Settings');
    await b.tap(/^Subjects/);

    await a.tap('Settings');
    await a.tap(/^Studies/);
    await a.type('Nickname', 'Fresh');
    await a.tap('Continue');
    await a.type('Find your school', 'james ruse');
    await a.tap(/^James Ruse/);
    await a.tap('English Advanced', 'checkbox');
    await a.tap('Save 4 subjects');
    await a.role('button', 'Nickname Fresh').waitFor();

    await b.tap('Biology', 'checkbox');
    await b.tap('Save 2 subjects');
    for (const phone of [b, a]) {
        await phone.role('button', 'Subjects 3').waitFor();
        await phone.role('button', 'Nickname Fresh').waitFor();
        await phone.see(/^Year 12, James Ruse/);
    }
    expect((await student.ask('GET /me')).subjects).toMatchObject([
        { id: CHEMISTRY },
        { id: PHYSICS },
        { name: 'English Advanced' },
    ]);
});

test('a switch reaches the user’s other device at once, even in another zone, for one fetch', async () => {
    const student = await world.student('Private');
    const a = await student.phone();
    const b = await student.phone({ timezoneId: 'Australia/Perth' });
    await expect
        .poll(() => student.ask('GET /me'))
        .toMatchObject({ timezone: 'Australia/Perth' });
    await a.tap('Settings');
    await b.tap('Settings');
    await a.untilQuiet();
    const calls = callsOf(a, '/me');
    await a.tap('Share weekly totals', 'switch');
    await expect
        .poll(() => b.role('switch', 'Share weekly totals').isChecked())
        .toBe(false);
    await expect.poll(() => calls).toContain('GET');
    await a.untilQuiet();
    expect(calls).toEqual(['PATCH', 'GET']);
});

test('a sheet that was left open changes only what the user changed in it', async () => {
    const student = await world.student('Sheet');
    const phone = await student.phone();
    const [id, date] = [randomUUID(), world.date('Wed')];
    await phone.tab('Plan');
    await phone.see('Nothing planned yet');
    await student.ask('POST /tasks', { id, date, title: 'Essay' });
    await phone.tap('Edit Essay');
    await student.ask(`PATCH /tasks/${id}`, { title: 'Essay plan' });
    await phone.tap('Physics', 'radio');
    await phone.tap('Save');
    await expect
        .poll(() => student.ask(`GET /tasks?date=${date}`))
        .toMatchObject({
            items: [{ title: 'Essay plan', subjectId: PHYSICS }],
        });

    await phone.tap('Settings');
    await phone.tap(/^Nickname/);
    await student.ask('PATCH /me', { nickname: 'Newer' });
    await phone.tap('Save');
    await phone.role('button', 'Nickname Newer').waitFor();
});

test('a note that the user has saved gives way to a newer one from another device', async () => {
    const student = await world.student('Noted');
    const phone = await student.phone();
    await world.timeSession(phone, 30);
    await phone.type('Note', 'Acids');
    await expect.poll(student.sessions).toMatchObject([{ note: 'Acids' }]);
    const [session] = await student.sessions();
    await student.ask(`PATCH /sessions/${session!.id}`, { note: 'Bases' });
    await expect.poll(() => phone.field('Note').inputValue()).toBe('Bases');
    await phone.tap('Done');
    await phone.tab('Progress');
    await phone.role('button', /^Chemistry 16:00–16:30 Bases/).waitFor();
    expect(await student.sessions()).toMatchObject([{ note: 'Bases' }]);
});
