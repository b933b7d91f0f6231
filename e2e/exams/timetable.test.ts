import { formatDate } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { at } from '../../testing/clock';
import { CHEMISTRY, PHYSICS, type Student } from '../../testing/students';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const HSC_2026 = [
    ['English Advanced, Paper 1', '2026-10-13', '09:50'],
    ['English Advanced, Paper 2', '2026-10-14', '09:25'],
    ['Modern History, Written exam', '2026-10-16', '09:25'],
    ['Mathematics Advanced, Written exam', '2026-10-19', '09:20'],
    ['Mathematics Extension 1, Written exam', '2026-10-23', '13:50'],
    ['Chemistry, Written exam', '2026-10-30', '09:25'],
] as const;

test('the user enters the 2026 HSC in 5 taps a paper, and the countdown follows the clock', async () => {
    await world.setNow(at('2026-09-21 16:00'));
    const courses = [
        'english-advanced',
        'modern-history',
        'mathematics-advanced',
        'mathematics-extension-1',
        'chemistry',
    ];
    const student = await world.student('Finalist', {
        subjectIds: courses.map((course) => `hsc-${course}`),
    });
    const phone = await student.phone({ locale: 'en-AU' });
    await phone.tap(/^Add your exam dates/);
    for (const [paper, date, time] of HSC_2026) {
        phone.taps = 0;
        await phone.tap(new RegExp(`^${paper}`));
        await phone.type('Date', date);
        await phone.tap('Add a start time');
        await phone.type('Starts', time);
        await phone.tap('Save');
        expect(phone.taps).toBeLessThanOrEqual(5);
    }
    await phone.tap('Done');
    await expect
        .poll(async () => (await student.ask('GET /exams')).items)
        .toHaveLength(6);

    await phone.tab('Progress');
    await phone.tap('Next month');
    await phone.tap('13 October, no study, exam');
    await phone.see('Coming up');
    await phone.back();
    await phone.tab('Focus');

    for (const [now, next] of [
        [
            '2026-10-13 11:28',
            /English Advanced Paper 1 Next exam · Today 9:50 am$/,
        ],
        [
            '2026-10-13 12:00',
            /English Advanced Paper 2 Next exam · Tomorrow 9:25 am$/,
        ],
        ['2026-10-14 12:00', /^2 days Modern History Next exam/],
        [
            '2026-10-23 15:58',
            /Mathematics Extension 1 Next exam · Today 1:50 pm$/,
        ],
        ['2026-10-23 16:00', /^7 days Chemistry Next exam/],
        ['2026-10-30 12:30', /^Your exams are done/],
    ] as const) {
        await world.setNow(at(now));
        await phone.role('button', next).waitFor();
    }
    expect(await phone.text('Add your exam dates').count()).toBe(0);
});

test('a practice paper runs 5 minutes and 3 hours through a kill with no network, and keeps its mark', async () => {
    const student = await world.student('Practiser');
    const paper = {
        name: 'Written exam',
        date: world.date('Fri+1'),
        readingMin: 5,
        workingMin: 180,
    };
    await student.ask('POST /exams', {
        ...paper,
        id: randomUUID(),
        subjectId: CHEMISTRY,
    });
    const phone = await student.phone();
    await phone.tap(/Next exam/);
    await phone.role('button', 'Practise Chemistry').waitFor();

    // The user's week and their timetable are on the device before the network goes.
    await expect
        .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
        .toMatch(/(?=.*Written exam)(?=.*history)/);
    await phone.cutApi();
    await phone.tap('Practise Chemistry');
    await phone.see('Reading time');
    await world.pass(5);
    await phone.see('Writing time');
    await phone.kill();
    await world.pass(176);
    await phone.open();
    expect(await phone.digits()).toMatch(/^03:\d\d$/);
    expect(await phone.text(/^Over 3 hours/).count()).toBe(0);
    await phone.tap('Finish');
    await phone.see('Finish before pens down?');
    await phone.tap('Cancel');
    await world.pass(4);
    await phone.see('Pens down');
    await phone.tap('Finish');
    await phone.see('+30 points');
    await phone.tap(/^Add your mark/);
    await phone.type('Mark', '78');
    await phone.tap('Save');
    await phone.see('78 out of 100');

    await phone.context.unrouteAll();
    await phone.page.reload();
    await expect.poll(student.points).toBe(30);
    await expect
        .poll(async () => (await student.ask('GET /practice-papers')).items)
        .toMatchObject([{ mark: { score: 78, outOf: 100 } }]);
    await phone.tap('Done');
    await phone.tap(/Next exam/);
    await phone.tab('Subjects');
    await phone.tap(
        /Chemistry 3 h 5 min in the last 14 days Last studied today$/
    );
    await phone.role('img', 'Practice marks, oldest first: 78%').waitFor();
    await phone.tap(/^Practice paper .* 3 h 5 min 78% 78\/100$/);
    await phone.tap('Delete paper');
    await phone.tap('Delete');
    await phone.notSee('1 done');
    await expect
        .poll(() => student.ask('GET /practice-papers'))
        .toEqual({ items: [] });
    expect(await student.points()).toBe(30);
});

test('Focus shows both papers of a double day, and suggests by 14 days and not by the week', async () => {
    const student = await world.student('Planner');
    await student.study('Wed 08:00', 360);
    await world.goTo('Mon+1 16:00');
    await student.study('Mon+1 15:00', 20, 1);
    for (const [subjectId, startTime] of [
        [CHEMISTRY, '09:25'],
        [PHYSICS, '13:50'],
    ]) {
        const date = world.date('Mon+2');
        await student.ask('POST /exams', {
            id: randomUUID(),
            subjectId,
            name: 'Trial',
            date,
            startTime,
        });
    }
    const phone = await student.phone();
    await phone.role('button', /^7 days Chemistry Trial Next exam/).waitFor();
    await phone.role('button', /^7 days Physics Trial Then/).waitFor();
    await phone.see('Study Physics next Exam in 7 days · 20 min in 14 days');
    await phone.tap('Start');
    await phone.role('heading', 'Physics').waitFor();
    await phone.tap('Discard');

    await phone.tap('Biology', 'radio');
    await phone.page.reload();
    await phone.see(/^Study Physics next/);
    expect(await phone.role('radio', 'Biology').isChecked()).toBe(true);
    await world.goTo('Tue+1 08:00');
    await expect
        .poll(() => phone.role('radio', 'Physics').isChecked())
        .toBe(true);
});

const addExam = ({ ask }: Student, details: object) =>
    ask('POST /exams', {
        id: randomUUID(),
        subjectId: CHEMISTRY,
        name: 'Test',
        kind: 'assessment',
        date: world.date('Wed'),
        ...details,
    });

test.each([
    ['no start time', {}, 'Wed 19:00'],
    ['no working time', { startTime: '09:00' }, 'Wed 20:00'],
])(
    'today’s test with %s is done by the evening, and tomorrow’s trial comes next',
    async (_, details, evening) => {
        await world.goTo('Wed 07:00');
        const student = await world.student(`Evening ${evening.slice(4, 6)}`);
        await addExam(student, details);
        await addExam(student, {
            subjectId: PHYSICS,
            kind: 'trial',
            name: 'Written exam',
            date: world.date('Thu'),
            startTime: '09:00',
        });
        const phone = await student.phone();
        await phone.see('Study Chemistry next Its assessment is today');
        await world.goTo(evening);
        await phone.see('Study Physics next Its exam is tomorrow');
        await phone
            .role('button', /Physics Trial Next exam · Tomorrow 09:00$/)
            .waitFor();
        expect(
            await phone.text(/Today/).filter({ hasText: 'Next' }).count()
        ).toBe(0);
    }
);

test('a paper that is marked as sat takes its result at once, on the laptop too', async () => {
    await world.goTo('Wed 11:00');
    const student = await world.student('Early');
    await addExam(student, {});
    const [phone, laptop] = [await student.phone(), await student.phone()];
    await laptop.see(/^Next assessment/);
    await phone.tap(/Next assessment/);
    await phone.tap(/Chemistry Test Today$/);
    await phone.tap('I’ve sat this', 'switch');
    await phone.type('Mark', '21');
    await phone.type('Out of', '20');
    await phone.tap('Save');
    await phone.see('The mark must be from 0 to 20.');
    await phone.type('Mark', '18');
    await phone.tap('Save');
    await phone.role('button', /^Chemistry Test .* 90% 18\/20$/).waitFor();
    await laptop.see('Add your next dates');
    await laptop.tap('Dismiss: Add your next dates');
    await laptop.notSee('Add your next dates');
});

test('sat papers are known as sat and make a short list, and old study keeps its date', async () => {
    const student = await world.student('Veteran');
    await student.study('Mon-2 09:00', 30);
    for (let number = 1; number <= 35; number += 1) {
        await addExam(student, {
            name: `Task ${number}`,
            date: world.date('Mon'),
            workingMin: 50,
        });
    }
    await addExam(student, {
        kind: 'final',
        name: 'Written exam',
        date: world.date('Tue'),
        workingMin: 180,
    });
    const phone = await student.phone();
    await phone.tap('Length: Open');
    expect(await phone.text(/^(Task|Practise|Written)/).count()).toBe(0);
    await phone.tap('Cancel');

    await phone.tab('Progress');
    await phone.tap('Exams and marks');
    await phone.role('button', 'Show earlier results 32').waitFor();
    expect(
        await phone.page.getByRole('button', { name: 'Add mark' }).count()
    ).toBe(4);
    expect(await phone.role('button', /^Practise/).count()).toBe(0);
    await phone.tap('Add papers');
    await phone.role('button', /^Physics, Written exam, Final/).waitFor();
    await phone
        .role('button', /^Chemistry, Written exam, Sat on Tue/)
        .waitFor();
    expect(
        await phone.role('button', /^Chemistry, Written exam, Final/).count()
    ).toBe(0);
    await phone.back();

    await phone.tab('Subjects');
    const last = `Last studied ${formatDate(world.date('Mon-2'), 'ddd D MMM')}`;
    await phone.tap(`Chemistry No study in the last 14 days ${last}`);
    await phone.see(last);
});

test('last November’s final does not end this year', async () => {
    const student = await world.student('Returning');
    await addExam(student, { kind: 'final', name: 'Exam', date: '2026-11-10' });
    const phone = await student.phone();
    await phone.see('Add your next dates');
    await phone.tab('Progress');
    await phone.tap('Exams and marks');
    await phone.see('Nothing coming up');
});

test.each([
    ['Junior', { yearGroup: 8, subjectIds: ['ac-science'] }],
    ['Friendly', { segment: 'friends' }],
])('%s meets none of it unasked', async (nickname, answers) => {
    const student = await world.student(nickname, answers);
    await student.study('Wed 09:00', 30);
    const phone = await student.phone();
    await phone.see('5 points this week');
    expect(await phone.text(/exam|dates/i).count()).toBe(0);
    await phone.tab('Progress');
    await phone.see('By subject');
    expect(await phone.text(/exam|Your year/i).count()).toBe(0);
});
