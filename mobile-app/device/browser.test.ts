import { HOUR_MS, MINUTE_MS } from '@study-timer-friends/rules';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { lockScreen } from './lockScreen';
import { pushGateway } from './pushGateway/index.web';
import type { Notice } from './pushGateway/notices';

beforeEach(() => {
    vi.useFakeTimers();
});
afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
});

it('ticks in the tab title, freezes on pause, and puts the title back', async () => {
    vi.stubGlobal('document', { title: 'Study Timer Friends' });
    const names = { timerId: 'timer', subjectName: 'Chemistry' };

    await lockScreen.show({
        ...names,
        state: 'running',
        countsFrom: Date.now() - 400,
    });
    vi.advanceTimersByTime(MINUTE_MS - 400);
    expect(document.title).toBe('01:00 · Chemistry');

    await lockScreen.show({ ...names, state: 'paused', focusMs: MINUTE_MS });
    vi.advanceTimersByTime(MINUTE_MS);
    expect(document.title).toBe('Paused at 01:00 · Chemistry');

    await lockScreen.show(null);
    expect(document.title).toBe('Study Timer Friends');
    expect(vi.getTimerCount()).toBe(0);
});

describe('browser notifications', () => {
    const warningIn = (ms: number): Notice => ({
        kind: 'long-session',
        title: `In ${ms}`,
        body: '',
        at: Date.now() + ms,
        quiet: false,
    });

    it('follow the latest plan alone', async () => {
        const shown = vi.fn();
        vi.stubGlobal('Notification', shown);
        await pushGateway.follow({ scheduled: [warningIn(1)], withdrawn: [] });
        await pushGateway.follow({
            scheduled: [warningIn(2)],
            withdrawn: ['cheer'],
        });
        await pushGateway.notify({ kind: 'cheer', title: 'A cheer', body: '' });
        vi.advanceTimersByTime(HOUR_MS);
        expect(shown.mock.calls.map(([title]) => title)).toEqual(['In 2']);
    });

    it('are unsupported, not broken, where the browser has none', async () => {
        vi.stubGlobal('Notification', undefined);
        await pushGateway.follow({ scheduled: [], withdrawn: [] });
        expect(await pushGateway.permission()).toBe('unsupported');
        expect(await pushGateway.register()).toBe(false);
        await expect(pushGateway.notify(warningIn(0))).resolves.toBeUndefined();
    });
});
