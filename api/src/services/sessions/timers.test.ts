import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { tally, times } from '../../../test/client';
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
        api.goTo('Wed 12:40');
        await mia.call('pauseTimer', { id, at: api.iso('Wed 12:02') });
        await mia.call('takeOverTimer', mia.timer());
        expect((await mia.division()).rank).toBeNull();
        const pauses = [
            { from: api.iso('Wed 12:02'), to: api.iso('Wed 12:12') },
        ];
        await mia.study('Wed 12:00', 40, { id, pauses });
        expect((await mia.division()).minutes).toBe(30);
    });

    it('stays timed and counted when that record comes late, as added', async () => {
        const { mia, id } = await takenOver('Sun 20:00', 'Sun 21:00');
        api.goTo('Tue+1 09:00');
        const added = { id, source: 'added' };
        expect(await mia.study('Sun 20:00', 700, added)).toMatchObject({
            source: 'timed',
            counted: true,
            durationMin: 60,
        });
    });

    it('keeps what she corrected meanwhile', async () => {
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

    it('never revives a session that she deleted meanwhile', async () => {
        const { mia, id } = await takenOver();
        await mia.call('deleteSession', { id });
        expect(
            await mia.outcome(
                'postSession',
                mia.session('Wed 12:00', 40, { id })
            )
        ).toBe('410 session_deleted');
    });

    it('ends the other at the moment she chose, unless it began later', async () => {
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
