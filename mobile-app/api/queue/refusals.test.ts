import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

import { refreshProfile } from '@/api/resources/account/refreshProfile';
import { uses24Hours } from '@/device/hourCycle';
import { CHEMISTRY, setUpRealServer, SYDNEY } from '@/test/realServer';
import { type SimulatedPhone, simulatePhone } from '@/test/simulatedPhone';

import { isWorthRetrying } from './refusals';
import { handlerOf, isUserChange } from './writes';

const server = setUpRealServer();

const linesOf = ({ ledger, account }: SimulatedPhone) =>
    ledger.queue
        .filter(({ write }) => isUserChange(write))
        .map(({ write }) => handlerOf(write).describe(write, account));

async function phoneWithSession() {
    const phone = await simulatePhone(server, await server.student());
    await refreshProfile(phone.account, SYDNEY);
    phone.timer.start(CHEMISTRY);
    const { id } = phone.ledger.timer!;
    server.pass(30);
    phone.timer.finish();
    await phone.sync();
    return { phone, id, writes: phone.account.writes };
}

test('a refused edit names its session, and is not offered again', async () => {
    const { phone, id, writes } = await phoneWithSession();
    const endedAt = server.now + 60_000;
    writes.add({ kind: 'session.edit', id, changes: { endedAt } });
    await phone.sync();
    expect(linesOf(phone)).toEqual([
        expect.stringMatching(/^The end of Chemistry at 16:00 on Tue \d+ Jan$/),
    ]);
    expect(phone.ledger.queue.map(isWorthRetrying)).toEqual([false]);

    for (const code of ['app_fault', 'unknown']) {
        writes.refuse(phone.ledger.queue[0]!.key, code, 'Refused.');
        expect(phone.ledger.queue.map(isWorthRetrying)).toEqual([true]);
    }
});

test('an edit to something that is gone is not kept', async () => {
    const { phone, writes } = await phoneWithSession();
    const id = randomUUID();
    writes.add({ kind: 'task.edit', id, changes: { done: true } });
    writes.add({ kind: 'session.edit', id, changes: { note: 'Gone' } });
    await phone.sync();
    expect(phone.calls).toContain(`PATCH /tasks/${id}`);
    expect(phone.ledger.queue).toEqual([]);
});

test('waiting changes name their task, session or setting', async () => {
    const { phone, id, writes } = await phoneWithSession();
    phone.network = 'offline';
    const task = randomUUID();
    const fields = { title: 'Essay', subjectId: null, date: server.date };
    writes.add({ kind: 'task.create', id: task, fields });
    writes.add({ kind: 'task.edit', id: task, changes: { done: true } });
    writes.add({ kind: 'settings.edit', changes: { shareTotals: false } });
    writes.add({ kind: 'session.delete', id });
    expect(linesOf(phone)).toEqual([
        'New task: Essay',
        'A change to Essay',
        'Turning off “Share weekly totals”',
        expect.stringMatching(/^Deleting Chemistry at 16:00 on Tue/),
    ]);
    vi.mocked(uses24Hours).mockReturnValue(false);
    expect(linesOf(phone).at(-1)).toMatch(/^Deleting Chemistry at 4 pm on Tue/);
});
