import { expect, it, jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

import { onBackground, onForeground } from '@/device/lifecycle';

function eventsFor(states: AppStateStatus[]): string[] {
    const listeners: ((state: AppStateStatus) => void)[] = [];
    jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
        listeners.push(listener);
        return { remove() {} };
    });
    const events: string[] = [];
    onForeground(() => events.push('foreground'));
    onBackground(() => events.push('background'));
    states.forEach((state) => listeners.forEach((listener) => listener(state)));
    return events;
}

it('reports locking and unlocking once each', () => {
    expect(eventsFor(['inactive', 'background', 'inactive', 'active'])).toEqual(
        ['background', 'foreground']
    );
});

it('does not take a glance at Control Centre for a reopening', () => {
    expect(eventsFor(['inactive', 'active'])).toEqual([]);
});
