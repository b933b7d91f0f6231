import {
    canDiscard,
    focusLength,
    HOUR_MS,
    MINUTE_MS,
    paperLength,
    readTimer,
    type TimerReading,
    toIso,
} from '@study-timer-friends/rules';
import { describe, expect, test } from 'vitest';

import { findSitting, joinBySubject } from '@/api/resources/sessions/joined';
import {
    correctionsOf,
    writesToCorrect,
} from '@/screenData/sessions/corrections';
import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';
import type { Topic } from '@/timer/topics';

const server = setUpRealServer();

async function begin(topic: Partial<Topic> = {}) {
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    phone.timer.start({ ...CHEMISTRY, ...topic });
    await phone.settled();
    const reading = () => readTimer(phone.ledger.timer!, server.now);

    /** The phone's own count while it waits, which the server's must equal. */
    async function finish() {
        phone.timer.finish();
        const { minutes, points } = phone.score();
        await phone.sync();
        expect(await student.division()).toMatchObject({ minutes, points });
        return { minutes, points };
    }

    function slip(minutes = 0.1) {
        phone.timer.finish();
        server.pass(minutes);
        phone.timer.keepGoing();
    }

    const rows = () =>
        joinBySubject(phone.shown()).map(
            ({ subjectName, durationMin }) => `${subjectName} ${durationMin}`
        );
    return { student, phone, timer: phone.timer, reading, finish, slip, rows };
}

const minutesOf = ({ shownMs }: TimerReading) => shownMs / MINUTE_MS;

describe('a split costs nothing', () => {
    test('a switch between whole minutes', async () => {
        const { phone, timer, finish, rows } = await begin({
            length: focusLength(60),
        });
        server.pass(20.5);
        timer.switchSubject(PHYSICS);
        server.pass(39.5);
        expect(await finish()).toEqual({ minutes: 60, points: 10 });
        expect(phone.today()).toBe(60);
        expect(rows()).toEqual(['Physics 40', 'Chemistry 20']);
    });

    test('a switch and a slip, finished at zero', async () => {
        const { timer, reading, finish, slip, rows } = await begin({
            length: focusLength(50),
        });
        server.pass(20 + 2 / 3);
        timer.switchSubject(PHYSICS);
        server.pass(10 + 2 / 3);
        slip();
        server.pass(minutesOf(reading()));
        expect((await finish()).minutes).toBe(50);
        expect(rows()).toEqual(['Physics 30', 'Chemistry 20']);
    });

    test('a part under 5 minutes', async () => {
        const { timer, finish, slip } = await begin();
        server.pass(20);
        timer.switchSubject(PHYSICS);
        server.pass(4);
        slip(0);
        server.pass(26);
        expect((await finish()).points).toBe(8);
    });

    test('two parts that count only together, until one is deleted', async () => {
        const { student, phone, finish, slip } = await begin();
        server.pass(3);
        slip(0);
        server.pass(3);
        expect((await finish()).points).toBe(1);
        phone.account.writes.add({
            kind: 'session.delete',
            id: phone.shown()[0]!.id,
        });
        expect(phone.shown()).toMatchObject([{ uncountedReason: 'too_short' }]);
        await phone.settled();
        expect((await student.division()).minutes).toBe(0);
    });

    test('overtime carries on, with no Discard', async () => {
        const { phone, timer, reading, slip } = await begin({
            length: focusLength(50),
        });
        const overtime = { state: 'overtime', shownMs: 487_000 };
        server.now += 50 * MINUTE_MS + overtime.shownMs;
        for (const split of [
            () => timer.switchSubject(PHYSICS),
            () => slip(0),
        ]) {
            split();
            expect(reading()).toEqual(overtime);
            expect(canDiscard(phone.ledger.timer!, server.now)).toBe(false);
        }
    });

    test('a switch while paused stays paused, and the same 30 minutes run on', async () => {
        const { student, phone, timer } = await begin();
        server.goTo('16:20');
        timer.pause();
        server.goTo('16:30');
        timer.switchSubject(PHYSICS);
        await phone.settled();
        expect((await student.ask('/timer')).timer).toMatchObject({
            ...PHYSICS,
            state: 'paused',
        });

        server.goTo('16:50');
        await phone.launch();
        expect(phone.ledger.timer).toBeNull();
        expect(await student.sessions()).toMatchObject([
            { ...CHEMISTRY, durationMin: 20 },
        ]);
    });

    test('a cheer covers the whole sitting, and a mate’s clock runs on', async () => {
        const { student, phone, timer } = await begin();
        const mate = await server.student();
        const squad = await student.ask('/squads', { name: 'Library' });
        await mate.ask('/squads/join', squad);
        const { startedAt } = phone.ledger.timer!;
        const cheer = () =>
            mate.ask('/cheers', { squadId: squad.id, toUserId: student.id });
        server.pass(20);
        timer.switchSubject(PHYSICS);
        await phone.settled();
        await cheer();
        server.pass(20);
        timer.switchSubject(CHEMISTRY);
        await phone.settled();
        await cheer();

        expect(
            (await mate.ask(`/squads/${squad.id}`)).members[0]
        ).toMatchObject({ cheered: true, runningSince: toIso(startedAt) });
        for (const { id } of await student.sessions()) {
            expect(
                (await student.ask(`/sessions/${id}/cheers`)).items
            ).toHaveLength(1);
        }
    });
});

describe('Keep going', () => {
    test('undoes Finish for 5 minutes, through a kill, and the gap is a pause', async () => {
        const { student, phone, reading, finish } = await begin({
            length: focusLength(50),
        });
        server.pass(20);
        phone.timer.finish();
        await phone.settled();
        expect(await student.sessions()).toHaveLength(1);
        server.pass(5);
        await phone.launch();
        phone.timer.keepGoing();
        expect(minutesOf(reading())).toBe(30);
        server.pass(30);
        await finish();
        expect(joinBySubject(phone.shown())).toMatchObject([
            { durationMin: 50, pausedMs: 5 * MINUTE_MS },
        ]);
    });

    test('after that starts a new sitting', async () => {
        const { phone, reading, slip } = await begin({
            length: focusLength(50),
        });
        server.pass(20);
        slip(5.1);
        expect(minutesOf(reading())).toBe(50);
        expect(phone.ledger.timer!.sitting.startedAt).toBe(server.now);
    });

    test('leaves no session of no minutes, first or last, and loses no second', async () => {
        const { student, finish, slip } = await begin();
        server.pass(0.4);
        slip();
        server.pass(19.5);
        slip();
        server.pass(0.3);
        slip();
        server.pass(0.5);
        slip(0);
        await finish();
        expect(await student.sessions()).toMatchObject([
            { durationMin: 1 },
            { durationMin: 20 },
        ]);
    });

    test('does not bring back time that a correction took out', async () => {
        const { phone, timer, finish } = await begin();
        const { id, startedAt } = phone.ledger.timer!;
        server.pass(30);
        timer.switchSubject(PHYSICS);
        server.pass(30);
        timer.finish();
        const sitting = findSitting(phone.shown(), id)!;
        correctionsOf(phone.account, sitting, {
            dayText: '',
            bySubject: [],
        }).endTime.onSave(startedAt + 20 * MINUTE_MS);
        timer.keepGoing();
        expect(readTimer(phone.ledger.timer!, server.now).shownMs).toBe(0);
        server.pass(10);
        expect((await finish()).minutes).toBe(30);
    });

    test.each([
        ['a slip', 0, 1],
        ['a pause of 35 minutes', 35, 1],
        ['a pause until the next day', 20 * 60, 2],
    ])(
        'after %s, a paper is saved as that many',
        async (_, pausedMin, papers) => {
            const { student, timer, reading, finish, slip } = await begin({
                length: paperLength(5, 60),
            });
            server.pass(40);
            if (pausedMin === 0) slip(0);
            else timer.pause();
            server.pass(pausedMin);
            timer.resume();
            expect(minutesOf(reading())).toBe(25);
            server.pass(25);
            expect((await finish()).minutes).toBe(65);
            expect((await student.ask('/practice-papers')).items).toHaveLength(
                papers
            );
        }
    );
});

describe('rounds', () => {
    test('overtime counts, a break waits, and part of a round counts', async () => {
        const { phone, timer, reading, finish } = await begin({
            length: focusLength(25),
        });
        server.pass(27);
        timer.takeBreak();
        expect(reading()).toMatchObject({
            state: 'break',
            shownMs: 5 * MINUTE_MS,
        });
        server.pass(20);
        await phone.launch();
        expect(reading()).toMatchObject({ state: 'break', shownMs: 0 });

        phone.timer.resume();
        expect([phone.ledger.timer!.round, minutesOf(reading())]).toEqual([
            2, 25,
        ]);
        server.pass(9);
        expect(await finish()).toEqual({ minutes: 36, points: 6 });
        expect(phone.shown()).toMatchObject([{ round: 2 }]);
    });

    test('a break survives a switch and a slip, and a new sitting starts at round 1', async () => {
        const { phone, timer, reading, slip } = await begin({
            length: focusLength(25),
        });
        server.pass(25);
        timer.takeBreak();
        server.pass(1);
        timer.switchSubject(PHYSICS);
        slip(1);
        expect(reading()).toMatchObject({
            state: 'break',
            shownMs: 3 * MINUTE_MS,
        });
        timer.resume();
        server.pass(25);
        timer.takeBreak();
        server.pass(30);
        timer.resume();
        expect(phone.ledger.timer).toMatchObject({ ...PHYSICS, round: 1 });
        expect(minutesOf(reading())).toBe(25);
    });
});

describe('six hours', () => {
    /** Four hours with breaks of 25 minutes from 09:00, and a last Resume at 14:40. */
    async function longDay() {
        server.goTo('09:00');
        const day = await begin();
        for (let block = 0; block < 4; block += 1) {
            server.pass(60);
            day.timer.pause();
            server.pass(25);
            day.timer.resume();
        }
        await day.phone.settled();
        return day;
    }

    test('run from the last Resume', async () => {
        const { student, phone, finish, rows } = await longDay();
        server.goTo('15:02');
        expect((await student.ask('/timer')).timer.state).toBe('running');
        await phone.launch();
        expect(phone.timer.isForgotten()).toBe(false);
        expect(await finish()).toEqual({ minutes: 262, points: 43 });
        expect(await student.sessions()).toMatchObject([
            { durationMin: 22 },
            { durationMin: 240 },
        ]);
        expect(rows()).toEqual(['Chemistry 262']);
    });

    test('what follows a Resume after them has a cap of its own', async () => {
        const { timer, finish } = await longDay();
        server.goTo('16:00');
        timer.pause();
        server.goTo('16:10');
        timer.resume();
        server.goTo('19:10');
        expect((await finish()).minutes).toBe(240 + 80 + 180);
    });

    test('reopened after them, only the running stretch is Added', async () => {
        const { student, phone } = await longDay();
        await phone.kill();
        server.goTo('15:00', 6);
        await phone.launch();
        expect(phone.timer.isForgotten()).toBe(true);
        phone.timer.finishAsAdded(phone.ledger.timer!.startedAt + HOUR_MS);
        await phone.settled();
        expect(await student.sessions()).toMatchObject([
            { source: 'added', durationMin: 60 },
            { counted: true, durationMin: 240 },
        ]);
    });
});

describe('a timer left untouched for over 4 hours', () => {
    async function asleep() {
        server.goTo('22:00');
        const night = await begin();
        const stoppedAt = server.now + 90 * MINUTE_MS;
        server.goTo('07:00', 1);
        return { ...night, stoppedAt };
    }

    test.each(['finish', 'pause', 'takeBreak', 'switchSubject'] as const)(
        'asks before it will %s, and the answer stays timed',
        async (command) => {
            const { student, phone, timer, stoppedAt } = await asleep();
            if (command === 'switchSubject') timer.switchSubject(PHYSICS);
            else timer[command]();
            expect(phone.ledger).toMatchObject({
                timer: { ...CHEMISTRY, pausedAt: null },
                queue: [],
            });

            timer.answer(stoppedAt);
            await phone.settled();
            expect(await student.sessions()).toMatchObject([
                { ...CHEMISTRY, durationMin: 90, counted: true },
            ]);
        }
    );

    test('"Just now" counts up to the cap', async () => {
        const { phone, timer } = await asleep();
        timer.finish();
        timer.answer();
        expect(phone.score().minutes).toBe(360);
    });

    test('is not asked until 4 hours after its length', async () => {
        const { finish } = await begin({ length: paperLength(10, 180) });
        server.pass(300);
        expect((await finish()).minutes).toBe(300);
    });
});

test('a correction takes a break out of the middle, across a join', async () => {
    const { student, phone, timer, finish } = await begin();
    const { startedAt } = phone.ledger.timer!;
    server.pass(30);
    timer.switchSubject(PHYSICS);
    server.pass(30);
    await finish();

    const pause = {
        from: startedAt + 20 * MINUTE_MS,
        to: startedAt + 45 * MINUTE_MS,
    };
    writesToCorrect(findSitting(phone.shown(), phone.shown()[0]!.id)!, {
        pause,
    }).forEach(phone.account.writes.add);
    expect(phone.today()).toBe(35);
    await phone.settled();
    expect(await student.sessions()).toMatchObject([
        { durationMin: 15 },
        { durationMin: 20 },
    ]);
    expect((await student.division()).minutes).toBe(35);
});

test('a correction that is sent twice leaves a short part counted', async () => {
    const { student, phone, timer, finish } = await begin();
    const { id, startedAt } = phone.ledger.timer!;
    server.pass(20.5);
    timer.switchSubject(PHYSICS);
    server.pass(39.5);
    await finish();
    phone.network = 'losing replies';
    writesToCorrect(findSitting(phone.shown(), id)!, {
        pause: {
            from: startedAt + 22 * MINUTE_MS,
            to: startedAt + 58 * MINUTE_MS,
        },
    }).forEach(phone.account.writes.add);
    await phone.settled();
    await phone.reconnect();
    expect(await student.sessions()).toMatchObject([
        { durationMin: 4, counted: true },
        { durationMin: 20 },
    ]);
});

describe('a sitting that is open at Sunday midnight has until Monday noon', () => {
    async function sundayNight() {
        server.goTo('22:00', 5);
        const night = await begin();
        const minutes = async () =>
            (await night.student.ask('/league/last-week')).result?.minutes;
        return { ...night, minutes, stoppedAt: server.now + 80 * MINUTE_MS };
    }

    test.each(['finish', 'pause'] as const)(
        'though the answer to %s ends it earlier',
        async (command) => {
            const { phone, timer, minutes, stoppedAt } = await sundayNight();
            server.goTo('07:00', 6);
            timer[command]();
            timer.answer(stoppedAt);
            expect(phone.shown()).toMatchObject([{ counted: true }]);
            await phone.sync();
            expect(await minutes()).toBe(80);
        }
    );

    test('though only a part with no focus reaches it', async () => {
        const { phone, timer, minutes } = await sundayNight();
        phone.network = 'offline';
        server.goTo('23:50', 5);
        timer.pause();
        timer.switchSubject(PHYSICS);
        server.goTo('00:05', 6);
        timer.finish();
        server.goTo('08:00', 6);
        expect(phone.shown()).toMatchObject([{ counted: true }]);
        await phone.reconnect();
        expect(await minutes()).toBe(110);
    });
});

test.each([
    ['a new round', 20],
    ['a switch', 30],
])(
    'the digits are put right after %s on a clock that had jumped ahead',
    async (join, shownMin) => {
        const isRound = join === 'a new round';
        const { phone, timer, reading } = await begin({
            length: isRound ? focusLength(25) : null,
        });
        server.pass(25);
        phone.network = 'offline';
        phone.clockErrorMs = HOUR_MS;
        if (isRound) {
            timer.takeBreak();
            server.pass(5);
            timer.resume();
        } else timer.switchSubject(PHYSICS);
        server.pass(5);
        await phone.reconnect();
        expect(minutesOf(reading())).toBe(shownMin);
    }
);
