import { focusLength, focusMs, wholeMinutes } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { keys } from '@/api/resources/keys';
import firstRelease from '@/fixtures/0.1.0.json';
import secondRelease from '@/fixtures/0.2.0.json';
import { paperFromDate } from '@/stores/exams/examDatesOfVersion1';
import { memoryStorage } from '@/test/memoryStorage';
import { setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

test.each([
    ['0.1.0', firstRelease, null],
    ['0.2.0', secondRelease, focusLength(25)],
])(
    'what release %s stored on a device opens whole, and syncs',
    async (_, release, length) => {
        server.date = '2027-01-05';
        server.now = release.now;
        const student = await server.student();
        const stored = JSON.stringify(release.items).replaceAll(
            release.userId,
            student.userId
        );
        const disk = memoryStorage(new Map(Object.entries(JSON.parse(stored))));
        const phone = await simulatePhone(server, student, disk, 'offline');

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

test('its exam dates are papers at once, offline, and unsent ones change those papers', async () => {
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
