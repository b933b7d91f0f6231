import { describe, expect, it, vi } from 'vitest';

import { runSql } from '../../../test/database';
import { setUpApi, squadOf, type Student } from '../../../test/harness';

const api = setUpApi();

async function pausedAt(start: string, pause: string, mia?: Student) {
    mia ??= await api.student();
    api.goTo(start);
    const { id } = await mia.start();
    api.goTo(pause);
    await mia.call('pauseTimer', { id });
    return { mia, id };
}

const sessionsOf = async (student: Student) =>
    (await student.call('listSessions')).items;
const lastWeekOf = async (student: Student) =>
    (await student.call('getLastWeek')).result;

describe('a long pause that the server saves', () => {
    it('reaches other people’s boards with no call from its owner, once, on two servers', async () => {
        const [mia, mate] = [await api.student(), await api.student()];
        const { row } = await squadOf(mate, mia);
        await api.secondServer();
        await pausedAt('Wed 15:00', 'Wed 17:00', mia);
        api.goTo('Wed 17:30');
        await vi.waitFor(
            async () => expect((await row(mate, mia))?.weekMinutes).toBe(120),
            20_000
        );
        expect(await sessionsOf(mia)).toMatchObject([
            { durationMin: 120, provisional: true },
        ]);
    });

    it('races its device’s own record, and that record wins', async () => {
        const { mia, id } = await pausedAt('Wed 15:00', 'Wed 17:00');
        api.goTo('Wed 18:00');
        const pauses = [
            { from: api.iso('Wed 17:00'), to: api.iso('Wed 17:10') },
        ];
        await Promise.all([
            mia.division(),
            mia.study('Wed 15:00', 180, { id, pauses }),
            api.secondServer(),
            mia.division(),
        ]);
        expect(await sessionsOf(mia)).toMatchObject([
            { durationMin: 170, provisional: false },
        ]);
        expect((await mia.division()).minutes).toBe(170);
    });

    it('keeps its place in the old week, however late the server gets to it', async () => {
        const rival = await api.student();
        await rival.study('Wed 09:00', 60);
        const { mia } = await pausedAt('Sun 18:00', 'Sun 20:00');
        api.goTo('Mon+1 15:45');
        expect(await lastWeekOf(mia)).toMatchObject({ points: 20, rank: 1 });
    });

    it.each([
        ['after its week', 'Sun 23:00', 'Mon+1 07:00', 120],
        ['weeks later', 'Sun 23:00', 'Tue+3 07:00', 120],
        ['with the Sunday-midnight grace', 'Mon+1 00:00', 'Mon+1 11:59', 350],
        ['after that grace', 'Mon+1 00:00', 'Mon+1 12:00', 120],
    ])('takes a record that arrives %s', async (_, end, arrival, minutes) => {
        const { mia, id } = await pausedAt('Sun 18:00', 'Sun 20:00');
        api.goTo(arrival);
        await api.secondServer();
        const pauses = [
            { from: api.iso('Sun 20:00'), to: api.iso('Sun 20:10') },
        ];
        await mia.study('Sun 18:00', 0, { id, pauses, endedAt: api.iso(end) });
        expect((await mia.call('listWeeks')).items).toMatchObject([
            { minutes },
        ]);
    });

    it('is saved again, longer, when a revived timer lapses', async () => {
        const { mia, id } = await pausedAt('Wed 15:00', 'Wed 16:00');
        api.goTo('Wed 17:00');
        await mia.call('resumeTimer', { id, at: api.iso('Wed 16:10') });
        await mia.call('pauseTimer', { id });
        api.goTo('Wed 17:30');
        expect(await sessionsOf(mia)).toMatchObject([{ durationMin: 110 }]);
    });

    it.each([
        ['deleted', 'deleteSession', {}, 50],
        ['shortened', 'updateSession', { endedAt: 'Wed 15:40' }, 90],
    ] as const)(
        '%s elsewhere, it loses that much and no later study',
        async (_, operation, change, minutes) => {
            const { mia, id } = await pausedAt('Wed 15:00', 'Wed 16:00');
            api.goTo('Wed 17:00');
            await mia.call(operation, {
                id,
                ...('endedAt' in change && {
                    endedAt: api.iso(change.endedAt),
                }),
            });
            expect((await mia.call('getTimer', { id })).endedAt).toBeNull();
            const pauses = [
                { from: api.iso('Wed 16:00'), to: api.iso('Wed 16:10') },
            ];
            await mia.study('Wed 15:00', 120, { id, pauses });
            expect((await mia.division()).minutes).toBe(minutes);
        }
    );

    it('stays deleted when its device has nothing to add', async () => {
        const { mia, id } = await pausedAt('Wed 15:00', 'Wed 16:00');
        api.goTo('Wed 17:00');
        await mia.call('deleteSession', { id });
        expect(
            await mia.outcome(
                'postSession',
                mia.session('Wed 15:00', 60, { id })
            )
        ).toBe('410 session_deleted');
        expect(await sessionsOf(mia)).toEqual([]);
    });

    it('stays void once a moderator has voided it', async () => {
        const { mia, id } = await pausedAt('Wed 15:00', 'Wed 16:00');
        api.goTo('Wed 17:00');
        await mia.division();
        await runSql(api.database, `select void_session('${mia.id}', '${id}')`);
        expect((await mia.study('Wed 15:00', 60, { id })).uncountedReason).toBe(
            'voided'
        );
    });

    it('stays timed when a phone that has not updated posts it all as added', async () => {
        const { mia, id } = await pausedAt('Wed 15:00', 'Wed 16:00');
        api.goTo('Wed 16:10');
        await mia.call('resumeTimer', { id });
        api.goTo('Thu 08:00');
        const pauses = [
            { from: api.iso('Wed 16:00'), to: api.iso('Wed 16:10') },
        ];
        for (let tries = 0; tries < 2; tries += 1) {
            await mia.study('Wed 15:00', 120, { id, pauses, source: 'added' });
        }
        expect(await sessionsOf(mia)).toMatchObject([
            { source: 'added', durationMin: 50 },
            { counted: true, durationMin: 60 },
        ]);
    });
});
