import { localDate, MINUTE_MS } from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
    focusUntil,
    isOverByPause,
    minutesCovered,
    pausedSince,
    type Sitting,
    stop,
} from '@/test/diary';
import {
    CHEMISTRY,
    PHYSICS,
    setUpRealServer,
    type Student,
    SYDNEY,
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
    sittings: Sitting[];
    /** The one that the user believes to be under way. */
    open: Sitting | null;
    /** When the user's latest Finish was, if it stopped a running timer. */
    stoppedAt: number | null;
    tasks: { id: string; done: boolean }[];
    setting: { name: (typeof SETTINGS)[number]; on: boolean };
}

interface Run {
    devices: Device[];
    /** Every moment at which a Take over may have ended the other timer. */
    handovers: number[];
    /** The timers on which the user tapped Take over. */
    takers: string[];
    seen: Record<
        'takeOvers' | 'lateTakeOvers' | 'longPauses' | 'switches' | 'sessions',
        number
    >;
}

function noteStart(device: Device, startedAt = server.now) {
    const { id } = device.phone.ledger.timer!;
    const focus = [{ from: startedAt, to: Infinity }];
    const marks = { erased: false, answered: false };
    device.open = { id, startedAt, focus, ...marks };
    device.sittings.push(device.open);
}

function close(device: Device) {
    if (device.open) stop(device.open, server.now);
    device.open = null;
}

function finish(device: Device) {
    const { phone, open } = device;
    const forgotten = phone.timer.isForgotten();
    if (open) {
        const running = pausedSince(open) === null && !forgotten;
        device.stoppedAt = running ? server.now : null;
    }
    close(device);
    if (!open || !forgotten) return phone.timer.finish();
    const endedAt = open.startedAt + 60 * MINUTE_MS;
    Object.assign(open, {
        answered: true,
        focus: focusUntil(open.focus, endedAt),
    });
    if (minutesCovered(open.focus) > 0)
        return phone.timer.finishAsAdded(endedAt);
    phone.timer.abandon();
}

const ACTIONS = {
    /** The main button: whichever of Start, Take over and Finish is on offer. */
    press(device: Device, { handovers, takers, seen }: Run) {
        const { phone, open } = device;
        const { timer } = phone;
        if (!timer.elsewhere() || timer.isForgotten()) {
            if (open) return finish(device);
            timer.start(CHEMISTRY);
            return noteStart(device);
        }
        seen.takeOvers += 1;
        if (!open) {
            timer.startInstead(CHEMISTRY);
            handovers.push(server.now);
            takers.push(phone.ledger.timer!.id);
            return noteStart(device);
        }
        timer.takeOver();
        takers.push(open.id);
        seen.lateTakeOvers += 1;
        const running = pausedSince(open) === null;
        handovers.push(
            open.startedAt,
            running ? open.focus.at(-1)!.from : server.now
        );
    },
    /** Play on a task, which starts whatever the other device is doing. */
    startTask(device: Device) {
        const taskId = device.tasks.at(-1)?.id;
        if (device.phone.timer.start({ ...PHYSICS, taskId })) noteStart(device);
    },
    finish,
    switchSubject(device: Device, { seen }: Run) {
        const { phone, open } = device;
        if (!open || phone.timer.isForgotten()) return;
        const onPhysics = phone.ledger.timer!.subjectId === PHYSICS.subjectId;
        phone.timer.switchSubject(onPhysics ? CHEMISTRY : PHYSICS);
        // A shorter first part moves to the new subject.
        if (minutesCovered(focusUntil(open.focus, server.now)) < 5) return;
        seen.switches += 1;
        close(device);
        noteStart(device);
    },
    keepGoing(device: Device) {
        const { phone, open, stoppedAt } = device;
        if (open) return;
        phone.timer.keepGoing();
        if (!phone.ledger.timer) return;
        const slipped = stoppedAt && server.now - stoppedAt < MINUTE_MS;
        noteStart(device, slipped ? stoppedAt : server.now);
    },
    togglePause(device: Device) {
        const { phone, open } = device;
        if (phone.timer.isForgotten()) return;
        if (open && pausedSince(open) === null) {
            stop(open, server.now);
            return phone.timer.pause();
        }
        open?.focus.push({ from: server.now, to: Infinity });
        phone.timer.resume();
        if (!open && phone.ledger.timer) noteStart(device);
    },
    discard(device: Device) {
        if (!device.phone.timer.discard()) return;
        device.open!.erased = true;
        close(device);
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
        const all = devices.flatMap(({ sittings }) => sittings);
        all.find(({ id }) => id === latest.id)!.erased = true;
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

/** The least that may be left of a sitting, whichever Take over reached it. */
function surelyKept({ focus, startedAt }: Sitting, { handovers }: Run) {
    // A Take over by an older timer ends this one at that timer's last resume.
    const cuts = handovers.map((at) => Math.max(at, startedAt));
    return focusUntil(focus, Math.min(...cuts));
}

/** Runs a move, then follows what the app did by itself. */
async function watching(device: Device, run: Run, move: () => unknown) {
    const { phone } = device;
    function followPause() {
        if (!device.open || !isOverByPause(device.open, server.now)) return;
        // With no whole minute, nothing is saved.
        device.open.erased ||= minutesCovered(device.open.focus) === 0;
        run.seen.longPauses += 1;
        close(device);
    }
    followPause();
    phone.timer.settle();
    await phone.settled();
    // An earlier step's kill can fall here, and a dead app takes no tap.
    if (phone.dead) await phone.launch();
    await move();
    await phone.settled();
    if (phone.dead) await phone.launch();
    followPause();
    if (device.open && phone.ledger.takenOver?.id === device.open.id)
        close(device);
    expect(phone.ledger.timer?.id).toBe(device.open?.id);

    const shown = phone.shown().map(({ id }) => id);
    expect(new Set(shown).size).toBe(shown.length);
    for (const sitting of device.sittings) {
        if (sitting !== device.open && mustBeSaved(sitting, run)) {
            expect(shown).toContain(sitting.id);
        }
    }
}

function mustBeSaved(sitting: Sitting, run: Run): boolean {
    const untouched = run.handovers.length === 0 && !sitting.answered;
    return (
        !sitting.erased &&
        (untouched || minutesCovered(surelyKept(sitting, run)) > 0)
    );
}

async function expectSessionsTrue(student: Student, run: Run) {
    const saved: { id: string; durationMin: number }[] =
        await student.sessions();
    const all = run.devices.flatMap(({ sittings }) => sittings);
    const kept = all.filter(({ erased }) => !erased);
    const savedIds = saved.map(({ id }) => id);
    expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(savedIds));
    expect(savedIds).toEqual(
        expect.arrayContaining(
            all.filter((one) => mustBeSaved(one, run)).map(({ id }) => id)
        )
    );
    for (const { id, durationMin } of saved) {
        const sitting = kept.find((one) => one.id === id)!;
        // The user's answer cannot mend a record that the server made without them.
        if (sitting.answered && run.handovers.length > 0) continue;
        expect(
            [Infinity, ...run.handovers].map((at) =>
                minutesCovered(focusUntil(sitting.focus, at))
            )
        ).toContain(durationMin);
    }
    run.seen.sessions += saved.length;
    return kept;
}

/** Each day shows no more than really passed, and the days lose none of it. */
function expectTotalsTrue(phone: SimulatedPhone, kept: Sitting[], run: Run) {
    if (kept.some(({ answered }) => answered) && run.handovers.length > 0)
        return;
    const dateOf = ({ startedAt }: Sitting) => localDate(startedAt, SYDNEY);
    let shownMin = 0;
    for (const date of new Set(kept.map(dateOf))) {
        const ofDay = kept.filter((one) => dateOf(one) === date);
        expect(phone.today(date)).toBeLessThanOrEqual(
            minutesCovered(ofDay.flatMap(({ focus }) => focus))
        );
        shownMin += phone.today(date);
    }
    expect(shownMin).toBeLessThanOrEqual(
        minutesCovered(kept.flatMap(({ focus }) => focus))
    );
    // Each session rounds down, by under a minute.
    expect(shownMin + kept.length).toBeGreaterThanOrEqual(
        minutesCovered(kept.flatMap((one) => surelyKept(one, run)))
    );
}

/** Whatever came after it, each Take over must reach the server. */
function expectTakeOversArrived({ takers }: Run) {
    const arrived = arrivals.mock.calls
        .filter(([{ url }]) => url?.endsWith('/take-over'))
        .map(([{ data }]) => JSON.parse(data).id);
    expect(arrived).toEqual(expect.arrayContaining(takers));
}

async function play(steps: Step[], seen: Run['seen']) {
    server.nextWeek();
    arrivals.mockClear();
    const student = await server.student();
    const run: Run = { devices: [], handovers: [], takers: [], seen };
    for (const name of SETTINGS) {
        const phone = await simulatePhone(server, student);
        const setting = { name, on: true };
        run.devices.push({
            phone,
            sittings: [],
            open: null,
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
        await watching(device, run, () => finish(device));
    }

    expectTakeOversArrived(run);
    const kept = await expectSessionsTrue(student, run);
    const { minutes, points } = await student.division();
    const { items } = await student.ask(`/tasks?date=${server.date}`);
    const me = await student.ask('/me');
    for (const { phone, tasks, setting } of run.devices) {
        await phone.refetch();
        expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
        expect(phone.score()).toMatchObject({ minutes, points });
        expectTotalsTrue(phone, kept, run);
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
