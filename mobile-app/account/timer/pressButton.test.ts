import { toIso } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { CHEMISTRY, setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

import { pressButton, untilStoredAndSent } from './pressButton';

const server = setUpRealServer();

test('a Pause pressed with the app killed is on the server at the time of the press', async () => {
    const student = await server.student();
    const phone = await simulatePhone(server, student);
    phone.timer.start(CHEMISTRY);
    await phone.settled();
    const sittingId = phone.ledger.timer!.id;
    await phone.kill();

    server.goTo('16:30');
    const at = server.now;
    server.pass(0.1);
    await phone.launch();
    pressButton(phone.account, { button: 'pause', sittingId, at });
    await untilStoredAndSent(phone.account);
    await phone.kill();

    expect((await student.ask('/timer')).timer).toMatchObject({
        state: 'paused',
        pausedAt: toIso(at),
    });
    phone.network = 'offline';
    await phone.launch();
    expect(phone.ledger).toMatchObject({ timer: { pausedAt: at }, queue: [] });
});
