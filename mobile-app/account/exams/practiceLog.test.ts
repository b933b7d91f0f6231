import { paperLength } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { waitingWrites } from '@/api/queue/waiting';
import {
    applyPracticeWrite,
    isPracticeWrite,
} from '@/api/resources/exams/practiceWrites';
import { keys } from '@/api/resources/keys';
import type { PracticePaper } from '@/api/types';
import { CHEMISTRY, setUpRealServer } from '@/test/realServer';
import { type SimulatedPhone, simulatePhone } from '@/test/simulatedPhone';

const server = setUpRealServer();

const papersShown = ({ account, ledger }: SimulatedPhone) =>
    waitingWrites(ledger.queue)
        .filter(isPracticeWrite)
        .reduce(
            applyPracticeWrite,
            account.cache.queryClient.getQueryData<PracticePaper[]>(
                keys.practice
            ) ?? []
        );

test('a deleted paper stays away while its session waits to be sent', async () => {
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    phone.failing = /^POST \/sessions$/;
    phone.timer.start({ ...CHEMISTRY, length: paperLength(5, 60) });
    server.pass(65);
    phone.timer.finish();
    const [paper] = papersShown(phone);
    phone.account.writes.add({ kind: 'paper.delete', id: paper!.id });
    await phone.settled();
    expect(papersShown(phone)).toEqual([]);

    phone.failing = null;
    await phone.reconnect();
    expect(papersShown(phone)).toEqual([]);
    expect((await student.ask('/practice-papers')).items).toEqual([]);
    expect(await student.sessions()).toMatchObject([{ durationMin: 65 }]);
});
