import {
    focusLength,
    HOUR_MS,
    MINUTE_MS,
    readTimer,
} from '@study-timer-friends/rules';
import { describe, expect, test } from 'vitest';

import { joinBySubject } from '@/api/resources/sessions/joined';
import {
    CHEMISTRY,
    PHYSICS,
    setUpRealServer,
    type Student,
} from '@/test/realServer';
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
    tablet.timer.takeOver();
    await tablet.settled();
    expect(tablet.timer.elsewhere()).toBeNull();
    expect(await student.sessions()).toMatchObject([{ durationMin: 24 }]);
    expect((await student.ask('/timer')).timer).toMatchObject({
        ...CHEMISTRY,
        id: tablet.ledger.timer!.id,
    });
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
    tablet.timer.takeOver();
    tablet.timer.switchSubject(PHYSICS);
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
    await tablet.sync();
    tablet.timer.takeOver();
    await tablet.settled();
    server.pass(10);
    await phone.reconnect();
    expect(phone.ledger).toMatchObject({
        timer: null,
        takenOver: { outcome: 'empty' },
    });
    expect(joinBySubject(phone.shown())).toEqual([]);

    // Its seconds still belong to the sitting.
    server.pass(0.5);
    tablet.timer.finish();
    await tablet.settled();
    expect((await student.division()).minutes).toBe(11);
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
            await tablet.sync();
            tablet.timer.takeOver();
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

const lengthsOf = async (student: Student) =>
    (await student.sessions()).map(
        ({ durationMin }: { durationMin: number }) => durationMin
    );

describe('one timer on every device', () => {
    test('Take over carries on the subject, the length, the round and the task', async () => {
        const student = await server.student();
        const phone = await simulatePhone(server, student);
        const taskId = phone.addTask('Circuits');
        const topic = { ...PHYSICS, taskId, taskTitle: 'Circuits' };
        phone.timer.start({ ...topic, length: focusLength(25) });
        server.pass(25);
        phone.timer.takeBreak();
        server.pass(5);
        phone.timer.resume();
        await phone.settled();
        server.pass(5);

        const tablet = await simulatePhone(server, student);
        tablet.network = 'offline';
        await tablet.launch();
        const left = { state: 'counting', shownMs: 20 * MINUTE_MS };
        expect(readTimer(tablet.timer.elsewhere()!, server.now)).toMatchObject(
            left
        );
        tablet.timer.takeOver();
        expect(tablet.ledger.timer).toMatchObject({ ...topic, round: 2 });
        expect(readTimer(tablet.ledger.timer!, server.now)).toMatchObject(left);
    });

    test('a paused timer is taken over paused, and can be taken back', async () => {
        const { student, phone, tablet } = await begin();
        server.pass(20);
        phone.timer.pause();
        const { pausedAt } = phone.ledger.timer!;
        for (const [from, to] of [
            [phone, tablet],
            [tablet, phone],
        ] as const) {
            await from.settled();
            server.pass(5);
            await to.sync();
            to.timer.takeOver();
            await to.sync();
            await from.sync();
            expect([from.ledger.timer, to.ledger.timer?.pausedAt]).toEqual([
                null,
                pausedAt,
            ]);
        }
        phone.timer.resume();
        server.pass(10);
        phone.timer.finish();
        await phone.sync();
        expect(await lengthsOf(student)).toEqual([10, 20]);
    });

    test('an offline Take over credits nothing before its tap', async () => {
        const { student, phone, tablet } = await begin();
        await tablet.sync();
        tablet.network = 'offline';
        server.goTo('16:10');
        phone.timer.finish();
        await phone.settled();
        server.goTo('17:00');
        tablet.timer.takeOver();
        server.goTo('17:30');
        tablet.timer.finish();
        expect(tablet.today()).toBe(30);
        await tablet.reconnect();
        expect(tablet.today()).toBe(40);
        expect(await lengthsOf(student)).toEqual([30, 10]);
    });

    test.each([
        ['ran on', '17:00', 30],
        ['had stopped', '16:10', 10],
    ])(
        'Finish from the other device never lengthens one that %s',
        async (_, stop, minutes) => {
            const { student, phone, tablet } = await begin();
            await tablet.sync();
            phone.network = 'offline';
            for (const time of [stop, '16:30'].sort()) {
                server.goTo(time);
                if (time === stop) phone.timer.finish();
                else tablet.timer.finishElsewhere();
                await tablet.settled();
            }
            expect(await lengthsOf(student)).toEqual([30]);
            await phone.reconnect();
            expect(await lengthsOf(student)).toEqual([minutes]);
        }
    );

    test('a stale Finish from the other device spares a later sitting', async () => {
        const { student, phone, tablet } = await begin();
        await tablet.sync();
        tablet.network = 'offline';
        server.goTo('16:10');
        phone.timer.finish();
        phone.timer.start(PHYSICS);
        await phone.settled();
        server.goTo('16:30');
        tablet.timer.finishElsewhere();
        await tablet.reconnect();
        await phone.sync();
        expect(phone.ledger.timer).toMatchObject(PHYSICS);
        expect(await lengthsOf(student)).toEqual([10]);
    });

    test('Keep going undoes a Finish from the other device', async () => {
        const { student, phone, tablet } = await begin();
        server.pass(20.5);
        await tablet.sync();
        tablet.timer.finishElsewhere();
        await tablet.settled();
        tablet.timer.keepGoing();
        await tablet.sync();
        await phone.sync();
        expect(phone.ledger.takenOver).toMatchObject({ finished: true });
        server.pass(9.5);
        tablet.timer.finish();
        await tablet.settled();
        expect((await student.division()).minutes).toBe(30);
    });

    test('a timer that storage could not keep carries on from the server’s', async () => {
        const student = await server.student();
        const phone = await simulatePhone(server, student);
        const before = new Map(phone.disk.items);
        phone.timer.start({ ...PHYSICS, length: focusLength(50) });
        await phone.settled();
        await phone.kill();
        phone.disk.items.clear();
        before.forEach((value, key) => phone.disk.items.set(key, value));

        server.pass(45);
        await phone.launch();
        expect(readTimer(phone.ledger.timer!, server.now).shownMs).toBe(
            5 * MINUTE_MS
        );
        phone.timer.finish();
        await phone.settled();
        expect(await student.sessions()).toMatchObject([
            { ...PHYSICS, durationMin: 45 },
        ]);
    });

    test('one that was finished and deleted offline does not come back', async () => {
        const { student, phone } = await begin();
        const { id } = phone.ledger.timer!;
        phone.network = 'offline';
        server.pass(10);
        phone.timer.finish();
        phone.timer.dismissSummary();
        phone.account.writes.add({ kind: 'session.delete', id });
        await phone.reconnect();
        await phone.settled();
        expect([
            phone.ledger.timer,
            (await student.ask('/timer')).timer,
        ]).toEqual([null, null]);
    });

    test('a note edited offline does not replace one from another device', async () => {
        const { student, phone, tablet } = await begin();
        const { id } = phone.ledger.timer!;
        server.pass(30);
        phone.timer.finish();
        await phone.settled();
        phone.network = 'offline';
        for (const [device, text, before] of [
            [phone, 'Acids', ''],
            [tablet, 'Titrations', ''],
            [phone, 'Acids and bases', 'Acids'],
        ] as const) {
            device.account.notes.keep(id, text, before);
            device.account.notes.save(id);
            await device.settled();
        }
        await phone.reconnect();
        expect(await student.sessions()).toMatchObject([
            { note: 'Titrations\n\nAcids and bases' },
        ]);
    });
});

describe('Take over gives one answer in any order', () => {
    /** The tablet takes over offline at 16:30, switches to Physics, and finishes at 17:00. */
    async function takenOverOffline() {
        const devices = await begin();
        const { tablet } = devices;
        server.goTo('16:30');
        await tablet.sync();
        tablet.network = 'offline';
        tablet.timer.takeOver();
        tablet.timer.switchSubject(PHYSICS);
        server.goTo('17:00');
        tablet.timer.finish();
        return devices;
    }

    test.each(['phone', 'tablet'] as const)(
        'when the phone finishes later, and the %s syncs first',
        async (first) => {
            const { student, ...devices } = await takenOverOffline();
            const { phone, tablet } = devices;
            phone.network = 'offline';
            server.goTo('18:00');
            phone.timer.finish();
            for (const device of [devices[first], phone, tablet, phone])
                await device.reconnect();
            expect(await student.sessions()).toMatchObject([
                { ...PHYSICS, durationMin: 30 },
                { ...CHEMISTRY, durationMin: 30 },
            ]);

            expect(phone.ledger.takenOver).toMatchObject({ cutMin: 90 });
            expect(tablet.ledger.takenOver).toBeNull();
            phone.timer.dismissTakenOver();
            await phone.launch();
            expect(phone.ledger.takenOver).toBeNull();
        }
    );

    test.each([
        ['online', 'running'],
        ['online', 'finished'],
        ['offline', 'running'],
        ['offline', 'finished'],
    ] as const)(
        'study after a later Resume is kept, with the phone %s and %s',
        async (network, state) => {
            const { student, phone, tablet } = await takenOverOffline();
            phone.network = network;
            server.goTo('17:05');
            phone.timer.pause();
            server.goTo('17:10');
            phone.timer.resume();
            server.goTo('18:10');
            if (state === 'finished') phone.timer.finish();
            await phone.settled();
            await tablet.reconnect();
            await phone.reconnect();
            await phone.sync();
            expect(phone.ledger.takenOver).toMatchObject({ cutMin: 35 });
            if (state === 'running') {
                expect(readTimer(phone.ledger.timer!, server.now).shownMs).toBe(
                    90 * MINUTE_MS
                );
                phone.timer.finish();
                await phone.settled();
            }
            expect((await student.division()).minutes).toBe(30 + 30 + 60);
        }
    );

    test('"I kept studying here" gives back a saved session, even after its week', async () => {
        const { student, phone, tablet } = await takenOverOffline();
        server.goTo('18:00');
        phone.timer.finish();
        await phone.settled();
        await tablet.reconnect();
        server.goTo('15:00', 6);
        await phone.sync();
        phone.timer.keepWhole();
        await phone.sync();
        expect(await lengthsOf(student)).toEqual([30, 120]);
        expect((await student.ask('/league/last-week')).result.minutes).toBe(
            120
        );
        expect(phone.ledger.takenOver).toBeNull();
    });

    test('"I kept studying here" puts a running timer back', async () => {
        const { student, phone, tablet } = await takenOverOffline();
        server.goTo('17:40');
        await tablet.reconnect();
        await phone.reconnect();
        expect(phone.ledger).toMatchObject({
            timer: null,
            takenOver: { cutMin: 70 },
        });
        expect(phone.today()).toBe(60);

        phone.timer.keepWhole();
        server.goTo('18:00');
        await phone.sync();
        expect(readTimer(phone.ledger.timer!, server.now).shownMs).toBe(
            120 * MINUTE_MS
        );
        phone.timer.finish();
        await phone.settled();
        expect((await student.division()).minutes).toBe(120);
    });

    test('where each takes over from the other, the later tap wins and no time is lost', async () => {
        const { student, phone, tablet } = await begin();
        server.goTo('16:30');
        tablet.timer.start(PHYSICS);
        await tablet.settled();
        phone.account.otherDevice.setState({ timer: tablet.ledger.timer });
        server.goTo('16:40');
        tablet.timer.takeOver();
        await tablet.settled();
        server.goTo('16:41');
        phone.timer.takeOver();
        await phone.sync();
        await tablet.sync();
        expect(tablet.ledger.timer).toBeNull();
        server.goTo('17:00');
        phone.timer.finish();
        await phone.settled();
        expect(await student.sessions()).toMatchObject([
            { ...PHYSICS, durationMin: 10 },
            { ...CHEMISTRY, durationMin: 60 },
        ]);
        expect((await student.division()).minutes).toBe(60);
    });

    test.each(['nothing', 'an end time'])(
        'a laptop that opens next week, and answers %s, costs no point',
        async (answer) => {
            const { student, phone, tablet } = await begin();
            server.pass(25.5);
            phone.timer.pause();
            server.pass(5);
            phone.timer.resume();
            await phone.settled();
            await phone.kill();
            server.pass(20.25);
            await tablet.sync();
            tablet.timer.takeOver();
            server.pass(14.25);
            tablet.timer.finish();
            await tablet.settled();

            server.goTo('15:00', 6);
            if (answer !== 'nothing') phone.network = 'offline';
            await phone.launch();
            if (answer !== 'nothing')
                phone.timer.finishAsAdded(
                    phone.ledger.timer!.startedAt + HOUR_MS
                );
            await phone.reconnect();
            await phone.sync();
            expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
            expect(
                (await student.ask('/league/last-week')).result.minutes
            ).toBe(60);
        }
    );
});
