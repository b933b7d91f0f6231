import { expect, test } from 'vitest';

import { CHEMISTRY, setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

const SUNDAY = 5;
const MONDAY = 6;

const server = setUpRealServer();

/** Timing from `start`, and paused at `pause`, that many days after Tuesday. */
async function paused(start: string, pause: string, day = 0) {
    server.goTo(start, day);
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    const taskId = phone.addTask('Titrations');
    phone.timer.start({ ...CHEMISTRY, taskId, taskTitle: 'Titrations' });
    server.goTo(pause, day);
    phone.timer.pause();
    await phone.settled();
    return { student, phone, taskId };
}

test('dinner splits an evening in two, and both parts count', async () => {
    const { student, phone, taskId } = await paused('16:00', '18:20');
    server.goTo('19:50');
    phone.timer.resume();
    expect(phone.ledger.timer).toMatchObject({ taskTitle: 'Titrations' });
    server.goTo('22:05');
    await phone.launch();
    phone.timer.finish();
    await phone.settled();
    expect(await student.sessions()).toMatchObject([
        { ...CHEMISTRY, taskId, durationMin: 135 },
        { ...CHEMISTRY, taskId, durationMin: 140, pausedMs: 0 },
    ]);
    expect((await student.division()).points).toBe(45);
});

test('left paused past its sixth hour, it keeps its points', async () => {
    const { student, phone } = await paused('16:00', '18:30');
    await phone.kill();
    server.goTo('22:10');
    await phone.launch();
    expect(phone.ledger).toMatchObject({
        timer: null,
        ended: { timer: CHEMISTRY, by: 'pause' },
    });
    expect(await student.division()).toMatchObject({
        minutes: 150,
        points: 25,
    });

    // Its summary waits through a kill, until the user has seen it.
    await phone.launch();
    expect(phone.ledger.ended).not.toBeNull();
    phone.timer.dismissSummary();
    expect(phone.ledger.ended).toBeNull();
});

test('paused online on Sunday night, it counts on Monday morning', async () => {
    const { student, phone } = await paused('20:00', '22:00', SUNDAY);
    server.goTo('07:30', MONDAY);
    phone.network = 'offline';
    await phone.launch();
    expect(phone.score().points).toBe(20);
    await phone.reconnect();
    expect((await student.ask('/league/last-week')).result.points).toBe(20);
    expect((await student.division()).points).toBe(0);
});

test('what the user added offline after that pause is history only, on both sides', async () => {
    const { student, phone } = await paused('20:00', '22:00', SUNDAY);
    phone.network = 'offline';
    server.goTo('22:10', SUNDAY);
    phone.timer.resume();
    server.goTo('23:00', SUNDAY);
    phone.timer.finish();
    server.goTo('07:30', MONDAY);
    expect(phone.score().minutes).toBe(120);
    await phone.reconnect();
    expect(phone.score().minutes).toBe(120);
    expect(await student.sessions()).toMatchObject([{ durationMin: 170 }]);
    expect((await student.ask('/league/last-week')).result.minutes).toBe(120);
});

test.each([
    ['16:00', '17:00', '17:29', '17:30'],
    ['16:00', '19:50', '20:19', '20:20'],
])(
    'from %s and paused at %s, it holds at %s and is saved at %s',
    async (start, pause, before, at) => {
        const { phone } = await paused(start, pause);
        server.goTo(before);
        phone.timer.settle();
        expect(phone.ledger.timer).not.toBeNull();
        server.goTo(at);
        phone.timer.settle();
        server.goTo(pause);
        expect(phone.shown()).toMatchObject([
            { endedAt: server.now, counted: true },
        ]);
    }
);

test('a long pause with nothing before it leaves nothing', async () => {
    const { student, phone } = await paused('16:00', '16:00');
    server.goTo('16:30');
    await phone.launch();
    expect(phone.ledger).toMatchObject({ timer: null, ended: null });
    expect(await student.sessions()).toEqual([]);
});

test('the server saves it with no device open, and another device has it', async () => {
    const { student, phone } = await paused('15:00', '17:00');
    await phone.kill();
    server.goTo('18:30');
    const laptop = await simulatePhone(server, student);
    await laptop.refetch();
    expect(laptop.timer.elsewhere()).toBeNull();
    expect(laptop.score()).toMatchObject({ minutes: 120, points: 20 });

    await phone.launch();
    expect(await student.sessions()).toMatchObject([
        { durationMin: 120, provisional: false },
    ]);
});

test('paused online on Sunday, it counts in that week when opened on Monday afternoon', async () => {
    const { student, phone } = await paused('18:00', '20:00', SUNDAY);
    await phone.kill();
    server.goTo('15:45', MONDAY);
    phone.network = 'offline';
    await phone.launch();
    expect(phone.score().points).toBe(20);
    await phone.reconnect();
    expect(phone.shown()).toMatchObject([{ counted: true, waiting: false }]);
    expect((await student.ask('/league/last-week')).result.points).toBe(20);
    expect((await student.division()).points).toBe(0);
});

test('a Resume made offline revives the timer that the server saved', async () => {
    const { student, phone } = await paused('15:00', '17:00');
    phone.network = 'offline';
    server.goTo('17:10');
    phone.timer.resume();
    server.goTo('18:00');
    expect(await student.sessions()).toMatchObject([{ provisional: true }]);
    await phone.reconnect();
    expect((await student.ask('/timer')).timer.state).toBe('running');

    phone.network = 'offline';
    phone.timer.finish();
    expect(phone.shown()).toMatchObject([{ durationMin: 170, waiting: true }]);
    await phone.reconnect();
    expect(await student.sessions()).toMatchObject([{ durationMin: 170 }]);
});
