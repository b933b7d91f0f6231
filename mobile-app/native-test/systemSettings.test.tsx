import { expect, it } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { OrientationLock } from 'expo-screen-orientation';

import { wallTimeText } from '@/device/clockText';
import { useAnyOrientation } from '@/device/orientation';

import { setAppState } from './fakes/appState';
import { system } from './fakes/system';

it('turns only while a screen that allows it is showing', () => {
    const first = renderHook(useAnyOrientation);
    const second = renderHook(useAnyOrientation);
    first.unmount();
    expect(system.orientationLock).toBe(OrientationLock.DEFAULT);
    second.unmount();
    expect(system.orientationLock).toBe(OrientationLock.PORTRAIT_UP);
});

it('follows a change of the 24-hour setting when the user comes back', () => {
    expect(wallTimeText('21:15')).toBe('21:15');
    system.uses24Hours = false;
    setAppState('background');
    setAppState('active');
    expect(wallTimeText('21:15')).toBe('9:15 pm');
});
