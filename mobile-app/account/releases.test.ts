import {
    focusLength,
    focusMs,
    MINUTE_MS,
    readTimer,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { describe, expect, test } from 'vitest';

import { withWaitingSettings } from '@/api/resources/account/writes';
import { keys } from '@/api/resources/keys';
import firstRelease from '@/fixtures/0.1.0.json';
import timers from '@/fixtures/0.2.0-timers.json';
import secondRelease from '@/fixtures/0.2.0.json';
import thirdRelease from '@/fixtures/0.3.0.json';
import { paperFromDate } from '@/stores/exams/examDatesOfVersion1';
import { memoryStorage } from '@/test/memoryStorage';
import { setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

/** Today's app on what that release stored, with no network. */
async function open(
    date: string,
    release: { now: number; userId: string; items: object }
) {
    server.date = date;
    server.now = release.now;
    const student = await server.student();
    const stored = JSON.stringify(release.items).replaceAll(
        release.userId,
        student.userId
    );
    const disk = memoryStorage(new Map(Object.entries(JSON.parse(stored))));
    return {
        student,
        phone: await simulatePhone(server, student, disk, 'offline'),
    };
}

test.each([
    ['0.1.0', firstRelease, null],
    ['0.2.0', secondRelease, focusLength(25)],
    ['0.3.0', thirdRelease, focusLength(25)],
])(
    'what release %s stored on a device opens whole, and syncs',
    async (_, release, length) => {
        const { student, phone } = await open('2027-01-05', release);

        expect(phone.account.profile.getState().me?.nickname).toBe('Sample');
        expect(phone.ledger.timer).toMatchObject({
            subjectName: 'Physics',
            taskTitle: 'Past paper',
            length,
        });
        expect(
            wholeMinutes(focusMs(phone.ledger.timer!, server.now + 60_000))
        ).toBe(10);
        expect(phone.shown()).toMatchObject([
            { durationMin: 45, note: '中文 notes', waiting: true },
            { durationMin: 30, waiting: false },
        ]);

        phone.network = 'online';
        await phone.sync();
        expect(phone.ledger.queue).toEqual([]);
        expect(await student.sessions()).toMatchObject([
            { durationMin: 45, note: '中文 notes' },
        ]);
        expect(
            (await student.ask('/tasks?date=2027-01-05')).items
        ).toMatchObject([{ title: 'Past paper' }]);
        expect((await student.ask('/exams')).items).toMatchObject([
            { subjectId: 'hsc-physics', date: '2027-01-19' },
        ]);
        expect((await student.ask('/timer')).timer.state).toBe('paused');
    }
);

test('release 0.3.0’s unsent goal, later task and past paper arrive', async () => {
    const { student, phone } = await open('2027-01-05', thirdRelease);
    await phone.reconnect();
    await phone.sync();

    expect(await student.ask('/me')).toMatchObject({
        dailyGoalMin: 120,
        lengthMin: 25,
    });
    expect((await student.ask('/tasks?date=2027-01-07')).items).toContainEqual(
        expect.objectContaining({ title: 'Prac report', date: '2027-01-07' })
    );
    expect((await student.ask('/practice-papers')).items).toMatchObject([
        { name: '2025 HSC', mark: { score: 68 } },
    ]);
});

test('release 0.1.0’s exam dates are papers at once, offline, and unsent ones change those papers', async () => {
    const student = await server.student();
    const key = (name: string) => `account.${student.userId}.${name}`;
    const version1 = (state: object) => JSON.stringify({ version: 1, state });
    const subjects = student.me.subjects.map((subject: object) => ({
        ...subject,
        examDate: '2027-10-20',
    }));
    const unsent = (examDates: object) => ({
        key: JSON.stringify(examDates),
        write: { kind: 'settings.edit', changes: { examDates } },
        refusal: null,
    });
    const queue = [
        unsent({ 'hsc-chemistry': '2027-10-27' }),
        unsent({ 'hsc-physics': null }),
    ];
    // As the server's migration leaves them.
    for (const { id } of subjects)
        await student.ask('/exams', paperFromDate(id, '2027-10-20'));
    const disk = memoryStorage(
        new Map([
            [key('profile'), version1({ me: { ...student.me, subjects } })],
            [key('ledger'), version1({ timer: null, queue, takenOver: null })],
        ])
    );
    const phone = await simulatePhone(server, student, disk, 'offline');
    await phone.launch();
    const cached = () =>
        phone.account.cache.queryClient.getQueryData(keys.exams);
    expect(cached()).toMatchObject([
        { date: '2027-10-20' },
        { date: '2027-10-20' },
    ]);

    await phone.reconnect();
    const papers = [{ subjectId: 'hsc-chemistry', date: '2027-10-27' }];
    expect((await student.ask('/exams')).items).toMatchObject(papers);
    expect(cached()).toMatchObject(papers);
});

test('the device and the server give a migrated paper the same id', () => {
    // The server's tests hold its migration to this id too.
    expect(paperFromDate('hsc-chemistry', '2027-10-20').id).toBe(
        'ef9f742c-46ef-3364-82a2-09f8676d0447'
    );
});

describe('what release 0.2.0 held of an offline evening', () => {
    test('a Take over, a switch and a running countdown finish rightly', async () => {
        const { student, phone } = await open('2027-01-12', timers.running);
        expect(readTimer(phone.ledger.timer!, server.now).shownMs).toBe(
            15 * MINUTE_MS
        );
        await phone.reconnect();
        await phone.sync();
        expect((await student.ask('/timer')).timer).toMatchObject({
            subjectName: 'Physics',
            pauses: [{}],
        });

        server.pass(15);
        phone.timer.takeBreak();
        expect(phone.ledger.timer?.breakMs).toBe(10 * MINUTE_MS);
        phone.timer.finish();
        await phone.settled();
        expect(await student.sessions()).toMatchObject([
            { durationMin: 30 },
            { durationMin: 20 },
        ]);
    });

    test('a long pause keeps its summary, and its Resume', async () => {
        const { student, phone } = await open('2027-01-12', timers.lapsed);
        expect(phone.ledger.ended).toMatchObject({ by: 'pause' });
        phone.timer.resume();
        await phone.reconnect();
        expect((await student.division()).minutes).toBe(35);
        expect((await student.ask('/timer')).timer.subjectName).toBe('Physics');
    });

    test('its length and goal move to the account, unless that has its own', async () => {
        const { student, phone } = await open('2027-01-12', timers.running);
        const shown = () =>
            withWaitingSettings(
                phone.account.profile.getState().me!,
                phone.ledger.queue
            );
        expect(shown()).toMatchObject({ lengthMin: 50, dailyGoalMin: 120 });

        const laptop = await simulatePhone(server, student);
        laptop.account.writes.add({
            kind: 'settings.edit',
            changes: { dailyGoalMin: 180 },
        });
        await laptop.settled();
        await phone.launch();
        await phone.reconnect();
        const choices = { lengthMin: 50, dailyGoalMin: 180 };
        expect([shown(), await student.ask('/me')]).toMatchObject([
            choices,
            choices,
        ]);
    });
});

test('cached and unsent papers gain their kinds, and old marks stay', async () => {
    const student = await server.student();
    const key = (name: string) => `account.${student.userId}.${name}`;
    const { id, ...fields } = paperFromDate('hsc-chemistry', '2027-10-20');
    const mark = { score: 71, outOf: 100 };
    const query = (queryKey: readonly string[], data: object[]) => ({
        queryKey,
        queryHash: JSON.stringify(queryKey),
        state: { data, dataUpdatedAt: server.now, status: 'success' },
    });
    const queries = [
        query(keys.exams, [{ ...fields, id: 'cached', name: 'Trial' }]),
        query(keys.practice, [
            {
                sessionId: 'timed',
                subjectId: 'hsc-chemistry',
                startedAt: '2027-01-06T04:00:00.000Z',
                mark,
            },
        ]),
    ];
    const queue = [
        { kind: 'exam.delete', id },
        { kind: 'exam.create', id, fields: { ...fields, name: 'SAC 1' } },
    ].map((write) => ({ key: write.kind, write, refusal: null }));
    const disk = memoryStorage(
        new Map([
            [
                key('profile'),
                JSON.stringify({ version: 3, state: { me: student.me } }),
            ],
            [key('ledger'), JSON.stringify({ version: 3, state: { queue } })],
            [
                key('cache'),
                JSON.stringify({
                    buster: '2',
                    timestamp: server.now,
                    clientState: { queries, mutations: [] },
                }),
            ],
        ])
    );
    const phone = await simulatePhone(server, student, disk, 'offline');
    const { queryClient } = phone.account.cache;
    expect(queryClient.getQueryData(keys.exams)).toMatchObject([
        { kind: 'trial', mark: null },
    ]);
    expect(queryClient.getQueryData(keys.practice)).toMatchObject([
        { id: 'timed', name: null, mark },
    ]);
    await phone.reconnect();
    expect((await student.ask('/exams')).items).toMatchObject([
        { id, kind: 'assessment' },
    ]);
});
