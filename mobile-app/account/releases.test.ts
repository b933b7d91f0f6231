import { focusMs, wholeMinutes } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import firstRelease from '@/fixtures/0.1.0.json';
import { memoryStorage } from '@/test/memoryStorage';
import { setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

test('what release 0.1.0 stored on a device opens whole, and syncs', async () => {
    server.date = '2027-01-05';
    server.now = firstRelease.now;
    const student = await server.student();
    const stored = JSON.stringify(firstRelease.items).replaceAll(
        firstRelease.userId,
        student.userId
    );
    const disk = memoryStorage(new Map(Object.entries(JSON.parse(stored))));
    const phone = await simulatePhone(server, student, disk, 'offline');

    expect(phone.account.profile.getState().me?.nickname).toBe('Sample');
    expect(phone.ledger.timer).toMatchObject({
        subjectName: 'Physics',
        taskTitle: 'Past paper',
        length: null,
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
    expect((await student.ask('/tasks?date=2027-01-05')).items).toMatchObject([
        { title: 'Past paper' },
    ]);
    expect((await student.ask('/me')).subjects[1].examDate).toBe('2027-01-19');
    expect((await student.ask('/timer')).timer.state).toBe('paused');
});
