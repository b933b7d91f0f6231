import {
    focusLength,
    focusMs,
    MINUTE_MS,
    paperLength,
    readLength,
} from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import { type SimulatedPhone, simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

async function minutesIntoFifty(minutes: number) {
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    phone.timer.start({ ...CHEMISTRY, length: focusLength(50) });
    await phone.settled();
    server.pass(minutes);
    return { student, phone };
}

function minutesLeft({ ledger: { timer } }: SimulatedPhone) {
    const reading = readLength(timer!.length, focusMs(timer!, server.now));
    return reading.shownMs / MINUTE_MS;
}

test.each(['online', 'offline'] as const)(
    'a switch %s saves the first part, and the countdown goes on',
    async (network) => {
        const { student, phone } = await minutesIntoFifty(20);
        phone.network = network;
        phone.timer.switchSubject(PHYSICS);
        expect(minutesLeft(phone)).toBe(30);
        await phone.reconnect();
        expect(await student.sessions()).toMatchObject([
            { ...CHEMISTRY, durationMin: 20 },
        ]);
        expect((await student.ask('/timer')).timer).toMatchObject(PHYSICS);
    }
);

test('a first part too short for points moves to the new subject', async () => {
    const { student, phone } = await minutesIntoFifty(4);
    phone.timer.switchSubject(PHYSICS);
    await phone.settled();
    expect((await student.ask('/timer')).timer).toMatchObject(PHYSICS);
    server.pass(26);
    phone.timer.finish();
    await phone.settled();
    expect(await student.sessions()).toMatchObject([
        { ...PHYSICS, durationMin: 30, counted: true },
    ]);
});

test('Keep going just after Finish leaves no gap, and later starts from then', async () => {
    const { phone } = await minutesIntoFifty(20);
    const finishedAt = server.now;
    phone.timer.finish();
    server.pass(0.5);
    phone.timer.keepGoing();
    expect(phone.ledger.timer?.startedAt).toBe(finishedAt);
    expect(minutesLeft(phone)).toBe(29.5);

    server.pass(40);
    phone.timer.finish();
    server.pass(10);
    phone.timer.keepGoing();
    expect(minutesLeft(phone)).toBe(50);
});

test('Keep going is the same paper until pens down, and Start again is plain study', async () => {
    const phone = await simulatePhone(server, await server.student());
    const taskTitle = 'Practice paper';
    phone.timer.start({ ...CHEMISTRY, length: paperLength(5, 60), taskTitle });
    server.pass(40);
    phone.timer.finish();
    phone.timer.keepGoing();
    expect(phone.ledger.timer).toMatchObject({ taskTitle });
    expect(minutesLeft(phone)).toBe(25);

    server.pass(25);
    phone.timer.finish();
    server.pass(6);
    phone.timer.keepGoing();
    expect(phone.ledger.timer).toMatchObject({ length: null, taskTitle: null });
});

test('a command takes the time of its press, however late it runs', async () => {
    const { student, phone } = await minutesIntoFifty(20);
    phone.timer.pause(server.now - MINUTE_MS);
    await phone.settled();
    const { pausedAt } = (await student.ask('/timer')).timer;
    expect(Date.parse(pausedAt)).toBe(server.now - MINUTE_MS);
});
