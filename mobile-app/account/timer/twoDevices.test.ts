import { HOUR_MS } from '@study-timer-friends/rules';
import { describe, expect, test } from 'vitest';

import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

/** The phone has been timing Chemistry since 16:00, and the server knows. */
async function begin() {
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    const tablet = await simulatePhone(server, student);
    phone.timer.start(CHEMISTRY);
    await phone.settled();
    return { student, phone, tablet };
}

test('a device that knows of the other timer takes over in one step', async () => {
    const { student, tablet } = await begin();
    server.goTo('16:24');
    await tablet.sync();
    expect(tablet.timer.elsewhere()).toMatchObject({
        subjectName: 'Chemistry',
    });
    tablet.timer.startInstead(PHYSICS);
    await tablet.settled();
    expect(tablet.timer.elsewhere()).toBeNull();
    expect(await student.sessions()).toMatchObject([{ durationMin: 24 }]);
    expect((await student.ask('/timer')).timer).toMatchObject(PHYSICS);
});

test('the other timer stops being offered once it can no longer be live', async () => {
    const { phone, tablet } = await begin();
    server.goTo('16:20');
    phone.timer.pause();
    await phone.settled();
    await tablet.sync();
    server.goTo('16:49');
    expect(tablet.timer.elsewhere()).not.toBeNull();
    server.goTo('16:50');
    expect(tablet.timer.elsewhere()).toBeNull();
});

test('a Take over learned of later ends the other at this one’s start', async () => {
    const { student, phone, tablet } = await begin();
    tablet.network = 'offline';
    server.goTo('16:30');
    tablet.timer.start(PHYSICS);
    server.goTo('16:50');
    await tablet.reconnect();
    tablet.timer.takeOver();
    await tablet.settled();
    server.goTo('17:00');
    tablet.timer.finish();
    await tablet.settled();
    await phone.reconnect();
    expect(await student.sessions()).toMatchObject([
        { ...PHYSICS, durationMin: 30 },
        { ...CHEMISTRY, durationMin: 30 },
    ]);
    expect(phone.today()).toBe(60);
});

test('a Take over with no signal outlasts Finish and a kill', async () => {
    const { student, phone, tablet } = await begin();
    server.goTo('16:30');
    await tablet.sync();
    tablet.network = 'offline';
    tablet.timer.startInstead(PHYSICS);
    server.goTo('17:00');
    tablet.timer.finish();
    await tablet.launch();
    await tablet.reconnect();
    await phone.reconnect();
    expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
    expect(tablet.ledger.queue).toEqual([]);
    expect((await student.ask('/timer')).timer).toBeNull();
    expect(await student.sessions()).toMatchObject([
        { ...PHYSICS, durationMin: 30 },
        { ...CHEMISTRY, durationMin: 30 },
    ]);
});

test('a part with no whole minute leaves no row', async () => {
    const { student, phone, tablet } = await begin();
    server.pass(0.5);
    tablet.timer.startInstead(PHYSICS);
    await tablet.settled();
    server.pass(10);
    await phone.reconnect();
    expect(phone.ledger).toMatchObject({
        timer: null,
        takenOver: { outcome: 'empty' },
    });
    expect([...phone.shown(), ...(await student.sessions())]).toEqual([]);
});

test('study on the other device during this one’s pause is kept', async () => {
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    const tablet = await simulatePhone(server, student);
    phone.network = 'offline';
    phone.timer.start(CHEMISTRY);
    server.goTo('16:25');
    phone.timer.pause();
    server.goTo('16:30');
    tablet.timer.start(PHYSICS);
    await tablet.settled();
    server.goTo('16:50');
    phone.timer.resume();
    server.goTo('16:55');
    await phone.reconnect();
    phone.timer.takeOver();
    await phone.settled();
    expect(await student.sessions()).toMatchObject([
        { ...PHYSICS, durationMin: 20 },
    ]);
});

describe('"When did you stop?" for a timer that was taken over', () => {
    test.each(['an end time', 'I didn’t study'])(
        'answered with %s, changes nothing and says so',
        async (answer) => {
            const { student, phone, tablet } = await begin();
            const { id, startedAt } = phone.ledger.timer!;
            phone.network = 'offline';
            server.goTo('18:30');
            tablet.timer.startInstead(PHYSICS);
            await tablet.settled();

            server.goTo('08:00', 1);
            await phone.launch();
            expect(phone.timer.isForgotten()).toBe(true);
            if (answer === 'I didn’t study') phone.timer.abandon();
            else phone.timer.finishAsAdded(startedAt + HOUR_MS);
            await phone.reconnect();

            const kept = [{ id, durationMin: 150, source: 'timed' }];
            expect(await student.sessions()).toMatchObject(kept);
            expect(phone.shown()).toMatchObject(kept);
            expect(phone.ledger.takenOver).toMatchObject({
                id,
                outcome: 'kept',
            });
        }
    );

    test('and for one that was not, saves nothing and says nothing', async () => {
        const { student, phone } = await begin();
        server.goTo('08:00', 1);
        await phone.launch();
        phone.timer.abandon();
        await phone.settled();
        expect(phone.ledger).toMatchObject({ takenOver: null, queue: [] });
        expect(await student.sessions()).toEqual([]);
    });
});
