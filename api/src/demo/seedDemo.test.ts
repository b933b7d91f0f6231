import { addDays, instantAt, localDate } from '@study-timer-friends/rules';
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

it.each([
    [0, '00:01'],
    [6, '23:50'],
])('fills every screen with samples on day %i at %s', async (day, time) => {
    const now = instantAt(addDays('2027-03-01', day), time, zone);
    const { call } = await signInToDemo(now, true);

    const { items } = await call('getDivision');
    expect(items).toHaveLength(21);
    for (const { nickname } of items)
        expect(nickname).toMatch(/^Demo$| \(sample\)$/);
    const exams = (await call('listExams')).items;
    for (const { id } of (await call('getMe')).subjects) {
        const exam = exams.findLast(({ subjectId }) => subjectId === id);
        expect(Date.parse(exam!.date)).toBeGreaterThan(now);
        const board = await call('getSubjectBoard', { subjectId: id });
        expect(board.open).toBe(true);
    }
    expect((await call('getLastWeek')).result?.size).toBe(21);
    expect((await call('getUniversityBoard')).items).toHaveLength(3);
    expect((await call('listSquads')).items).toMatchObject([
        { memberCount: 5, studyingCount: 1 },
    ]);
    const date = localDate(now, zone);
    expect((await call('listTasks', { date })).items).toHaveLength(3);
});

it('has no samples in any other mode', async () => {
    expect((await signInToDemo(Date.now(), false)).isNew).toBe(true);
});
