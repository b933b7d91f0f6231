import {
    focusMs,
    formatStopwatch,
    HOUR_MS,
    MINUTE_MS,
    toIso,
} from '@study-timer-friends/rules';
import { describe, expect, test, vi } from 'vitest';

import { Unreachable } from '@/api/errors';
import { faultLog } from '@/log';
import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import { type SimulatedPhone, simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

async function begin() {
    const student = await server.student();
    return { student, phone: await simulatePhone(server, student) };
}

async function study(phone: SimulatedPhone, minutes: number) {
    phone.timer.start(CHEMISTRY);
    await phone.settled();
    server.pass(minutes);
    phone.timer.finish();
    await phone.settled();
}

const digits = ({ ledger, account }: SimulatedPhone) =>
    formatStopwatch(focusMs(ledger.timer!, account.clock.now()));

describe('the timer survives', () => {
    test('a kill', async () => {
        const { phone } = await begin();
        phone.timer.start(CHEMISTRY);
        server.goTo('16:10');
        await phone.kill();
        server.goTo('16:30');
        await phone.launch();
        expect(digits(phone)).toBe('30:00');
        expect(phone.ledger.timer?.pausedAt).toBeNull();
    });

    test('a flat battery, with the end moved back', async () => {
        const { phone, student } = await begin();
        phone.timer.start(CHEMISTRY);
        server.goTo('19:00');
        await phone.launch();
        const { id, startedAt } = phone.ledger.timer!;
        phone.timer.finish();
        const endedAt = startedAt + 42 * MINUTE_MS;
        phone.account.writes.add({
            kind: 'session.edit',
            id,
            changes: { endedAt },
        });
        expect(phone.score().points).toBe(7);
        await phone.settled();
        expect(await student.sessions()).toMatchObject([
            { durationMin: 42, source: 'timed' },
        ]);
        expect((await student.division()).points).toBe(7);
    });

    test('a pause', async () => {
        const { phone, student } = await begin();
        phone.timer.start(CHEMISTRY);
        server.pass(30);
        phone.timer.pause();
        server.pass(20);
        expect(digits(phone)).toBe('30:00');
        phone.timer.resume();
        server.pass(30);
        phone.timer.finish();
        await phone.settled();
        expect(await student.division()).toMatchObject({
            minutes: 60,
            points: 10,
        });
        expect(await student.sessions()).toHaveLength(1);
    });

    test('being forgotten', async () => {
        const { phone, student } = await begin();
        phone.timer.start(CHEMISTRY);
        const { startedAt } = phone.ledger.timer!;
        await phone.settled();
        server.pass(361);
        await phone.launch();
        expect(phone.timer.isForgotten()).toBe(true);
        expect(phone.timer.finish()).toBe(false);
        phone.timer.finishAsAdded(startedAt + HOUR_MS);
        await phone.settled();
        expect(await student.sessions()).toMatchObject([
            { durationMin: 60, source: 'added' },
        ]);
        expect((await student.division()).points).toBe(0);
    });

    test('double taps', async () => {
        const { phone, student } = await begin();
        phone.timer.start(CHEMISTRY);
        phone.timer.start(PHYSICS);
        server.pass(1);
        expect(phone.timer.discard()).toBe(false);
        expect(phone.timer.finish()).toBe(true);
        expect(phone.timer.finish()).toBe(false);
        await phone.settled();
        expect(await student.sessions()).toHaveLength(1);
    });

    test('an unreadable cache', async () => {
        const { phone, student } = await begin();
        phone.network = 'offline';
        await study(phone, 30);
        phone.timer.start(PHYSICS);
        phone.disk.items.set(`account.${student.userId}.cache`, '{"clientSta');
        await phone.launch();
        expect(phone.ledger.timer).toMatchObject(PHYSICS);
        expect(phone.shown()).toMatchObject([
            { durationMin: 30, waiting: true },
        ]);
    });
});

describe('a wrong clock', () => {
    test('moved ahead before Finish', async () => {
        const { phone, student } = await begin();
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        server.pass(12);
        phone.clockErrorMs = 5 * HOUR_MS;
        phone.timer.finish();
        await phone.sync();
        expect(await student.division()).toMatchObject({
            minutes: 12,
            points: 2,
        });
        expect(phone.score().minutes).toBe(12);
    });

    test.each(['online', 'offline'] as const)(
        'moved back for Start, %s',
        async (network) => {
            const { phone, student } = await begin();
            phone.network = network;
            phone.clockErrorMs = -5 * HOUR_MS;
            phone.timer.start(CHEMISTRY);
            expect(digits(phone)).toBe('00:00');
            await phone.settled();
            phone.clockErrorMs = 0;
            server.pass(12);
            phone.network = 'online';
            phone.timer.finish();
            await phone.settled();
            expect(await student.division()).toMatchObject({
                minutes: 12,
                points: 2,
            });
        }
    );

    test('moved ahead before Start, and found out during the session', async () => {
        const { phone, student } = await begin();
        phone.network = 'offline';
        phone.clockErrorMs = 5 * HOUR_MS;
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        server.pass(20);
        phone.network = 'online';
        await phone.sync();
        expect(digits(phone)).toBe('20:00');
        server.pass(10);
        phone.timer.finish();
        await phone.settled();
        expect(await student.division()).toMatchObject({ minutes: 30 });
    });

    test('set back an hour offline, 50 minutes in', async () => {
        const { phone, student } = await begin();
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        phone.network = 'offline';
        server.pass(50);
        phone.clockErrorMs = -HOUR_MS;
        expect(digits(phone)).toBe('50:00');
        phone.timer.finish();
        await phone.reconnect();
        expect(await student.sessions()).toMatchObject([{ durationMin: 50 }]);
    });

    test('jumped an hour ahead online, with a Pause and a Resume', async () => {
        const { phone } = await begin();
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        server.pass(20);
        phone.clockErrorMs = HOUR_MS;
        phone.timer.pause();
        await phone.settled();
        server.pass(5);
        phone.timer.resume();
        server.pass(10);
        expect(digits(phone)).toBe('30:00');
    });

    test('jumped ahead offline, and put right before Resume', async () => {
        const { phone } = await begin();
        phone.network = 'offline';
        phone.timer.start(CHEMISTRY);
        server.pass(20);
        phone.clockErrorMs = HOUR_MS;
        phone.timer.pause();
        server.pass(5);
        phone.clockErrorMs = 0;
        await phone.sync();
        digits(phone);
        await phone.settled();
        phone.timer.resume();
        server.pass(10);
        expect(digits(phone)).toBe('30:00');
    });

    test.each(['open', 'closed'])(
        'set 20 minutes fast offline, with the app %s, and found out after Finish',
        async (app) => {
            const { phone, student } = await begin();
            phone.network = 'offline';
            if (app === 'closed') await phone.kill();
            server.pass(90);
            const startedAt = toIso(server.now);
            phone.clockErrorMs = 20 * MINUTE_MS;
            if (app === 'closed') await phone.launch();
            await study(phone, 60);
            await phone.launch();
            await phone.reconnect();
            expect(await student.sessions()).toMatchObject([
                { startedAt, durationMin: 60 },
            ]);
        }
    );

    test('ten minutes fast, known from the last contact', async () => {
        const { phone, student } = await begin();
        phone.clockErrorMs = 10 * MINUTE_MS;
        await phone.sync();
        phone.network = 'offline';
        await phone.launch();
        await study(phone, 30);
        phone.network = 'online';
        await phone.sync();
        expect(await student.division()).toMatchObject({
            minutes: 30,
            points: 5,
        });
    });
});

describe('the queue', () => {
    test.each([
        'offline',
        'losing replies',
        'sign-in page',
        'overloaded',
    ] as const)(
        'retries by itself and saves once, after %s',
        async (network) => {
            const { phone, student } = await begin();
            phone.network = network;
            await study(phone, 30);
            for (let retry = 0; retry < 3; retry += 1) {
                vi.advanceTimersByTime(30_000);
                await phone.settled();
                expect(phone.shown()).toMatchObject([
                    { waiting: true, durationMin: 30 },
                ]);
            }
            phone.network = 'online';
            vi.advanceTimersByTime(30_000);
            await phone.settled();
            expect(phone.ledger.queue).toEqual([]);
            expect(phone.shown()).toMatchObject([{ waiting: false }]);
            expect(await student.sessions()).toHaveLength(1);
        }
    );

    test('keeps and explains a refused write, and sends the rest', async () => {
        const { phone, student } = await begin();
        phone.network = 'offline';
        await study(phone, 10);
        const span = {
            startedAt: server.now,
            endedAt: server.now + 5 * HOUR_MS,
            pauses: [],
        };
        const id = phone.account.newId();
        phone.account.writes.add({
            kind: 'session.post',
            ...CHEMISTRY,
            taskId: null,
            id,
            source: 'added',
            span,
        });
        phone.account.writes.add({
            kind: 'session.edit',
            id,
            changes: { note: 'Kept' },
        });
        await study(phone, 20);
        phone.network = 'online';
        await phone.launch();
        expect(await student.sessions()).toMatchObject([
            { durationMin: 20 },
            { durationMin: 10 },
        ]);
        expect(
            phone.ledger.queue.map(({ refusal }) => refusal && refusal.message)
        ).toEqual([expect.stringMatching(/future/), null]);

        server.pass(300);
        phone.account.writes.retry(phone.ledger.queue[0]!.key);
        await phone.settled();
        expect(await student.sessions()).toContainEqual(
            expect.objectContaining({ id, note: 'Kept' })
        );
    });

    test('a fault in the app is logged and set aside, and tried again at the next launch', async () => {
        const { phone, student } = await begin();
        const post = vi.spyOn(phone.account.client, 'postSession');
        post.mockRejectedValue(new TypeError('x is not a function'));
        await study(phone, 30);
        vi.advanceTimersByTime(HOUR_MS);
        await phone.sync();
        expect(post).toHaveBeenCalledOnce();
        expect(phone.shown()[0]?.refusal).toMatch(/fault in the app/);
        expect(faultLog.getState().entries[0]).toMatchObject({
            doing: 'Sending session.post',
            cause: 'TypeError: x is not a function',
        });

        await phone.launch();
        expect(await student.sessions()).toMatchObject([{ durationMin: 30 }]);
    });

    test('a write that keeps failing holds up only its own record', async () => {
        const { phone, student } = await begin();
        phone.failing = /POST \/tasks$/;
        const id = phone.account.newId();
        const fields = { title: 'Essay', subjectId: null, date: server.date };
        phone.account.writes.add({ kind: 'task.create', id, fields });
        phone.account.writes.add({
            kind: 'task.edit',
            id,
            changes: { done: true },
        });
        await study(phone, 30);
        expect(await student.sessions()).toHaveLength(1);
        expect(phone.ledger.queue.map(({ write }) => write.kind)).toEqual([
            'task.create',
            'task.edit',
        ]);
        expect(phone.calls).not.toContain(`PATCH /tasks/${id}`);
    });

    test('tasks keep the user’s order when the first request hangs', async () => {
        const { phone, student } = await begin();
        vi.spyOn(phone.account.client, 'createTask').mockRejectedValueOnce(
            new Unreachable()
        );
        const titles = ['First', 'Second', 'Third'];
        titles.forEach(phone.addTask);
        await phone.settled();
        await phone.sync();
        const { items } = await student.ask(`/tasks?date=${server.date}`);
        expect(items).toMatchObject(titles.map((title) => ({ title })));
    });

    test('a timer is not announced ahead of the user’s choice to hide it', async () => {
        const { phone, student } = await begin();
        phone.failing = /PATCH \/me/;
        phone.account.writes.add({
            kind: 'settings.edit',
            changes: { sharePresence: false },
        });
        phone.timer.start(CHEMISTRY);
        await phone.sync();
        expect((await student.ask('/timer')).timer).toBeNull();
        server.pass(30);
        phone.timer.finish();
        await phone.settled();
        expect(await student.sessions()).toHaveLength(1);
    });

    test('waits through a 401, and another account gets none of it', async () => {
        const { phone, student } = await begin();
        phone.network = 'offline';
        await study(phone, 30);
        phone.timer.start(PHYSICS);
        await student.ask('/auth/sign-out', {});
        phone.network = 'online';
        await phone.sync();
        expect(phone.unauthorised).toBe(true);

        const other = await server.student();
        await phone.launch(other);
        expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
        expect(phone.shown()).toEqual([]);
        expect(await other.sessions()).toEqual([]);

        await phone.launch(await server.signIn(student.email));
        expect(phone.ledger).toMatchObject({ timer: PHYSICS, queue: [] });
        expect(phone.shown()).toMatchObject([
            { durationMin: 30, waiting: false },
        ]);
    });
});

describe('a minute counts once in the user’s totals', () => {
    function add(phone: SimulatedPhone, minutesAgo: number, minutes: number) {
        const startedAt = server.now - minutesAgo * MINUTE_MS;
        phone.account.writes.add({
            kind: 'session.post',
            id: phone.account.newId(),
            source: 'added',
            taskId: null,
            span: {
                startedAt,
                endedAt: startedAt + minutes * MINUTE_MS,
                pauses: [],
            },
            ...PHYSICS,
        });
    }

    test('with timed study before added', async () => {
        const { phone } = await begin();
        await study(phone, 30);
        server.goTo('16:43');
        add(phone, 60, 60);
        expect(phone.today()).toBe(60);
        await phone.reconnect();
        expect(phone.shown()).toMatchObject([
            { source: 'timed', minutes: 30, overlapMin: 0 },
            { source: 'added', minutes: 30, overlapMin: 30 },
        ]);
    });

    test('however often it is added', async () => {
        const { phone } = await begin();
        for (let time = 0; time < 3; time += 1) add(phone, 600, 600);
        await phone.reconnect();
        expect(phone.shown()).toHaveLength(3);
        expect(phone.today()).toBe(600);
    });
});

describe('two devices', () => {
    async function beginWithTablet() {
        const { phone, student } = await begin();
        return { phone, student, tablet: await simulatePhone(server, student) };
    }

    test.each([
        ['phone', 'tablet'],
        ['tablet', 'phone'],
    ] as const)(
        'shared time counts once when the %s syncs first',
        async (...order) => {
            const { student, ...devices } = await beginWithTablet();
            devices.phone.network = devices.tablet.network = 'offline';
            devices.phone.timer.start(CHEMISTRY);
            server.goTo('16:30');
            devices.tablet.timer.start(PHYSICS);
            server.goTo('17:00');
            devices.phone.timer.finish();
            server.goTo('17:30');
            devices.tablet.timer.finish();
            for (const name of order) {
                devices[name].network = 'online';
                await devices[name].sync();
            }
            expect(await student.division()).toMatchObject({
                minutes: 90,
                points: 15,
            });
        }
    );

    test('after Take over, the offline phone’s own pauses replace the server’s record', async () => {
        const { phone, tablet, student } = await beginWithTablet();
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        phone.network = 'offline';
        server.goTo('16:20');
        phone.timer.pause();
        server.goTo('16:30');
        phone.timer.resume();
        server.goTo('16:40');
        tablet.timer.start(PHYSICS);
        await tablet.settled();
        expect(tablet.timer.elsewhere()).toMatchObject({
            subjectName: 'Chemistry',
        });
        tablet.timer.takeOver();
        await tablet.settled();
        expect(await student.sessions()).toMatchObject([{ durationMin: 40 }]);

        server.goTo('17:30');
        phone.network = 'online';
        await phone.sync();
        expect(phone.ledger).toMatchObject({
            timer: null,
            queue: [],
            takenOver: { subjectName: 'Chemistry' },
        });
        expect(await student.sessions()).toMatchObject([
            { durationMin: 30, source: 'timed' },
        ]);
        expect((await student.ask('/timer')).timer.id).toBe(
            tablet.ledger.timer?.id
        );
    });

    test('a timer that the user discarded offline is not kept by a later Take over', async () => {
        const { phone, tablet, student } = await beginWithTablet();
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        phone.network = 'offline';
        phone.timer.discard();
        server.pass(60);
        await tablet.sync();
        tablet.timer.takeOver();
        await tablet.settled();
        expect(await student.sessions()).toHaveLength(1);
        phone.network = 'online';
        await phone.sync();
        expect(await student.sessions()).toEqual([]);
    });

    test('a waiting timer goes live once the other has finished', async () => {
        const { phone, tablet, student } = await beginWithTablet();
        phone.timer.start(CHEMISTRY);
        await phone.settled();
        tablet.timer.start(PHYSICS);
        server.pass(10);
        tablet.timer.pause();
        await tablet.settled();
        phone.timer.finish();
        await phone.settled();
        await tablet.sync();
        expect(tablet.timer.elsewhere()).toBeNull();
        expect((await student.ask('/timer')).timer).toMatchObject({
            ...PHYSICS,
            state: 'paused',
        });
    });
});
