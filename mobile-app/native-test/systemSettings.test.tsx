import { expect, it, jest } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { OrientationLock } from 'expo-screen-orientation';
import { AppState } from 'react-native';

import { wallTimeText } from '@/device/clockText';
import { useAnyOrientation } from '@/device/orientation';

import { system } from './fakes/system';

it('turns only while a screen that allows it is showing', () => {
    const first = renderHook(useAnyOrientation);
    const second = renderHook(useAnyOrientation);
    first.unmount();
    expect(system.orientationLock).toBe(OrientationLock.DEFAULT);
    second.unmount();
    expect(system.orientationLock).toBe(OrientationLock.PORTRAIT_UP);
});

it('follows a change of the 24-hour setting when she comes back', () => {
    expect(wallTimeText('21:15')).toBe('21:15');
    system.uses24Hours = false;
    const listeners = jest.mocked(AppState.addEventListener).mock.calls;
    for (const state of ['background', 'active'] as const) {
        listeners.forEach(([, listener]) => listener(state));
    }
    expect(wallTimeText('21:15')).toBe('9:15 pm');
});
