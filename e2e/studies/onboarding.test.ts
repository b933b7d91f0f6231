import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

import { createCatalogueService } from '@/services/studies/catalogue';
import { readSchoolList } from '@/services/studies/lists/schoolList';

import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const ACARA_LIST = fileURLToPath(
    new URL(
        '../../../shared/catalogue/acara/australian-schools-list.xlsx',
        import.meta.url
    )
);

const world = setUpWorld();

async function introduce(nickname: string, segment: RegExp) {
    const phone = await world.phone();
    await phone.signIn(` ${nickname}@Example.com `);
    await phone.tap(segment, 'radio');
    await phone.type('Nickname', nickname);
    await phone.tap('Continue');
    return phone;
}

async function chips(phone: Phone) {
    await phone.role('button', 'Start').waitFor();
    return phone.page
        .getByRole('radio')
        .evaluateAll((all) => all.map((chip) => chip.ariaLabel));
}

async function pickHscSubjects(phone: Phone, school: RegExp) {
    await phone.type('Find your school', 'james ruse');
    await phone.tap(school);
    await phone.tap('Year 12', 'radio');
    await phone.tap('English Advanced', 'checkbox');
    await phone.tap('Chemistry', 'checkbox');
    await phone.type('Search subjects', 'ext 1');
    await phone.tap('Mathematics Extension 1', 'checkbox');
    await phone.tap('Save 3 subjects');
    expect(await chips(phone)).toEqual([
        'English Advanced',
        'Chemistry',
        'Mathematics Extension 1',
    ]);
}

test('Welcome to a running timer with three subjects, in at most 12 taps', async () => {
    const phone = await world.phone();
    await phone.see(/printed in its terminal/);
    await phone.signIn('first@example.com');
    await phone.tap(/^High school/, 'radio');
    await phone.type('Nickname', 'First');
    await phone.tap('Continue');
    await phone.type('Find your school', 'james ruse');
    await phone.tap(/^James Ruse/);
    await phone.tap('Year 12', 'radio');
    const subjects = ['English Advanced', 'Mathematics Advanced', 'Chemistry'];
    for (const subject of subjects) await phone.tap(subject, 'checkbox');
    await phone.tap('Save 3 subjects');
    expect(await chips(phone)).toEqual(subjects);
    await phone.tap('Start');
    expect(await phone.digits()).toMatch(/^00:0\d$/);
    expect(phone.taps).toBeLessThanOrEqual(12);
});

test('a school from ACARA’s own list', async ({ skip }) => {
    skip(!existsSync(ACARA_LIST), 'ACARA’s list is not beside this checkout');
    const catalogue = createCatalogueService(world.server.database);
    await catalogue.importSchools(await readSchoolList(ACARA_LIST));
    const phone = await introduce('Imported', /^High school/);
    await pickHscSubjects(
        phone,
        /^James Ruse Agricultural High School Carlingford, NSW/
    );
});

test('the university path keeps a unit that was typed but not added', async () => {
    const phone = await introduce('Undergrad', /^University/);
    await phone.type('Find your university', 'unsw');
    await phone.tap(/New South Wales/);
    await phone.type('Name a unit', 'COMP1511');
    await phone.tap('Add unit');
    await phone.type('Name a unit', 'comp 1511');
    await phone.tap('Add unit');
    await phone.see('You already have comp 1511.');
    await phone.type('Name a unit', 'Contracts');
    await phone.tap('Save units');
    expect(await chips(phone)).toEqual(['COMP1511', 'Contracts']);
});

test('a new student’s usual papers are on the device before the network goes', async () => {
    const phone = await introduce('Prepared', /^High school/);
    await pickHscSubjects(phone, /^James Ruse/);
    await phone.untilQuiet();
    await phone.context.setOffline(true);
    await phone.tap(/^Add your exam dates/);
    await phone.tap(/^Chemistry, Written exam/);
    expect(await phone.field('Working, min').inputValue()).toBe('180');
});

test('the friends path has no set-up, and a returning account opens on Focus', async () => {
    expect(
        await chips(await introduce('Friend', /^Studying with friends/))
    ).toEqual(['General study']);
    const second = await world.phone();
    await second.signIn('friend@example.com');
    expect(await chips(second)).toEqual(['General study']);
});

test('an unlisted school, a subject of the user’s own, and going back without loss', async () => {
    const phone = await introduce('Remote', /^High school/);
    await phone.tap('My school isn’t listed');
    await phone.type('School name', 'Sample Hills College');
    await phone.tap('VIC', 'radio');
    await phone.tap('Use this school');
    await phone.tap('Year 11', 'radio');
    await phone.type('Search subjects', 'methods');
    await phone.tap('Mathematical Methods', 'checkbox');
    await phone.tap('Add your own subject');
    await phone.type('Subject name', 'Debating');
    await phone.tap('Add');
    await phone.back();
    await phone.back();
    expect(await phone.field('Nickname').inputValue()).toBe('Remote');
    await phone.tap('Continue');
    await phone.tap(/^Sample Hills College/);
    await phone.tap('Save 2 subjects');
    expect(await chips(phone)).toEqual(['Mathematical Methods', 'Debating']);
});

test('a TAFE student’s answers outlast a closed app and a nickname taken meanwhile', async () => {
    const phone = await introduce('Sparky', /^University/);
    await phone.type('Find your university', 'Box Hill TAFE');
    await phone.tap('My institution isn’t listed');
    await phone.tap('Use this institution');
    await phone.tap('Save units');
    await phone.see('Add at least one unit.');
    await phone.type('Name a unit', 'Wirnig');
    await phone.notSee('Add at least one unit.');
    await phone.tap('Add unit');
    await phone.tap('Rename Wirnig');
    await phone.type('New name', 'Wiring');
    await phone.tap('Rename');
    await phone.see('Wiring');

    await phone.kill();
    await phone.open();
    await phone.see('Wiring');
    await world.student('Sparky');
    await phone.tap('Save units');
    await phone.see('That nickname is taken. Try another.');
    await phone.type('Nickname', 'Sparks');
    await phone.tap('Continue');
    await phone.tap(/^Box Hill TAFE/);
    await phone.tap('Save units');
    expect(await chips(phone)).toEqual(['Wiring']);
});

test('an app that was closed on Your subjects opens there, with a way back and on', async () => {
    const phone = await introduce('Closer', /^High school/);
    await phone.type('Find your school', 'james ruse');
    await phone.tap(/^James Ruse/);
    await phone.tap('Year 12', 'radio');
    await phone.tap('Chemistry', 'checkbox');
    await phone.kill();
    await phone.open();
    await phone.role('button', 'Save 1 subject').waitFor();
    await phone.back();
    await phone.role('heading', 'Your school').waitFor();
    await phone.tap('Continue');
    await phone.tap('Save 1 subject');
    expect(await chips(phone)).toEqual(['Chemistry']);
});

test('Year 11 moves the user’s English, with its hours', async () => {
    const student = await world.student('Riser', {
        yearGroup: 10,
        subjectIds: ['ac-english'],
    });
    await student.study('Wed 09:00', 60);
    const phone = await student.phone();
    await phone.tap('Settings');
    await phone.tap(/^Subjects/);
    await phone.tap('Year 11', 'radio');
    await phone.tap(/Not a Year 11 course in NSW/);
    await phone.tap(/^English Advanced/);
    await phone.tap('Save 1 subject');
    await phone.see(/^Year 11, /);
    await phone.back();
    expect(await chips(phone)).toEqual(['English Advanced']);
    await phone.tab('Progress');
    await phone.role('button', /^English Advanced 09:00–10:00/).waitFor();
});

test('a wrong code, a pasted code and a taken nickname', async () => {
    await world.student('Taken');
    const phone = await world.phone();
    await phone.type('E-mail', 'not an address');
    await phone.tap('Send code');
    await phone.see(/Enter an e-mail address/);
    await phone.type('E-mail', 'careless@example.com');
    await phone.tap('Send code');
    await phone.field('Sign-in code').waitFor();
    const first = world.server.codeFor('careless@example.com');
    await phone.type('Sign-in code', first === '111111' ? '222222' : '111111');
    await phone.see(/That code is not right/);
    await phone.tap('Send a new code');
    await phone.see(/^A new code is on its way/);
    const code = world.server.codeFor('careless@example.com');
    await phone.type(
        'Sign-in code',
        `Code: ${code.slice(0, 3)} ${code.slice(3)}\n`
    );
    await phone.type('Nickname', 'TAKEN');
    await expect
        .poll(() => phone.page.getByRole('alert').allInnerTexts())
        .toContain('That nickname is taken. Try another.');
});

test('changing subjects and segment later keeps the user’s history', async () => {
    const student = await world.student('Mover');
    await student.study('Wed 09:00', 60);
    const phone = await student.phone();
    await phone.tap('Settings');
    await phone.tap(/^Subjects/);
    await phone.tap('Chemistry', 'checkbox');
    await phone.tap('Save 2 subjects');
    await phone.tap('Don’t move them');
    await phone.tap(/^Studies/);
    await phone.tap(/^Studying with friends/, 'radio');
    await phone.tap('Continue');
    await phone.see(/^This clears your school, year and subjects/);
    expect((await student.ask('GET /me')).segment).toBe('highschool');
    await phone.tap('Clear and switch');
    await phone.role('button', 'Studies Studying with friends').waitFor();
    await phone.back();
    expect(await chips(phone)).toEqual(['General study']);
    await phone.see('10 points this week');
    await phone.tab('Progress');
    await phone.role('button', /^Chemistry 09:00–10:00/).waitFor();
});
