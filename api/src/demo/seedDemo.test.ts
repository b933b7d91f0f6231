import {
    addDays,
    daysBetween,
    instantAt,
    mondayOfWeekKey,
    percentOf,
    weekKeyOf,
    yearOf,
} from '@study-timer-friends/rules';
import { expect, it, onTestFinished } from 'vitest';

import { buildServer } from '@/server';

import { createClient } from '../../test/client';
import { openTestDatabase } from '../../test/database';
import { DEMO_EMAIL } from './sampleData';

const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;

async function signInToDemo(now: number, demo: boolean) {
    const { database, discard } = await openTestDatabase();
    const app = await buildServer({
        database,
        clock: () => now,
        codeDelivery: { kind: 'fixed' },
        demo,
    });
    onTestFinished(() => app.close().then(discard));
    await app.ready();
    const input = { email: DEMO_EMAIL, code: '000000' };
    await createClient(app).call('requestCode', input);
    const { token, isNew } = await createClient(app).call('verifyCode', input);
    return { ...createClient(app, token), isNew };
}

type Call = Awaited<ReturnType<typeof signInToDemo>>['call'];

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

async function everyPage<Item>(
    read: (
        cursor?: string
    ) => Promise<{ items: Item[]; nextCursor: string | null }>,
    cursor?: string
): Promise<Item[]> {
    const { items, nextCursor } = await read(cursor);
    return nextCursor
        ? [...items, ...(await everyPage(read, nextCursor))]
        : items;
}

const sessionsOf = (call: Call) =>
    everyPage((cursor) => call('listSessions', { cursor }));
const weeksOf = (call: Call) =>
    everyPage((cursor) => call('listWeeks', { cursor }));

async function expectThisWeek(call: Call, today: string) {
    const { items } = await call('getDivision');
    expect(items).toHaveLength(21);
    for (const { nickname } of items)
        expect(nickname).toMatch(/^Demo$| \(sample\)$/);
    for (const { id } of (await call('getMe')).subjects) {
        const board = await call('getSubjectBoard', { subjectId: id });
        expect(board.open).toBe(true);
    }
    expect((await call('getLastWeek')).result?.size).toBe(21);
    expect((await call('getUniversityBoard')).items).toHaveLength(3);
    expect((await call('listSquads')).items).toMatchObject([
        { memberCount: 5, studyingCount: 1 },
    ]);
    expect((await call('listTasks', { date: today })).items).toHaveLength(3);
}

async function expectYearOfStudy(call: Call, today: string) {
    const byDate = new Map<string, number>();
    for (const year of [yearOf(today) - 1, yearOf(today)]) {
        const { minutes } = await call('getStudyYear', { year });
        for (const [date, ofSubject] of Object.values(minutes).flatMap((days) =>
            Object.entries(days)
        ))
            byDate.set(date, (byDate.get(date) ?? 0) + ofSubject);
    }
    const days = (count: number, endingDaysAgo = 1) =>
        Array.from(
            { length: count },
            (_, day) => byDate.get(addDays(today, -endingDaysAgo - day)) ?? 0
        );

    // A year's total counts a minute once, so any overlap would show here.
    const sessions = await sessionsOf(call);
    expect(sum([...byDate.values()])).toBe(
        sum(sessions.map(({ durationMin }) => durationMin))
    );
    expect(sessions[0]!.localDate <= today).toBe(true);
    expect(daysBetween(sessions.at(-1)!.localDate, today)).toBeGreaterThan(350);
    expect(byDate.size).toBeGreaterThan(240);
    expect(byDate.size).toBeLessThan(330);
    expect(sum(days(28))).toBeGreaterThan(1.5 * sum(days(28, 330)));

    const dotSizes = days(12 * 7).map(
        (minutes) =>
            [1, 60, 120, 240].filter((least) => minutes >= least).length
    );
    expect(new Set(dotSizes).size).toBe(5);

    const july = yearOf(addDays(today, -230));
    const fortnightTo = (day: string) =>
        sum(days(14, daysBetween(`${july}-${day}`, today)));
    expect(fortnightTo('07-18')).toBeLessThan(fortnightTo('08-02'));
}

async function expectPastWeeks(call: Call, today: string) {
    const weeks = await weeksOf(call);
    const timed = (await sessionsOf(call)).filter(
        ({ source }) => source === 'timed'
    );
    expect(weeks.length).toBeGreaterThanOrEqual(50);
    expect(
        daysBetween(mondayOfWeekKey(weeks[11]!.weekKey), today)
    ).toBeLessThan(13 * 7);
    for (const { weekKey, points, size, offBoards } of weeks) {
        const ofWeek = timed.filter(
            (one) => weekKeyOf(one.localDate) === weekKey
        );
        const minutes = sum(ofWeek.map(({ durationMin }) => durationMin));
        expect(points).toBe(Math.floor(minutes / 6));
        expect(size).toBeGreaterThan(3);
        expect(offBoards).toBeNull();
    }
    expect(new Set(weeks.map(({ tier }) => tier)).size).toBeGreaterThan(3);
    expect(new Set(weeks.map(({ rank }) => rank)).size).toBeGreaterThan(5);
    expect(weeks.some(({ personalBest }) => personalBest)).toBe(true);
}

async function expectExamYear(call: Call, today: string) {
    const exams = (await call('listExams')).items;
    const papers = (await call('listPracticePapers')).items;
    for (const { kind, date, mark } of exams) {
        expect(date > today).toBe(kind === 'final');
        expect(mark === null).toBe(kind === 'final');
    }
    for (const { id } of (await call('getMe')).subjects) {
        const kinds = exams
            .filter(({ subjectId }) => subjectId === id)
            .map(({ kind }) => kind);
        expect(new Set(kinds)).toEqual(
            new Set(['assessment', 'trial', 'final'])
        );
        const percents = papers.flatMap(({ subjectId, mark }) =>
            subjectId === id && mark ? [percentOf(mark)] : []
        );
        expect(percents.length).toBeGreaterThan(3);
        expect(percents[0]).toBeGreaterThan(percents.at(-1)!);
    }
    expect(papers[0]).toMatchObject({ date: addDays(today, -1), mark: null });
    expect(
        new Set(papers.map(({ sessionId }) => sessionId === null)).size
    ).toBe(2);
}

it.each([
    ['late September', '2027-09-23', '17:00'],
    ['a Sunday night in mid-January', '2027-01-17', '23:50'],
    ['a week’s first minutes', '2027-03-01', '00:01'],
    ['a leap day', '2028-02-29', '12:00'],
])('fills every screen with a school year, on %s', async (_, today, time) => {
    const { call } = await signInToDemo(instantAt(today, time, zone), true);
    await expectThisWeek(call, today);
    await expectYearOfStudy(call, today);
    await expectPastWeeks(call, today);
    await expectExamYear(call, today);
});

it('has the same year at each start', async () => {
    async function seededYear() {
        const now = instantAt('2027-06-07', '00:10', zone);
        const { call } = await signInToDemo(now, true);
        const { items } = await call('listPracticePapers');
        return {
            study: await call('getStudyYear', { year: 2027 }),
            weeks: await weeksOf(call),
            papers: items.map(({ date, mark }) => ({ date, mark })),
        };
    }
    expect(await seededYear()).toEqual(await seededYear());
});

it('has no samples in any other mode', async () => {
    expect((await signInToDemo(Date.now(), false)).isNew).toBe(true);
});
