import { parse } from 'csv-parse/sync';
import ICAL from 'ical.js';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import { at } from '../../testing/clock';
import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const METHODS = 'Mathematical Methods';
const SACS = [
    [METHODS, '2028-02-21', '42', '50'],
    ['Chemistry', '2028-02-23', '31.5', '45'],
    ['English', '2028-02-25', '24', '30'],
] as const;
const PAPERS = [
    {
        paper: 'Exam 1',
        outOf: '40',
        minutes: 75,
        scores: [24, 26, 29, 30, 33, 36],
    },
    {
        paper: 'Exam 2',
        outOf: '80',
        minutes: 135,
        scores: [40, 42, 49, 54, 56, 60],
    },
];

const goTo = (moment: string) => world.setNow(at(moment));

async function addDate(phone: Phone, row: string, date: string, time?: string) {
    await phone.tap(new RegExp(`^${row}`));
    await phone.type('Date', date);
    if (time) {
        await phone.tap('Add a start time');
        await phone.type('Starts', time);
    }
    await phone.tap('Save');
}

async function addResult(
    phone: Phone,
    title: string,
    score: string,
    outOf: string
) {
    await phone.tap(new RegExp(`^${title} .* Add mark$`));
    await phone.type('Mark', score);
    await phone.type('Out of', outOf);
    await phone.tap('Save');
}

async function download(phone: Phone, button: string) {
    const started = phone.page.waitForEvent('download');
    await phone.tap(button);
    return readFileSync(await (await started).path());
}

async function sitSacs(phone: Phone) {
    await phone.tap(/^Add your exam dates/);
    for (const [subject, date] of SACS)
        await addDate(phone, `${subject}, SAC$`, date);
    await phone.tap('Done');
    await goTo('2028-02-22 17:00');
    await phone.see('Study Chemistry next Its SAC is tomorrow');
    await phone.tap(/Chemistry SAC 1 Next SAC/);
    await goTo('2028-02-25 19:00');
    await phone.see('Nothing coming up');
    for (const [subject, , score, outOf] of SACS)
        await addResult(phone, `${subject} SAC 1`, score, outOf);
    await phone.see('31.5/45');
    await phone.back();
    await phone.see('Add your next dates');
    expect(await phone.text('Your exams are done').count()).toBe(0);
    await world.timeSession(phone, 90);
    await phone.type('Note', '=1+1, "quoted"\nand more');
    await phone.tap('Done');
}

async function sitTrials(phone: Phone) {
    await phone.tap(/^Add your next dates/);
    await addDate(phone, `${METHODS}, Trial`, '2028-08-07', '09:00');
    await addDate(phone, `${METHODS}, Trial`, '2028-08-08', '09:00');
    await phone.tap('Done');
    await phone.tap(/Methods Exam 1 trial Next exam/);
    await goTo('2028-08-10 16:00');
    await addResult(phone, `${METHODS} Exam 1 trial`, '25', '40');
    await addResult(phone, `${METHODS} Exam 2 trial`, '41', '80');
    await phone.back();
    await phone.tap(/^Add your next dates/);
    await addDate(phone, `${METHODS}, Exam 1, Final`, '2028-11-01', '09:00');
    await addDate(phone, `${METHODS}, Exam 2, Final`, '2028-11-02', '11:45');
    await addDate(phone, 'Chemistry, Written exam, Final', '2028-11-06');
    await phone.tap('Done');
}

async function openMethods(phone: Phone) {
    await phone.tap(/Next exam/);
    await phone.tab('Subjects');
    await phone.tap(/days Mathematical Methods/);
}

/** The first of each series is timed, and the rest were sat at school. */
async function sitPastPapers(phone: Phone) {
    for (const { paper, outOf, minutes, scores } of PAPERS) {
        await openMethods(phone);
        await phone.tap(new RegExp(`^Practise ${paper} 15 min reading`));
        await world.pass(minutes);
        await phone.see('Pens down');
        await phone.tap('Finish');
        await phone.see('A full paper');

        await phone.tap(new RegExp(`^Add your mark ${paper}`));
        await phone.type('Name', '2018 VCAA');
        await phone.type('Mark', String(scores[0]));
        // As the trial was.
        expect(await phone.field('Out of').inputValue()).toBe(outOf);
        await phone.tap('Save');
        await phone.see(`2018 VCAA · ${paper}`);
        await phone.tap('Done');
    }
    await goTo('2028-10-20 16:00');
    await openMethods(phone);
    for (const { paper, outOf, scores } of PAPERS) {
        for (const [index, score] of scores.slice(1).entries()) {
            await phone.tap('Add a paper I sat');
            await phone.type('Name', `${2019 + index} VCAA`);
            await phone.tap(paper, 'radio');
            expect(await phone.field('Out of').inputValue()).toBe(outOf);
            await phone.type('Date', `2028-10-1${index}`);
            if (score !== 26) await phone.type('Mark', String(score));
            await phone.tap('Save');
        }
    }
    // The oldest of those is not marked, and so leads the log.
    const first = phone.page.getByRole('button', { name: /VCAA/ }).first();
    expect(await first.innerText()).toMatch(
        /^2019 VCAA · Exam 1\s.*\sAdd mark$/
    );
    await addResult(phone, '2019 VCAA · Exam 1', '26', '40');
    await phone
        .role('img', 'Exam 1, oldest first: 60%, 65%, 73%, 75%, 83%, 90%')
        .waitFor();
    await phone
        .role('img', 'Exam 2, oldest first: 50%, 53%, 61%, 68%, 70%, 75%')
        .waitFor();
    await phone.see('12 done');
    await phone.see('5 h');
    await phone.back();
    await phone.tab('Timetable');
}

test('a VCE student lives February to November offline, syncing now and then, and takes it all away', async () => {
    await goTo('2028-02-14 16:00');
    const student = await world.student('Twelve', {
        schoolState: 'VIC',
        subjectIds: [
            'vce-mathematical-methods',
            'vce-chemistry',
            'vce-english',
        ],
    });
    const phone = await student.phone();
    await phone.untilCached('lastDates');
    async function offline(work: (phone: Phone) => Promise<void>) {
        await phone.context.setOffline(true);
        await work(phone);
        await phone.context.setOffline(false);
        const ledger = () =>
            phone.page.evaluate(
                (key) => localStorage[key],
                `account.${student.id}.ledger`
            );
        await expect.poll(ledger).toContain('"queue":[]');
        await phone.untilQuiet();
    }

    await offline(sitSacs);
    await goTo('2028-07-20 16:00');
    await offline(sitTrials);
    await goTo('2028-09-25 10:00');
    await offline(sitPastPapers);

    await phone.tap('Add to calendar');
    const calendar = ICAL.parse(
        String(await download(phone, 'Get calendar file'))
    );
    const starts = new ICAL.Component(calendar)
        .getAllSubcomponents('vevent')
        .map((event) => String(event.getFirstPropertyValue('dtstart')));
    expect(starts).toEqual([
        '2028-10-31T22:00:00Z',
        '2028-11-02T00:45:00Z',
        '2028-11-06',
    ]);
    await phone.tap('Close');
    await phone.back();

    await offline(async () => {
        await goTo('2028-11-02 16:00');
        await phone.role('button', /Chemistry Next exam/).waitFor();
        await phone.tap('Chemistry', 'radio');
        await world.timeSession(phone, 225);
        await phone.tap('Done');
        await goTo('2028-11-06 19:00');
        await phone.tap(/^Your exams are done/);
        for (const words of ['8 h 45 min', /^best week, from 30\sOct$/])
            await phone.see(words);
        expect(
            await phone.text('days studied').locator('../..').innerText()
        ).toMatch(
            /^3\sdays studied\s3 h 45\smin\s.*\s12\spractice papers\s8\s/
        );
        await phone.role('button', `${METHODS} 5 h`).waitFor();
        await phone.tap('Share sticker');
        await phone.see('3 days · 12 papers');
        expect(await phone.text(/%|\d\/\d/).count()).toBe(0);
        await phone.back();
    });
    await phone.tap('Share sticker');
    await phone.see('8 h 45 min');
    const { data } = PNG.sync.read(await download(phone, 'Download sticker'));
    const alphas = new Set(data.filter((_, index) => index % 4 === 3));
    expect([alphas.has(0), alphas.has(255)]).toEqual([true, true]);
    await phone.back();
    await phone.back();

    await phone.tab('Progress');
    await phone.tap('Previous month');
    await phone.tap('Previous month');
    await phone.tap(/^25 September/);
    await phone.see('2018 VCAA · Exam 2 · 40/80');
    await phone.back();

    await phone.tap('Settings');
    await phone.context.setOffline(true);
    await phone.tap('Export your data');
    await phone.see(/^This needs a connection/);
    await phone.tap('Close');
    await phone.context.setOffline(false);
    await phone.tap('Delete account');
    await phone.tap('Export my data first');
    const sessions = await download(phone, 'Save file');
    expect(sessions.toString()).toMatch(/^\uFEFFDate,/);
    const csv = { bom: true, columns: true } as const;
    expect(parse(sessions, csv)).toMatchObject([
        {
            Date: '2028-11-02',
            Start: '16:00',
            End: '19:45',
            Minutes: '225',
            Subject: 'Chemistry',
        },
        { Minutes: '135' },
        { Minutes: '75' },
        {
            Date: '2028-02-25',
            Start: '19:00',
            Note: '\'=1+1, "quoted"\nand more',
        },
    ]);
    await phone.tap(/^Marks/, 'radio');
    const marks = parse<Record<string, string>>(
        await download(phone, 'Save file'),
        csv
    );
    expect(marks.filter(({ Mark }) => Mark)).toHaveLength(17);
    await phone.tap(/^Everything/, 'radio');
    const account = JSON.parse(String(await download(phone, 'Save file')));
    expect([account.exams.length, account.practicePapers.length]).toEqual([
        8, 12,
    ]);
});
