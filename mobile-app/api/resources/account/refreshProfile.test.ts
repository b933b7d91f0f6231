import { expect, test } from 'vitest';

import { CHEMISTRY, setUpRealServer, SYDNEY } from '@/test/realServer';
import { simulatePhone } from '@/test/simulatedPhone';

import { refreshProfile } from './refreshProfile';

const PERTH = 'Australia/Perth';
const server = setUpRealServer();

test('after travel the zone follows, once both zones are in the same week', async () => {
    const { account } = await simulatePhone(server, await server.student());
    const zoneAt = async (time: string) => {
        server.goTo(time, 6);
        await refreshProfile(account, PERTH);
        return account.profile.getState().me?.timezone;
    };
    expect(await zoneAt('01:00')).toBe(SYDNEY);
    expect(await zoneAt('03:30')).toBe(PERTH);
});

test('the zone waits for sessions that were timed in the old one', async () => {
    const phone = await simulatePhone(server, await server.student());
    phone.failing = /POST \/sessions/;
    phone.timer.start(CHEMISTRY);
    phone.timer.finish();
    await refreshProfile(phone.account, PERTH);
    expect(phone.account.profile.getState().me?.timezone).toBe(SYDNEY);
});
