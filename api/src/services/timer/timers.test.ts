import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { tally, times } from '../../../test/client';
import { runSql } from '../../../test/database';
import { PHYSICS, setUpApi } from '../../../test/harness';

const api = setUpApi();

describe('the active timer', () => {
    it('is one for each student, and a retry returns it', async () => {
        const mia = await api.student();
        const starts = Array.from({ length: 4 }, () => mia.timer());
        const outcomes = await times(4, (index) =>
            mia.outcome('startTimer', starts[index])
        );
        expect(tally(outcomes)).toEqual({ 200: 1, '409 timer_running': 3 });
        const timer = await mia.call(
            'startTimer',
            starts[outcomes.indexOf('200')]
        );
        expect(await mia.call('getTimer')).toEqual({ timer, endedAt: null });
    });

    it('pauses and resumes once, however late a copy of the tap lands', async () => {
        const mia = await api.student();
        const { id } = await mia.start();
        api.goTo('Wed 13:00');
        const [from, to] = [api.iso('Wed 12:10'), api.iso('Wed 12:20')];
        await mia.call('pauseTimer', { id, at: from });
        await mia.call('pauseTimer', { id, at: from });
        await mia.call('resumeTimer', { id, at: to });
        expect(await mia.call('pauseTimer', { id, at: from })).toMatchObject({
            state: 'running',
            pauses: [{ from, to }],
        });
        await mia.call('pauseTimer', { id, at: api.iso('Wed 12:30') });
        expect(await mia.call('resumeTimer', { id, at: to })).toMatchObject({
            state: 'paused',
            pausedAt: api.iso('Wed 12:30'),
        });
    });

    it.each(['finishTimer', 'discardTimer'] as const)(
        '%s clears only that id, and saves nothing',
        async (operation) => {
            const mia = await api.student();
            const { id } = await mia.start();
            await mia.call(operation, { id: randomUUID() });
            expect((await mia.call('getTimer')).timer?.id).toBe(id);
            await mia.call(operation, { id });
            expect((await mia.call('getTimer')).timer).toBeNull();
            expect(await mia.outcome('pauseTimer', { id })).toBe(
                '409 timer_ended'
            );
            expect((await mia.call('listSessions')).items).toEqual([]);
        }
    );

    it('is cleared by its session, and a late start cannot revive it', async () => {
        const mia = await api.student();
        const timer = mia.timer();
        const { id } = await mia.call('startTimer', timer);
        api.goTo('Wed 12:30');
        const { endedAt } = await mia.study('Wed 12:00', 30, { id });
        const ended = { timer: null, endedAt };
        expect(await mia.call('getTimer', { id })).toEqual(ended);
        await mia.call('deleteSession', { id });
        expect(await mia.call('getTimer', { id })).toEqual(ended);
        expect(await mia.outcome('startTimer', timer)).toBe('409 timer_ended');
    });

    it.each(['Wed 12:00', 'Sun 12:00'])(
        'expires after six hours with no session (stamped %s)',
        async (start) => {
            const mia = await api.student();
            await mia.start({ startedAt: api.iso(start) });
            api.goTo('Wed 18:01');
            expect((await mia.call('getTimer')).timer).toBeNull();
            await mia.call('takeOverTimer', mia.timer());
            expect((await mia.call('listSessions')).items).toEqual([]);
        }
    );
});

describe('a long pause', () => {
    async function lapsed() {
        const mia = await api.student();
        const { id } = await mia.start();
        api.goTo('Wed 13:00');
        await mia.call('pauseTimer', { id });
        api.goTo('Wed 13:29');
        expect((await mia.call('getTimer')).timer?.id).toBe(id);
        api.goTo('Wed 13:30');
        return { mia, id };
    }

    it('lapses the timer, which a resume that waited offline revives', async () => {
        const { mia, id } = await lapsed();
        expect(await mia.call('getTimer', { id })).toEqual({
            timer: null,
            endedAt: null,
        });
        await mia.call('resumeTimer', { id, at: api.iso('Wed 13:10') });
        expect((await mia.call('getTimer')).timer?.state).toBe('running');
    });

    it.each(['startTimer', 'takeOverTimer'] as const)(
        'is saved, gives way to %s, and takes its own device’s record',
        async (operation) => {
            const { mia, id } = await lapsed();
            const tablet = await mia.call(operation, mia.timer());
            expect((await mia.call('listSessions')).items).toMatchObject([
                { id, durationMin: 60, provisional: true },
            ]);
            api.goTo('Wed 14:00');
            expect((await mia.study('Wed 12:00', 80, { id })).durationMin).toBe(
                80
            );
            expect((await mia.call('getTimer')).timer?.id).toBe(tablet.id);
        }
    );
});

describe('Take over', () => {
    /** The phone starts at `start`, and the tablet takes over at `moment`. */
    async function takenOver(start = 'Wed 12:00', moment = 'Wed 12:40') {
        const mia = await api.student();
        api.goTo(start);
        const { id } = await mia.start();
        api.goTo(moment);
        const tablet = mia.timer({ deviceId: 'tablet' });
        await mia.call('takeOverTimer', tablet);
        return { mia, id, tablet };
    }

    it('saves the other timer and starts the new one, once', async () => {
        const { mia, id, tablet } = await takenOver();
        api.goTo('Wed 12:45');
        await mia.call('takeOverTimer', tablet);
        expect(await mia.call('getTimer', { id })).toMatchObject({
            timer: { id: tablet.id, deviceId: 'tablet' },
            endedAt: api.iso('Wed 12:40'),
        });
        expect((await mia.call('listSessions')).items).toMatchObject([
            { id, durationMin: 40, source: 'timed', counted: true },
        ]);
        expect((await mia.division()).minutes).toBe(40);
    });

    it("takes the device's own record once, cut at that moment", async () => {
        const { mia, id } = await takenOver();
        api.goTo('Wed 14:00');
        const pauses = [
            { from: api.iso('Wed 12:10'), to: api.iso('Wed 12:20') },
        ];
        const own = await mia.study('Wed 12:00', 90, {
            id,
            pauses,
            note: 'Own',
        });
        expect(own).toMatchObject({ durationMin: 30, pauses, note: 'Own' });
        expect(await mia.study('Wed 12:00', 90, { id })).toEqual(own);
        expect((await mia.division()).minutes).toBe(30);
    });

    it('counts the time that the device resumed offline', async () => {
        const mia = await api.student();
        const { id } = await mia.start();
        api.goTo('Wed 12:30');
        await mia.call('pauseTimer', { id, at: api.iso('Wed 12:02') });
        await mia.call('takeOverTimer', mia.timer());
        expect((await mia.division()).rank).toBeNull();
        api.goTo('Wed 12:40');
        const pauses = [
            { from: api.iso('Wed 12:02'), to: api.iso('Wed 12:12') },
        ];
        await mia.study('Wed 12:00', 40, { id, pauses });
        expect((await mia.division()).minutes).toBe(20);
    });

    it('stays counted when that record comes late', async () => {
        const { mia, id } = await takenOver('Sun 20:00', 'Sun 21:00');
        api.goTo('Tue+1 09:00');
        expect(await mia.study('Sun 20:00', 50, { id })).toMatchObject({
            counted: true,
            durationMin: 50,
        });
    });

    it('neither answer to "When did you stop?" changes the saved session', async () => {
        const { mia, id } = await takenOver('Wed 16:00', 'Wed 18:30');
        const { items } = await mia.call('listSessions');
        expect(items).toMatchObject([{ durationMin: 150, source: 'timed' }]);
        api.goTo('Thu 09:00');
        for (const minutes of [60, 700]) {
            const answer = { id, source: 'added', note: 'Guessed' };
            expect([await mia.study('Wed 16:00', minutes, answer)]).toEqual(
                items
            );
        }
        await mia.call('discardTimer', { id });
        expect((await mia.call('listSessions')).items).toEqual(items);
        expect((await mia.division()).minutes).toBe(150);
    });

    it('keeps a voided session void', async () => {
        const { mia, id } = await takenOver();
        await runSql(api.database, `select void_session('${mia.id}', '${id}')`);
        const own = await mia.study('Wed 12:00', 40, { id });
        expect(own.uncountedReason).toBe('voided');
        expect((await mia.division()).minutes).toBe(0);
    });

    it('leaves no row for a part with no whole minute, and still tells its device', async () => {
        const { mia, id } = await takenOver('Wed 12:00', 'Wed 12:00');
        api.goTo('Wed 12:30');
        const own = mia.session('Wed 12:00', 30, { id });
        for (let tries = 0; tries < 2; tries += 1) {
            expect((await mia.call('getTimer', { id })).endedAt).toBe(
                api.iso('Wed 12:00')
            );
            expect((await mia.call('listSessions')).items).toEqual([]);
            expect(await mia.outcome('postSession', own)).toBe(
                '410 session_deleted'
            );
        }
    });

    it('accepts the record of an empty part that had resumed offline', async () => {
        const mia = await api.student();
        const { id } = await mia.start();
        await mia.call('pauseTimer', { id });
        api.goTo('Wed 12:25');
        await mia.call('takeOverTimer', mia.timer());
        expect((await mia.call('listSessions')).items).toEqual([]);
        api.goTo('Wed 13:00');
        const pauses = [
            { from: api.iso('Wed 12:00'), to: api.iso('Wed 12:05') },
        ];
        const own = await mia.study('Wed 12:00', 60, { id, pauses });
        expect(own).toMatchObject({ durationMin: 20, counted: true });
        expect(await mia.study('Wed 12:00', 60, { id })).toEqual(own);
        expect((await mia.division()).minutes).toBe(20);
    });

    it('removes an interim session whose record has no whole minute', async () => {
        const { mia, id } = await takenOver();
        const socket = await mia.connect();
        const own = mia.session('Wed 12:00', 0.5, { id });
        expect(await mia.outcome('postSession', own)).toBe(
            '410 session_deleted'
        );
        await socket.hears('sessions:changed');
        expect((await mia.call('listSessions')).items).toEqual([]);
        expect((await mia.division()).minutes).toBe(0);
    });

    it('ends a paused timer where it paused', async () => {
        const mia = await api.student();
        const { id } = await mia.start();
        api.goTo('Wed 12:40');
        await mia.call('pauseTimer', { id, at: api.iso('Wed 12:20') });
        await mia.call('takeOverTimer', mia.timer());
        expect((await mia.call('listSessions')).items).toMatchObject([
            { endedAt: api.iso('Wed 12:20'), pauses: [] },
        ]);
    });

    it('keeps what the user corrected meanwhile', async () => {
        const { mia, id } = await takenOver();
        const edits = {
            endedAt: api.iso('Wed 12:25'),
            subjectId: PHYSICS,
            note: 'Edited',
        };
        await mia.call('updateSession', { id, ...edits });
        expect(
            await mia.study('Wed 12:00', 40, { id, note: 'Own' })
        ).toMatchObject(edits);
    });

    it('never revives a session that the user deleted meanwhile', async () => {
        const { mia, id } = await takenOver();
        await mia.call('deleteSession', { id });
        expect(
            await mia.outcome(
                'postSession',
                mia.session('Wed 12:00', 40, { id })
            )
        ).toBe('410 session_deleted');
    });

    it('ends the other at the moment the user chose, unless it began later', async () => {
        const mia = await api.student();
        await mia.start();
        api.goTo('Wed 13:00');
        const chosen = (at: string) => mia.timer({ at: api.iso(at) });
        expect(await mia.outcome('takeOverTimer', chosen('Wed 11:00'))).toBe(
            '409 timer_running'
        );
        await mia.call('takeOverTimer', chosen('Wed 12:20'));
        expect((await mia.division()).minutes).toBe(20);
    });
});

describe('a Take over that was learned of later', () => {
    /** The phone's timer, and the choice made at 16:50 on an offline tablet. */
    async function rivals(phoneStart = 'Wed 16:00', tabletStart = 'Wed 16:30') {
        const mia = await api.student();
        api.goTo(phoneStart);
        const { id } = await mia.start();
        api.goTo('Wed 17:00');
        const tablet = mia.timer({
            deviceId: 'tablet',
            startedAt: api.iso(tabletStart),
            at: api.iso('Wed 16:50'),
        });
        const finish = () => mia.study(tabletStart, 30, { id: tablet.id });
        async function lengths() {
            const { items } = await mia.call('listSessions');
            return items.map(({ durationMin }) => durationMin);
        }
        return { mia, id, tablet, finish, lengths };
    }

    it('ends the other at this timer’s start', async () => {
        const { mia, id, tablet, finish, lengths } = await rivals();
        const runningSince = api.iso('Wed 16:45');
        await mia.call('takeOverTimer', { ...tablet, runningSince });
        await finish();
        await mia.study('Wed 16:00', 60, { id });
        expect(await lengths()).toEqual([30, 30]);
        expect((await mia.division()).minutes).toBe(60);
    });

    it.each([
        ['posted', 'Wed 17:00', [30, 30]],
        ['posted', 'Thu 09:00', [30, 30]],
        ['deleted', 'Wed 17:00', [30]],
    ])(
        'saves and stops the other once this one is %s (%s)',
        async (fate, arrival, expected) => {
            const { mia, id, tablet, finish, lengths } = await rivals();
            api.goTo(arrival);
            await finish();
            if (fate === 'deleted')
                await mia.call('deleteSession', { id: tablet.id });
            const socket = await mia.connect();
            for (let tries = 0; tries < 2; tries += 1) {
                expect(await mia.outcome('takeOverTimer', tablet)).toBe(
                    '409 timer_ended'
                );
                expect(await mia.call('getTimer', { id })).toEqual({
                    timer: null,
                    endedAt: api.iso('Wed 16:30'),
                });
                expect(await lengths()).toEqual(expected);
            }
            await socket.hears('timer:changed');
            await socket.hears('sessions:changed');
        }
    );

    it('keeps what the other timed during this one’s pause', async () => {
        const { mia, tablet, lengths } = await rivals('Wed 16:10', 'Wed 15:00');
        const runningSince = api.iso('Wed 16:25');
        await mia.call('takeOverTimer', { ...tablet, runningSince });
        expect(await lengths()).toEqual([15]);
    });

    it('leaves nothing of one that began while this one ran', async () => {
        const { mia, id, tablet, lengths } = await rivals('Wed 16:40');
        await mia.call('takeOverTimer', tablet);
        expect(await lengths()).toEqual([]);
        expect((await mia.call('getTimer', { id })).endedAt).toBe(
            api.iso('Wed 16:40')
        );
    });

    it('spares a timer begun since, also once this one has ended', async () => {
        const { mia, id, tablet, finish } = await rivals('Wed 16:55');
        await finish();
        expect(await mia.outcome('takeOverTimer', tablet)).toBe(
            '409 timer_ended'
        );
        expect((await mia.call('getTimer')).timer?.id).toBe(id);
    });

    it('does not, as a late copy, undo a later Take over', async () => {
        const { mia, tablet } = await rivals();
        await mia.call('takeOverTimer', tablet);
        const laptop = mia.timer({ startedAt: api.iso('Wed 16:40') });
        await mia.call('takeOverTimer', laptop);
        expect(await mia.outcome('takeOverTimer', tablet)).toBe(
            '409 timer_ended'
        );
        expect((await mia.call('getTimer')).timer?.id).toBe(laptop.id);
    });
});
