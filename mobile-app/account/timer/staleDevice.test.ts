import {
    focusLength,
    MINUTE_MS,
    paperLength,
    readTimer,
} from '@study-timer-friends/rules';
import { describe, expect, test } from 'vitest';

import type { SessionWrite } from '@/api/resources/sessions/writes';
import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';
import type { Topic } from '@/timer/topics';

const server = setUpRealServer();

/** The laptop has started Chemistry, and the phone has seen it. */
async function begin(topic: Partial<Topic> = {}) {
    const student = await server.student();
    const laptop = await simulatePhone(server, student);
    const phone = await simulatePhone(server, student);
    laptop.timer.start({ ...CHEMISTRY, ...topic });
    await laptop.settled();
    await phone.sync();
    const minutes = async () => (await student.division()).minutes;
    return { student, laptop, phone, minutes, ...laptop.ledger.timer! };
}

describe('a laptop that was closed in round 2, and opens next day', () => {
    async function finishedFromPhone() {
        const evening = await begin({ length: focusLength(25) });
        const { laptop, phone } = evening;
        server.pass(25);
        laptop.timer.takeBreak();
        server.pass(5);
        laptop.timer.resume();
        await laptop.settled();
        await laptop.kill();
        server.goTo('19:30');
        await phone.sync();
        phone.timer.finishElsewhere();
        await phone.sync();
        expect(await evening.minutes()).toBe(205);
        return evening;
    }

    test.each([
        ['deletion', 0, 'Chemistry'],
        ['earlier end', 50, 'Chemistry'],
        ['new subject', 205, 'Physics'],
    ] as const)('keeps the phone’s %s', async (change, expected, subject) => {
        const { student, laptop, phone, minutes, id, startedAt } =
            await finishedFromPhone();
        const endedAt = startedAt + 55 * MINUTE_MS;
        const writes: Record<typeof change, SessionWrite> = {
            deletion: { kind: 'session.delete', id },
            'earlier end': { kind: 'session.edit', id, changes: { endedAt } },
            'new subject': {
                kind: 'session.edit',
                id,
                changes: { subject: PHYSICS },
            },
        };
        phone.account.writes.add(writes[change]);
        await phone.sync();

        server.goTo('08:00', 1);
        await laptop.launch();
        await laptop.sync();
        expect(laptop.ledger).toMatchObject({ timer: null, queue: [] });
        expect(await minutes()).toBe(expected);
        expect(await student.sessions()).toMatchObject(
            Array(expected && 2).fill({
                subjectName: subject,
                provisional: false,
            })
        );
    });

    test('loses nothing by "I didn’t study", and says so', async () => {
        const { laptop, minutes } = await finishedFromPhone();
        server.goTo('08:00', 1);
        laptop.network = 'offline';
        await laptop.launch();
        laptop.timer.abandon();
        await laptop.reconnect();
        expect(await minutes()).toBe(205);
        expect(laptop.ledger.takenOver).toMatchObject({ outcome: 'kept' });
    });
});

test('a last part of seconds still replaces the hours that the server saved', async () => {
    const { student, laptop, phone } = await begin();
    server.pass(30);
    laptop.timer.switchSubject(PHYSICS);
    await laptop.settled();
    laptop.network = 'offline';
    server.pass(0.5);
    laptop.timer.finish();
    server.goTo('19:30');
    await phone.sync();
    phone.timer.finishElsewhere();
    await phone.sync();
    await laptop.reconnect();
    expect(await student.sessions()).toMatchObject([{ durationMin: 30 }]);
});

test('a Take over spares what had finished before the tap', async () => {
    const { student, laptop, phone } = await begin();
    phone.network = 'offline';
    server.goTo('16:18');
    phone.timer.start(PHYSICS);
    server.goTo('16:20');
    laptop.timer.pause();
    await laptop.settled();
    server.goTo('16:45');
    phone.timer.finish();
    await phone.reconnect();
    server.pass(1);
    phone.timer.takeOver();
    await phone.sync();
    expect(await student.sessions()).toMatchObject([
        { durationMin: 27 },
        { durationMin: 20 },
    ]);
});

test('a Take over that arrives after its week does not lower that week', async () => {
    server.goTo('09:00', 5);
    const { student, laptop, phone } = await begin();
    phone.network = 'offline';
    server.pass(30);
    phone.timer.takeOver();
    server.pass(90);
    phone.timer.finish();
    laptop.timer.finish();
    await laptop.sync();
    server.goTo('15:00', 6);
    await phone.reconnect();
    expect((await student.ask('/league/last-week')).result.minutes).toBe(120);
});

test('after an offline Take over, the clock drops time that the other never ran', async () => {
    const { laptop, phone } = await begin();
    phone.network = 'offline';
    server.pass(10);
    laptop.timer.finish();
    await laptop.sync();
    server.pass(120);
    phone.timer.takeOver();
    server.pass(10);
    await phone.reconnect();
    expect(readTimer(phone.ledger.timer!, server.now).shownMs).toBe(
        20 * MINUTE_MS
    );
});

test('a paused paper that was finished elsewhere is not offered again', async () => {
    const { laptop, phone } = await begin({ length: paperLength(0, 120) });
    server.pass(40);
    laptop.timer.pause();
    await laptop.settled();
    await laptop.kill();
    await phone.sync();
    phone.timer.takeOver();
    phone.timer.resume();
    server.pass(80);
    phone.timer.finish();
    await phone.sync();
    await laptop.launch();
    await laptop.sync();
    expect(laptop.ledger).toMatchObject({
        ended: null,
        takenOver: { outcome: 'saved' },
    });
});

test('a long pause that storage could not keep does not become study', async () => {
    const { laptop, minutes } = await begin();
    await laptop.account.ledger.saved();
    const stored = new Map(laptop.disk.items);
    server.pass(45);
    laptop.timer.pause();
    await laptop.settled();
    await laptop.kill();
    stored.forEach((text, key) => laptop.disk.items.set(key, text));
    server.pass(120);
    await laptop.launch();
    await laptop.sync();
    laptop.timer.finish();
    await laptop.sync();
    expect(await minutes()).toBe(45);
});

describe('a timer that another device left for over 4 hours', () => {
    test('is taken over only after the question', async () => {
        const { phone, minutes, startedAt } = await begin();
        server.pass(300);
        phone.timer.takeOver();
        expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
        phone.timer.answer(startedAt + 25 * MINUTE_MS);
        await phone.sync();
        expect(phone.ledger.timer).toBeNull();
        expect(await minutes()).toBe(25);
    });

    test('is not finished by an answer on the device that lost it', async () => {
        const { laptop, phone, minutes } = await begin();
        server.pass(270);
        laptop.timer.pause();
        phone.timer.takeOver();
        phone.timer.answer();
        await phone.sync();
        await laptop.sync();
        laptop.timer.answer();
        await laptop.sync();
        await phone.sync();
        expect(phone.ledger.timer).toMatchObject({ pausedAt: null });
        expect(await minutes()).toBe(270);
    });
});
