import { expect, test } from 'vitest';

import { deriveDisplay } from '@/device/display';
import { CHEMISTRY, setUpRealServer } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

import { deviceFactsOf } from './deviceFacts';

const server = setUpRealServer();

test('the last call quotes the points that finishing then earns', async () => {
    server.goTo('09:00');
    const phone = await simulatePhone(server, await server.student());
    phone.timer.start(CHEMISTRY);
    // One point, and five minutes toward the next.
    server.goTo('09:11');
    phone.timer.finish();
    await phone.settled();

    server.goTo('16:00');
    phone.timer.start(CHEMISTRY);
    const { reminders } = deriveDisplay(
        deviceFactsOf(phone.account),
        server.now
    );
    const lastCall = reminders.scheduled.find(
        ({ kind }) => kind === 'last-call'
    );
    expect(lastCall?.title).toBe('Finish by 22:00 to keep your 58 points');

    server.goTo('21:45');
    phone.timer.finish();
    phone.timer.answer();
    await phone.settled();
    expect(phone.score().points).toBe(1 + 58);
});
