import { LIMITS, MINUTE_MS, toIso } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { times } from '../../../test/client';
import { runSql } from '../../../test/database';
import { setUpApi, type Student } from '../../../test/harness';

const api = setUpApi();

describe('worked cases', () => {
    it('three sessions of 10 minutes earn 1, 2 and 2 points', async () => {
        const mia = await api.student();
        const points = [];
        for (const start of ['Tue 16:00', 'Tue 17:00', 'Tue 18:00']) {
            await mia.study(start, 10);
            points.push((await mia.division()).points);
        }
        expect(points).toEqual([1, 3, 5]);
    });

    it('4 min 59 s is saved uncounted, and 5 min counts', async () => {
        const mia = await api.student();
        expect(await mia.study('Tue 16:00', 299 / 60)).toMatchObject({
            durationMin: 4,
            counted: false,
            uncountedReason: 'too_short',
        });
        expect((await mia.division()).rank).toBeNull();
        expect((await mia.study('Tue 17:00', 5)).counted).toBe(true);
        expect(await mia.division()).toMatchObject({ minutes: 5, rank: 1 });
    });

    it('a session over midnight belongs to the day it began', async () => {
        const mia = await api.student();
        const { localDate } = await mia.study('Tue 23:00', 120);
        const next = (await mia.study('Wed 09:00', 10)).localDate;
        const minutesOn = async (date: string) => {
            const range = { from: date, to: date };
            const { items } = await mia.call('listSessions', range);
            return items.map(({ durationMin }) => durationMin);
        };
        expect(await minutesOn(localDate)).toEqual([120]);
        expect(await minutesOn(next)).toEqual([10]);
    });

    it('one over Sunday midnight scores in the old week', async () => {
        const mia = await api.student();
        api.goTo('Mon+1 00:30');
        await mia.study('Sun 23:30', 60);
        expect((await mia.call('getLastWeek')).result?.points).toBe(10);
        expect((await mia.division()).points).toBe(0);
    });

    it('one synced after its week is history only', async () => {
        const mia = await api.student();
        api.goTo('Mon+1 00:05');
        const { uncountedReason } = await mia.study('Sun 20:00', 60);
        expect(uncountedReason).toBe('synced_late');
        expect((await mia.call('getLastWeek')).result).toBeNull();
    });

    it('both sides of New Year are in 2026-W53', async () => {
        api.now = Date.parse('2027-01-03T20:00:00+11:00');
        const mia = await api.student();
        for (const date of ['2026-12-31', '2027-01-03']) {
            await mia.study('Tue 16:00', 30, {
                startedAt: `${date}T16:00:00+11:00`,
                endedAt: `${date}T16:30:00+11:00`,
            });
        }
        expect(await mia.division()).toMatchObject({
            weekKey: '2026-W53',
            points: 10,
        });
    });

    it('retries make one session', async () => {
        const mia = await api.student();
        const session = mia.session('Tue 16:00', 30);
        const replies = await times(4, () => mia.call('postSession', session));
        const { items } = await mia.call('listSessions');
        expect(items).toHaveLength(1);
        for (const reply of replies) expect(reply).toEqual(items[0]);
        expect((await mia.division()).points).toBe(5);
    });

    it.each([
        ['Tue 16:00', 'Tue 16:30'],
        ['Tue 16:30', 'Tue 16:00'],
    ])('an overlap counts once (%s, then %s)', async (first, second) => {
        const mia = await api.student();
        await mia.study(first, 60);
        await mia.study(second, 60);
        expect(await mia.division()).toMatchObject({ minutes: 90, points: 15 });
    });

    it('an end five hours ahead is cut back to its arrival', async () => {
        const mia = await api.student();
        expect(await mia.study('Wed 11:48', 312)).toMatchObject({
            durationMin: 12,
            endedAt: toIso(api.now),
        });
        expect((await mia.division()).points).toBe(2);
    });

    it('any script is saved and ranked', async () => {
        const students = [];
        for (const nickname of ['✨Mia✨', '小明同学', "'; drop--"]) {
            const answers = { segment: 'friends', nickname, units: ['中文'] };
            const student = await api.student(answers);
            const minutes = 60 - students.length;
            const { subjectName } = await student.study('Tue 16:00', minutes);
            expect(subjectName).toBe('中文');
            students.push(student);
        }
        expect((await students[2]!.board()).items).toMatchObject([
            { nickname: '✨Mia✨', rank: 1 },
            { nickname: '小明同学', rank: 2 },
            { nickname: "'; drop--", rank: 3 },
        ]);
    });
});

describe('posting a session', () => {
    it('leaves out pauses, and counts 360 minutes at most', async () => {
        const mia = await api.student();
        const pauses = [
            { from: api.iso('Mon 16:30'), to: api.iso('Mon 18:30') },
        ];
        expect(await mia.study('Mon 16:00', 180, { pauses })).toMatchObject({
            pauses,
            pausedMs: 120 * MINUTE_MS,
            durationMin: 60,
        });
        expect((await mia.study('Tue 08:00', 400)).durationMin).toBe(400);
        expect((await mia.division()).minutes).toBe(420);
    });

    it('keeps added study out of the league, and out of the future', async () => {
        const mia = await api.student();
        const added = { source: 'added' };
        const { uncountedReason } = await mia.study('Tue 16:00', 60, added);
        expect(uncountedReason).toBe('added');
        expect((await mia.division()).rank).toBeNull();
        for (const session of [
            mia.session('Wed 11:30', 60, added),
            mia.session('Mon 08:00', 601, added),
        ]) {
            expect(await mia.outcome('postSession', session)).toBe(
                '400 invalid_input'
            );
        }
    });

    it('never counts one that starts in the future', async () => {
        const mia = await api.student();
        const session = mia.session('Thu 16:00', 30);
        await mia.call('postSession', session);
        api.goTo('Fri 09:00');
        const { uncountedReason } = await mia.call('postSession', session);
        expect(uncountedReason).toBe('clock');
    });

    it('refuses an impossible span, and takes 200 pauses but no more', async () => {
        const mia = await api.student();
        const pausing = (count: number) => ({
            pauses: Array.from({ length: count }, (_, index) => ({
                from: toIso(api.at('Tue 16:00') + index * 2000),
                to: toIso(api.at('Tue 16:00') + index * 2000 + 1000),
            })),
        });
        const post = (minutes: number, rest = {}) =>
            mia.outcome('postSession', mia.session('Tue 16:00', minutes, rest));
        const reversed = { pauses: pausing(2).pauses.reverse() };
        expect(await post(-1)).toBe('400 invalid_input');
        expect(await post(30, reversed)).toBe('400 invalid_input');
        expect(await post(30, pausing(201))).toBe('400 invalid_input');
        expect(await post(30, pausing(200))).toBe('200');
        expect(await post(30, { note: '👩‍🔬'.repeat(500) })).toBe('200');
        expect(await post(30, { note: 'a'.repeat(501) })).toBe(
            '400 invalid_input'
        );
    });

    it('unlinks a deleted task', async () => {
        const mia = await api.student();
        const taskId = randomUUID();
        const task = { id: taskId, title: 'Essay', date: '2030-01-01' };
        await mia.call('createTask', task);
        expect((await mia.study('Mon 16:00', 30, { taskId })).taskId).toBe(
            taskId
        );
        await mia.call('deleteTask', task);
        await mia.study('Tue 16:00', 30, { taskId });
        const { items } = await mia.call('listSessions');
        expect(items.map((session) => session.taskId)).toEqual([null, null]);
    });

    it("lets Sunday's last session change Monday's score", async () => {
        const mia = await api.student();
        api.goTo('Mon+1 02:00');
        await mia.study('Mon+1 00:00', 60);
        const { id } = await mia.study('Sun 23:30', 60);
        expect((await mia.division()).minutes).toBe(30);
        await mia.call('updateSession', {
            id,
            endedAt: api.iso('Mon+1 00:10'),
        });
        expect((await mia.division()).minutes).toBe(50);
        await mia.call('deleteSession', { id });
        expect((await mia.division()).minutes).toBe(60);
    });
});

describe('a crowded week', () => {
    /** Five minutes on Tuesday, and copies of it that each start 1 ms later. */
    async function crowd(student: Student, count: number) {
        const first = student.session('Tue 16:00', 5);
        await student.call('postSession', first);
        await runSql(
            api.database,
            `insert into sessions (user_id, id, subject_id, started_at, ended_at,
                pauses, paused_ms, duration_min, source, local_date, week_key, timezone)
            select user_id, gen_random_uuid(), subject_id,
                started_at + step * interval '1 ms', ended_at + step * interval '1 ms',
                pauses, paused_ms, duration_min, source, local_date, week_key, timezone
            from sessions, generate_series(1, ${count - 1}) step
            where id = '${first.id}'`
        );
        return first;
    }

    it.each([1, 1149])(
        'one more on top of %i near copies leaves 5 minutes',
        async (count) => {
            const mia = await api.student();
            await crowd(mia, count);
            await mia.study('Tue 16:00', 5, {
                startedAt: toIso(api.at('Tue 16:00') + 1000),
                endedAt: toIso(api.at('Tue 16:05') + 1000),
            });
            expect((await mia.division()).minutes).toBe(5);
        }
    );

    it('refuses a session past the limit, but no retry, Take over or other week', async () => {
        const mia = await api.student();
        const first = await crowd(mia, LIMITS.sessionsPerWeek - 1);
        const post = (start: string) =>
            mia.outcome('postSession', mia.session(start, 30));
        expect(await post('Mon 08:00')).toBe('200');
        expect(await post('Mon 09:00')).toBe('409 too_many_sessions');
        expect(await post('Sun-1 23:00')).toBe('200');
        expect(await mia.outcome('postSession', first)).toBe('200');

        const { id } = await mia.start();
        api.goTo('Wed 12:30');
        await mia.call('takeOverTimer', mia.timer());
        expect((await mia.study('Wed 12:00', 20, { id })).durationMin).toBe(20);
    });
});
