import { describe, expect, it } from 'vitest';

import { dumpTables } from '../../../test/database';
import { setUpApi, type Student } from '../../../test/harness';

const api = setUpApi();

/** A timer from Sunday 20:00, whose pause at 22:00 arrives at `arrival`. */
async function pausedOnSunday(arrival = 'Sun 22:00', stamp = 'Sun 22:00') {
    const mia = await api.student();
    api.goTo('Sun 20:00');
    const { id } = await mia.start();
    api.goTo(arrival);
    await mia.call('pauseTimer', { id, at: api.iso(stamp) });
    api.goTo('Mon+1 07:30');
    return { mia, id };
}

const lastWeek = async (student: Student) =>
    (await student.call('getLastWeek')).result;

describe('Monday’s grace', () => {
    it('a session paused online on Sunday scores in the old week', async () => {
        const { mia, id } = await pausedOnSunday();
        expect(await mia.study('Sun 20:00', 120, { id })).toMatchObject({
            counted: true,
            countableMin: null,
        });
        expect((await lastWeek(mia))?.points).toBe(20);
        expect((await mia.division()).points).toBe(0);
    });

    it('a pause from Tuesday to Sunday midnight is history only', async () => {
        const mia = await api.student();
        api.goTo('Mon+1 09:00');
        const endedAt = api.iso('Mon+1 00:00');
        const pauses = [{ from: api.iso('Tue 18:00'), to: endedAt }];
        expect(
            await mia.study('Tue 16:00', 0, { endedAt, pauses })
        ).toMatchObject({
            durationMin: 120,
            uncountedReason: 'synced_late',
        });
        expect(await lastWeek(mia)).toBeNull();
    });

    it('outlasts another device’s timer, a Finish and a restart', async () => {
        const { mia, id } = await pausedOnSunday();
        await mia.start({ deviceId: 'tablet' });
        await mia.call('finishTimer', { id });
        await api.secondServer();
        expect((await mia.study('Sun 20:00', 120, { id })).counted).toBe(true);
    });

    it('keeps the whole session, and counts only what the server saw', async () => {
        const { mia, id } = await pausedOnSunday();
        await mia.call('resumeTimer', { id, at: api.iso('Sun 22:00') });
        await mia.call('pauseTimer', { id, at: api.iso('Sun 23:00') });
        const posted = await mia.study('Sun 20:00', 180, { id });
        expect(posted).toMatchObject({ durationMin: 180, countableMin: 120 });
        expect((await mia.call('listSessions')).items).toEqual([posted]);
        expect((await lastWeek(mia))?.minutes).toBe(120);
        await mia.call('updateSession', { id, endedAt: api.iso('Sun 22:30') });
        expect((await lastWeek(mia))?.minutes).toBe(120);
    });

    it('goes by when the pause arrived, and not by its stamp', async () => {
        const { mia, id } = await pausedOnSunday('Mon+1 00:00');
        expect((await mia.study('Sun 20:00', 120, { id })).counted).toBe(false);
    });

    it('sees no more focus than has really passed', async () => {
        const mia = await api.student();
        api.goTo('Sun 21:58');
        const { id } = await mia.start({ startedAt: api.iso('Sun 20:00') });
        await mia.call('pauseTimer', { id, at: api.iso('Sun 22:00') });
        await mia.call('finishTimer', { id });
        api.goTo('Mon+1 07:30');
        expect((await mia.study('Sun 20:00', 120, { id })).countableMin).toBe(
            118
        );
    });

    it('takes no pause of the new week as evidence for the old', async () => {
        const mia = await api.student();
        api.goTo('Mon+1 06:00');
        const { id } = await mia.start({ startedAt: api.iso('Mon+1 01:00') });
        await mia.call('pauseTimer', { id });
        expect((await mia.study('Sun 12:00', 300, { id })).counted).toBe(false);
    });

    it('forgets a pause that can be of no more use', async () => {
        const { id } = await pausedOnSunday();
        const kept = async () => (await dumpTables(api.database)).seen_pauses;
        expect(await kept()).toContain(id);
        api.goTo('Tue+2 00:00');
        await api.secondServer();
        expect(await kept()).not.toContain(id);
    });

    it('holds for a Take over that arrives on Monday, and for the record after it', async () => {
        const { mia, id } = await pausedOnSunday();
        const at = api.iso('Sun 22:20');
        await mia.call('takeOverTimer', mia.timer({ startedAt: at, at }));
        expect((await lastWeek(mia))?.minutes).toBe(120);
        api.goTo('Tue+1 09:00');
        expect(await mia.study('Sun 20:00', 180, { id })).toMatchObject({
            durationMin: 140,
            countableMin: 120,
        });
        expect((await lastWeek(mia))?.minutes).toBe(120);
    });
});
