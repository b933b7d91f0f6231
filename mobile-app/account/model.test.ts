import {
    focusIntervals,
    type Interval,
    MINUTE_MS,
    parseSpan,
} from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import type { Session } from '@/api/types';
import { createDiary, type Diary, msCovered, msOutside } from '@/test/diary';
import {
    CHEMISTRY,
    PHYSICS,
    setUpRealServer,
    type Student,
} from '@/test/realServer';
import {
    type Network,
    type SimulatedPhone,
    simulatePhone,
} from '@/test/simulatedPhone';

const RUNS = Number(process.env.MODEL_RUNS ?? 100);
const TIMEOUT_MS = 15 * MINUTE_MS;
// A setting for each device, since across two the later arrival wins.
const SETTINGS = ['sharePresence', 'shareTotals'] as const;

const server = setUpRealServer();
const arrivals = vi.spyOn(server, 'transport');

interface Device {
    phone: SimulatedPhone;
    diary: Diary;
    /** When the user's latest Finish was, if it stopped a running timer. */
    stoppedAt: number | null;
    tasks: { id: string; done: boolean }[];
    setting: { name: (typeof SETTINGS)[number]; on: boolean };
}

interface Run {
    devices: Device[];
    /** Each tap on Take over, with the time from which it claims the clock. */
    claims: (Interval & { by: Device; timerId: string })[];
    /** Whether the user answered "When did you stop?" for a forgotten timer. */
    guessed: boolean;
    seen: Record<
        'takeOvers' | 'lateTakeOvers' | 'longPauses' | 'switches' | 'sessions',
        number
    >;
}

/** "Just now", should the tap have raised the question. */
const confirm = ({ phone }: Device) => phone.timer.answer();

function finish(device: Device, run: Run) {
    const { phone, diary } = device;
    if (diary.state === 'idle') return;
    const forgotten = phone.timer.isForgotten();
    device.stoppedAt =
        diary.state === 'running' && !forgotten ? server.now : null;
    diary.end(server.now);
    if (!forgotten) {
        phone.timer.finish();
        return confirm(device);
    }
    const stretch = diary.stretches.at(-1)!;
    stretch.waived = run.guessed = true;
    phone.timer.finishAsAdded(stretch.from + 60 * MINUTE_MS);
}

function takeOver(device: Device, { claims, seen }: Run) {
    const { phone, diary } = device;
    const isLate = diary.state !== 'idle';
    const theirs = phone.timer.elsewhere()!;
    phone.timer.takeOver();
    const { id, startedAt } = phone.ledger.timer!;
    claims.push({ from: startedAt, to: server.now, by: device, timerId: id });
    seen.takeOvers += 1;
    seen.lateTakeOvers += Number(isLate);
    if (isLate ? diary.state === 'running' : theirs.pausedAt === null)
        diary.run(server.now);
    else if (!isLate) diary.pause(theirs.pausedAt!);
}

const ACTIONS = {
    /** The main button: whichever of Start, Take over and Finish is on offer. */
    press(device: Device, run: Run) {
        const { phone, diary } = device;
        if (phone.timer.elsewhere() && !phone.timer.isForgotten())
            return takeOver(device, run);
        if (diary.state !== 'idle') return finish(device, run);
        phone.timer.start(CHEMISTRY);
        diary.run(server.now);
    },
    /** Play on a task, which starts whatever the other device is doing. */
    startTask({ phone, diary, tasks }: Device) {
        const taskId = tasks.at(-1)?.id;
        if (phone.timer.start({ ...PHYSICS, taskId })) diary.run(server.now);
    },
    finish,
    switchSubject(device: Device, { seen }: Run) {
        const { phone, diary } = device;
        if (diary.state === 'idle' || phone.timer.isForgotten()) return;
        const { id, subjectId } = phone.ledger.timer!;
        phone.timer.switchSubject(
            subjectId === PHYSICS.subjectId ? CHEMISTRY : PHYSICS
        );
        confirm(device);
        // A short first part only moves to the new subject.
        if (phone.ledger.timer!.id === id) return;
        seen.switches += 1;
        if (diary.state === 'running') diary.run(server.now);
    },
    keepGoing({ phone, diary, stoppedAt }: Device) {
        if (diary.state !== 'idle') return;
        phone.timer.keepGoing();
        if (!phone.ledger.timer) return;
        const slipped = stoppedAt && server.now - stoppedAt <= MINUTE_MS;
        diary.run(slipped ? stoppedAt : server.now);
    },
    togglePause(device: Device) {
        const { phone, diary } = device;
        if (phone.timer.isForgotten()) return;
        if (diary.state === 'running') {
            diary.pause(server.now);
            phone.timer.pause();
            return confirm(device);
        }
        phone.timer.resume();
        if (phone.ledger.timer) diary.run(server.now);
    },
    discard({ phone, diary }: Device) {
        const { timer } = phone.ledger;
        if (!phone.timer.discard()) return;
        diary.end(server.now);
        diary.waive({ from: timer!.startedAt, to: server.now });
    },
    changeSubject({ phone }: Device) {
        const [latest] = phone.shown();
        if (!latest) return;
        const changes = { subject: PHYSICS };
        phone.account.writes.add({
            kind: 'session.edit',
            id: latest.id,
            changes,
        });
    },
    deleteLatest({ phone }: Device, { devices }: Run) {
        const [latest] = phone.shown();
        if (!latest) return;
        phone.account.writes.add({ kind: 'session.delete', id: latest.id });
        for (const { diary } of devices)
            diary.waive({ from: latest.startedAt, to: latest.endedAt });
    },
    addTask({ phone, tasks }: Device) {
        tasks.push({ id: phone.addTask('Essay'), done: false });
    },
    tickTask({ phone, tasks: [task] }: Device) {
        if (!task) return;
        task.done = !task.done;
        const changes = { done: task.done };
        phone.account.writes.add({ kind: 'task.edit', id: task.id, changes });
    },
    flipSetting({ phone, setting }: Device) {
        setting.on = !setting.on;
        const changes = { [setting.name]: setting.on };
        phone.account.writes.add({ kind: 'settings.edit', changes });
    },
    relaunch: ({ phone }: Device) => phone.launch(),
    async foreground({ phone }: Device) {
        phone.timer.noteReopened();
        await phone.sync();
        await phone.refetch();
    },
};

const weighted = <T>(weights: [T, number][]) =>
    fc.oneof(
        ...weights.map(([value, weight]) => ({
            arbitrary: fc.constant(value),
            weight,
        }))
    );

const step = fc.record({
    device: fc.constantFrom(0, 1),
    action: weighted<keyof typeof ACTIONS>([
        ['press', 14],
        ['togglePause', 7],
        ['switchSubject', 3],
        ['keepGoing', 2],
        ['startTask', 2],
        ['relaunch', 2],
        ['foreground', 2],
        ['addTask', 2],
        ['finish', 1],
        ['discard', 1],
        ['changeSubject', 1],
        ['deleteLatest', 1],
        ['tickTask', 1],
        ['flipSetting', 1],
    ]),
    network: weighted<Network>([
        ['online', 8],
        ['offline', 3],
        ['losing replies', 3],
        ['sign-in page', 1],
        ['overloaded', 1],
    ]),
    minutesBefore: weighted([
        [0.2, 5],
        [7.5, 10],
        [31, 8],
        [370, 1],
    ]),
    /** Killed this many calls and writes into what follows. */
    killedAfter: fc.nat(6),
    killed: weighted([
        [false, 4],
        [true, 1],
    ]),
});

type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

/** What must be left of a device's study, whichever Take over reached it. */
function surelyKept(device: Device, { claims }: Run): Interval[] {
    return device.diary.stretches
        .filter(({ waived }) => !waived)
        .map(({ from, to }) => {
            // A slip may have joined it to the stretch before.
            const cuts = claims.filter(
                (claim) => claim.by !== device && claim.to >= from - MINUTE_MS
            );
            return {
                from,
                to: Math.min(
                    to,
                    ...cuts.map((claim) => Math.max(from, claim.from))
                ),
            };
        });
}

/** Runs a move, then follows what the app did by itself. */
async function watching(device: Device, run: Run, move: () => unknown) {
    const { phone, diary } = device;
    function follow() {
        const lapsed = diary.hasLapsed(server.now);
        const wasTakenOver =
            !phone.ledger.timer && phone.ledger.takenOver?.timer;
        run.seen.longPauses += Number(lapsed);
        if (lapsed || wasTakenOver) diary.end(server.now);
        expect(phone.ledger.timer === null).toBe(diary.state === 'idle');
    }

    phone.timer.settle();
    await phone.settled();
    // An earlier step's kill can fall here, and a dead app takes no tap.
    if (phone.dead) await phone.launch();
    follow();
    await move();
    await phone.settled();
    if (phone.dead) await phone.launch();
    follow();

    const shown = phone.shown().map(({ id }) => id);
    expect(new Set(shown).size).toBe(shown.length);
}

/** No session holds time that was not studied, and no study is missing but a sitting's last seconds. */
async function expectSessionsTrue(student: Student, run: Run) {
    const sessions: Session[] = await student.sessions();
    const saved = sessions.flatMap((session) =>
        focusIntervals(parseSpan(session))
    );
    const studied = run.devices.flatMap(({ diary }) => diary.stretches);
    // A guess cannot mend a record that the server made without the device's pauses.
    if (!run.guessed || run.claims.length === 0)
        expect(msOutside(saved, studied)).toBe(0);
    for (const device of run.devices) {
        expect(msOutside(surelyKept(device, run), saved)).toBeLessThanOrEqual(
            device.diary.endings * (MINUTE_MS - 1)
        );
    }
    run.seen.sessions += sessions.length;
    return { sessions, savedMs: msCovered(saved) };
}

/** The days show no more than the sessions cover, and lose only each sitting's rounding. */
function expectTotalsTrue(
    phone: SimulatedPhone,
    sessions: Session[],
    savedMs: number
) {
    const dates = new Set(sessions.map(({ localDate }) => localDate));
    const shownMs =
        [...dates].reduce((sum, date) => sum + phone.today(date), 0) *
        MINUTE_MS;
    const sittings = new Set(sessions.map(({ sitting }) => sitting.id));
    expect(shownMs).toBeLessThanOrEqual(savedMs);
    expect(shownMs + sittings.size * MINUTE_MS).toBeGreaterThanOrEqual(savedMs);
}

/** Whatever came after it, each Take over must reach the server. */
function expectTakeOversArrived({ claims }: Run) {
    const arrived = arrivals.mock.calls
        .filter(([{ url }]) => url?.endsWith('/take-over'))
        .map(([{ data }]) => JSON.parse(data).id);
    expect(arrived).toEqual(
        expect.arrayContaining(claims.map(({ timerId }) => timerId))
    );
}

async function play(steps: Step[], seen: Run['seen']) {
    server.nextWeek();
    arrivals.mockClear();
    const student = await server.student();
    const run: Run = { devices: [], claims: [], guessed: false, seen };
    for (const name of SETTINGS) {
        const phone = await simulatePhone(server, student);
        const setting = { name, on: true };
        run.devices.push({
            phone,
            diary: createDiary(),
            stoppedAt: null,
            tasks: [],
            setting,
        });
    }

    for (const { action, network, minutesBefore, killed, ...rest } of steps) {
        const device = run.devices[rest.device]!;
        server.pass(minutesBefore);
        device.phone.network = network;
        await watching(device, run, () => {
            const moved = ACTIONS[action](device, run);
            if (killed) device.phone.dieAfter(rest.killedAfter);
            return moved;
        });
    }

    for (const device of run.devices) {
        device.phone.network = 'online';
        await watching(device, run, device.phone.sync);
        await watching(device, run, () => finish(device, run));
    }

    expectTakeOversArrived(run);
    const { sessions, savedMs } = await expectSessionsTrue(student, run);
    const { minutes, points } = await student.division();
    const { items } = await student.ask(`/tasks?date=${server.date}`);
    const me = await student.ask('/me');
    for (const { phone, tasks, setting } of run.devices) {
        await phone.refetch();
        expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
        expect(phone.score()).toMatchObject({ minutes, points });
        expectTotalsTrue(phone, sessions, savedMs);
        const own = items.filter((task: { id: string }) =>
            tasks.some(({ id }) => id === task.id)
        );
        expect(own).toMatchObject(tasks);
        expect(me[setting.name]).toBe(setting.on);
        await phone.kill();
    }
    expect((await student.ask('/timer')).timer).toBeNull();
}

test(
    'no run of taps, kills and bad networks on two devices loses or doubles a minute',
    async () => {
        const seen = {
            takeOvers: 0,
            lateTakeOvers: 0,
            longPauses: 0,
            switches: 0,
            sessions: 0,
        };
        await fc.assert(
            fc.asyncProperty(
                fc.array(step, { minLength: 6, maxLength: 14 }),
                (steps) => play(steps, seen)
            ),
            { seed: 2027, numRuns: RUNS }
        );
        // Guards against a generator that no longer reaches the hard cases.
        expect(seen.takeOvers).toBeGreaterThan(RUNS / 10);
        expect(seen.lateTakeOvers).toBeGreaterThan(RUNS / 20);
        expect(seen.longPauses).toBeGreaterThan(RUNS / 10);
        expect(seen.switches).toBeGreaterThan(RUNS / 10);
        expect(seen.sessions).toBeGreaterThan(RUNS);
    },
    TIMEOUT_MS
);
