import { expect, it, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';

import { SyncNotice } from '@/components/account/SyncNotice';
import type { SyncState } from '@/viewModels';

const SYNCED = {
    outage: null,
    waitingSessions: 0,
    refused: 0,
    storageFailing: false,
};

const notice = (state: Partial<SyncState>) => (
    <SyncNotice sync={{ ...SYNCED, ...state }} onOpen={() => {}} />
);

function saysWaiting(state: Partial<SyncState>) {
    screen.rerender(notice(state));
    return screen.queryByText('1 session waiting to sync') !== null;
}

it('says that a session waits until it has synced, also once the wifi is back', () => {
    render(notice({}));
    expect(saysWaiting({ waitingSessions: 1, outage: 'offline' })).toBe(true);
    expect(saysWaiting({ waitingSessions: 1 })).toBe(true);
    expect(saysWaiting({})).toBe(false);
});

it('mentions a session online only when it is slow to sync', () => {
    jest.useFakeTimers();
    render(notice({}));
    expect(saysWaiting({ waitingSessions: 1 })).toBe(false);
    act(() => jest.advanceTimersByTime(1500));
    expect(saysWaiting({ waitingSessions: 1 })).toBe(true);
    expect(saysWaiting({})).toBe(false);
    expect(saysWaiting({ waitingSessions: 1 })).toBe(false);
});
