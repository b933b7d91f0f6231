import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { CHEMISTRY } from '../../testing/students';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('dropping a subject with records asks where they go, and that can wait', async () => {
    const student = await world.student('Interstate', {
        subjectIds: [CHEMISTRY],
    });
    await student.study('Wed 09:00', 60);
    const paper = {
        subjectId: CHEMISTRY,
        name: 'Trial',
        date: world.date('Tue'),
        mark: { score: 7, outOf: 10 },
    };
    await student.ask('POST /exams', { ...paper, id: randomUUID() });
    await student.ask('POST /practice-papers', { ...paper, id: randomUUID() });
    await student.ask('PATCH /me', { schoolState: 'VIC' });
    async function filedUnder() {
        const lists = await Promise.all(
            ['sessions', 'exams', 'practice-papers'].map((path) =>
                student.ask(`GET /${path}`)
            )
        );
        return [...new Set(lists.map(({ items }) => items[0].subjectId))];
    }
    const phone = await student.phone();
    await phone.tap('Settings');
    await phone.tap(/^Subjects/);
    await phone.tap('Chemistry HSC', 'checkbox');
    await phone.tap('Physics', 'checkbox');
    await phone.tap('Save 1 subject');
    await phone.see('Move the records of Chemistry?');
    await phone.tap('Physics', 'radio');
    await phone.tap('Move records');
    await phone.role('heading', 'Settings').waitFor();
    expect(await filedUnder()).toEqual(['vce-physics']);

    // That was the wrong one.
    await phone.tap(/^Subjects/);
    await phone.tap('Physics', 'checkbox');
    await phone.tap('Chemistry', 'checkbox');
    await phone.tap('Save 1 subject');
    await phone.tap('Don’t move them');
    await phone.tap(/^Subjects/);
    expect(await filedUnder()).toEqual(['vce-physics']);
    await phone.tap('Move the records of Physics');
    await phone.tap('Chemistry', 'radio');
    await phone.tap('Move records');
    await phone.notSee('Dropped');
    expect(await filedUnder()).toEqual(['vce-chemistry']);
    await phone.back();
    await phone.tap('Exams');
    await phone.role('button', /^Chemistry Trial .* 7\/10$/).waitFor();
});

test('Science in WA leads to the likely courses first, or to any other, and a running timer follows', async () => {
    const student = await world.student('Westerner', {
        schoolState: 'WA',
        yearGroup: 10,
        subjectIds: ['ac-science'],
    });
    const phone = await student.phone();
    await phone.tap('Start');
    await world.pass(30);
    await phone.tap('Hide timer');
    await phone.tap('Settings');
    await phone.tap(/^Subjects/);
    await phone.tap('Year 11', 'radio');
    await phone.tap(/Not a Year 11 course in WA/);
    const offers = await phone.page
        .getByRole('dialog')
        .getByRole('button')
        .allInnerTexts();
    expect(offers.slice(0, 5)).toEqual([
        'Biology',
        'Chemistry',
        'Human Biology',
        'Physics',
        'Psychology',
    ]);
    await phone.tap('Another course');
    await phone.type('Search courses', 'avia');
    await phone.tap('Aviation');
    await phone.tap('Save 1 subject');
    await phone.see(/^Year 11, /);
    await phone.back();
    await phone.tap(/^Show timer/);
    await phone.tap('Finish');
    await expect
        .poll(student.sessions)
        .toMatchObject([{ subjectId: 'wace-aviation', durationMin: 30 }]);
    await phone.see('Aviation');
});

test('Back after renaming a unit asks first, whichever Back it is', async () => {
    const student = await world.student('Renamer', {
        segment: 'university',
        universityId: 'unsw',
        units: ['Algerba'],
    });
    const phone = await student.phone();
    async function rename(from: string, to: string) {
        await phone.tap(/^Units/);
        await phone.tap(`Rename ${from}`);
        await phone.type('New name', to);
        await phone.tap('Rename');
        await phone.see(to);
    }
    await phone.tap('Settings');
    await rename('Algerba', 'Algebra');
    await phone.back();
    await phone.tap('Keep editing');
    await phone.page.evaluate(() => history.back());
    await phone.see('Leave without saving?');
    await phone.tap('Keep editing');
    await phone.tap('Save units');
    await rename('Algebra', 'Mistake');
    await phone.back();
    await phone.tap('Discard changes');
    await phone.role('heading', 'Settings').waitFor();
    expect(phone.page.url()).toMatch(/settings$/);
    expect((await student.ask('GET /me')).subjects).toMatchObject([
        { name: 'Algebra' },
    ]);
});
