// The whole app on the phones' code paths, in airplane mode.
import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS, MINUTE_MS } from '@study-timer-friends/rules';
import {
    act,
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native';
import { Appearance, Platform } from 'react-native';

import { launch as launchAccount, signInStore } from '@/account/signIn';
import { takeInvites } from '@/account/squads/takeInvites';
import { startUp } from '@/account/startUp';
import type { SettingsChanges } from '@/api/resources/account/writes';
import { App } from '@/App';
import * as digits from '@/components/timer/Digits';
import { SELECTION_ID } from '@/device/appShield/screenTimeShield';
import * as clipboard from '@/device/clipboard';
import { lockScreen } from '@/device/lockScreen';
import { tokenVault } from '@/device/tokenVault';
import stored from '@/fixtures/0.1.0.json';

import { drawnFaces } from './drawnFaces';
import { openLink } from './fakes/links';
import { tapNotification } from './fakes/notificationCentre';
import { pickApps, screenTime } from './fakes/screenTime';
import { clock, wait } from './phone';

jest.mock('expo-constants', () => ({
    expoConfig: { extra: { hasScreenTime: true } },
}));
jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual<{ default: object }>(
            'react-native-safe-area-context/jest/mock'
        ).default
);
jest.mock('axios', () => ({
    ...jest.requireActual<object>('axios'),
    __esModule: true,
    getAdapter: () => () => Promise.reject(new Error('Airplane mode')),
}));
jest.mock('socket.io-client', () => ({
    io: () => ({ on() {}, connect() {}, disconnect() {} }),
}));

const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function tap(name: string | RegExp, role = 'button') {
    await settle();
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
    await settle();
}

const openTab = async (name: string) => {
    fireEvent.press(screen.getByLabelText(name));
    await settle();
};

async function launch() {
    await launchAccount();
    render(<App />);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
    await settle();
}

function signedIn() {
    const state = signInStore.getState();
    if (state.phase !== 'signedIn') throw new Error(state.phase);
    return state.account;
}

async function changeSettings(changes: SettingsChanges) {
    act(() => void signedIn().writes.add({ kind: 'settings.edit', changes }));
    await settle();
}

beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['Date'] });
    clock.trueNow = stored.now;
    await AsyncStorage.multiSet(Object.entries(stored.items));
    await tokenVault.write(`${stored.userId} a-token`);
});

it('recovers a paused timer, mirrors it on the Lock Screen, and clears it at Finish', async () => {
    await launch();
    expect(screen.getByText('Paused')).toBeTruthy();
    expect(drawnFaces()).toMatchObject([
        { ticking: false, text: expect.stringContaining('Physics') },
    ]);

    await tap('Resume');
    wait(20 * MINUTE_MS);
    await settle();
    const [face] = drawnFaces();
    expect(
        screen.getByText(`30:0${Math.floor(face!.shownMs / 1000) % 60}`)
    ).toBeTruthy();

    await tap('Finish');
    expect(screen.getByText('+5 points')).toBeTruthy();
    expect(drawnFaces()).toEqual([]);
    await tap('Share sticker');
    expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeTruthy();
});

it('a double tap pauses once, finishes once, and leaves the summary open', async () => {
    await launch();
    const place = { nativeEvent: { pageX: 280, pageY: 760 } };
    const press = (name: string) =>
        fireEvent.press(screen.getByRole('button', { name }), place);
    press('Resume');
    press('Pause');
    await settle();
    expect(screen.queryByText('Paused')).toBeNull();

    press('Finish');
    await act(() => jest.advanceTimersByTimeAsync(200));
    press('Done');
    await settle();
    expect(screen.getByText('Session saved')).toBeTruthy();
    press('Done');
    expect(screen.queryByText('Session saved')).toBeNull();
});

it('a second tap does not turn the switch that a sheet was covering', async () => {
    await launch();
    await tap('Hide timer');
    await tap('Settings');
    await tap(/Sign out/);
    const place = { nativeEvent: { pageX: 340, pageY: 760 } };
    const toggle = () => screen.getByLabelText('Share weekly totals');
    const isOn = () => toggle().props[Platform.OS === 'ios' ? 'value' : 'on'];
    async function turnOff() {
        fireEvent(toggle(), 'touchStart', place);
        fireEvent(toggle(), 'valueChange', false);
        await settle();
    }
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }), place);
    await turnOff();
    expect(isOn()).toBe(true);
    await turnOff();
    expect(isOn()).toBe(false);
});

it('draws every tab from what the device holds', async () => {
    await launch();
    await tap('Hide timer');
    const expected = {
        Plan: 'Past paper',
        Progress: 'By subject',
        Squads: 'You’re offline',
        League: '12 points',
    };
    for (const [tab, words] of Object.entries(expected)) {
        await openTab(tab);
        expect(screen.getByText(words)).toBeTruthy();
    }
});

it('says nothing of how far the user’s goal is while today has not loaded', async () => {
    await AsyncStorage.multiRemove(
        ['cache', 'ledger'].map((key) => `account.${stored.userId}.${key}`)
    );
    await launch();
    act(() =>
        signedIn().writes.add({
            kind: 'settings.edit',
            changes: { dailyGoalMin: 120 },
        })
    );
    await settle();
    expect(screen.getByText('This week hasn’t loaded')).toBeTruthy();
    expect(screen.getByText('Goal of 2 h')).toBeTruthy();
});

it('draws a subject’s page and the year, and logs a paper, offline', async () => {
    await launch();
    await tap('Hide timer');
    await openTab('Progress');
    await tap(/Your year/);
    expect(screen.getByText('day studied')).toBeTruthy();
    await tap(/Chemistry/);
    await tap(/Add a paper I sat/);
    fireEvent.changeText(screen.getByLabelText('Name'), '2023 HSC');
    fireEvent.changeText(screen.getByLabelText('Mark'), '30/40');
    await tap('Save');
    expect(
        screen.getByLabelText('Practice marks, oldest first: 75%')
    ).toBeTruthy();
});

it('Add past study names a clash with the timer that is under way', async () => {
    await launch();
    await tap('Hide timer');
    await openTab('Progress');
    await tap(/Add past study/);
    fireEvent.changeText(screen.getByLabelText('Minutes'), '5');
    act(() =>
        screen
            .UNSAFE_getByProps({ title: 'Start time' })
            .props.onChange('17:17')
    );
    expect(
        screen.getByText(/^This overlaps Physics, .* adds nothing/)
    ).toBeTruthy();
});

it('Sign out does not say that a paused timer keeps counting', async () => {
    await launch();
    await tap('Hide timer');
    await tap('Settings');
    await tap(/Sign out$/);
    expect(screen.getByText(/^Your paused timer isn’t saved/)).toBeTruthy();
});

it('the switch blocks mid-session once allowed, and Android says why it cannot', async () => {
    await launch();
    await tap('Hide timer');
    await tap('Settings');
    if (Platform.OS === 'android') {
        expect(screen.getByText(/only in the iPhone app/)).toBeTruthy();
        return;
    }
    const toggle = () => screen.getByLabelText('Block apps while timing');
    async function turn(on: boolean) {
        fireEvent(toggle(), 'valueChange', on);
        await act(() => jest.advanceTimersByTimeAsync(10_000));
        wait(1);
    }
    pickApps(SELECTION_ID, ['TikTok']);
    Object.assign(screenTime, { status: 'undetermined', answer: 'denied' });
    await turn(true);
    expect(toggle().props.value).toBe(false);
    expect(screen.getByText(/needs Screen Time access/)).toBeTruthy();

    screenTime.answer = 'approved';
    await turn(true);
    expect([...screenTime.blocked]).toEqual(['TikTok']);
    await turn(false);
    expect([...screenTime.blocked]).toEqual([]);
});

it('tells the user, and the log, when an iPhone could not block their apps', async () => {
    pickApps(SELECTION_ID, ['TikTok']);
    screenTime.blockingFails = true;
    await launch();
    await changeSettings({ appBlockingOn: true });
    const onIphone = Platform.OS === 'ios';
    expect(screen.queryByText('Your apps aren’t blocked') !== null).toBe(
        onIphone
    );
    await tap('Hide timer');
    await tap('Settings');
    // An empty log has no row.
    expect(screen.queryByText('Log') !== null).toBe(onIphone);
    if (onIphone) await tap(/Log$/);
    expect(screen.queryByText(/No shield went up/) !== null).toBe(onIphone);
});

it('has the keyboard and dialogs follow the user’s theme', async () => {
    const told = jest.spyOn(Appearance, 'setColorScheme');
    await launch();
    for (const theme of ['light', 'dark', 'system'] as const) {
        await changeSettings({ theme });
        expect(told).toHaveBeenLastCalledWith(
            theme === 'system' ? 'unspecified' : theme
        );
    }
});

it('a tap on a timer’s notification brings the timer back', async () => {
    await launch();
    await tap('Hide timer');
    wait(LIMITS.breakReminderMs);
    act(() => tapNotification('break'));
    await settle();
    expect(screen.getByRole('button', { name: 'Hide timer' })).toBeTruthy();
});

it('an invite link asks over the timer, and Not now returns to it', async () => {
    takeInvites();
    await launch();
    act(() => openLink('studytimerfriends://join/M8ETE72K'));
    await settle();
    expect(screen.getByText('Squad invite')).toBeTruthy();
    expect(screen.getByText('You’re offline')).toBeTruthy();
    await tap('Not now');
    expect(screen.getByText('Paused')).toBeTruthy();
});

it('drops a token that outlived a reinstall', async () => {
    await AsyncStorage.clear();
    await launch();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeTruthy();
    expect(await tokenVault.read()).toBeNull();
});

it('opens the account and obeys a command with no screen at all', async () => {
    await startUp();
    signedIn().timer.resume();
    await jest.advanceTimersByTimeAsync(2000);
    expect(drawnFaces()).toMatchObject([{ ticking: true }]);
    const ledger = await AsyncStorage.getItem(
        `account.${stored.userId}.ledger`
    );
    expect(JSON.parse(ledger!).state.timer.pausedAt).toBeNull();
});

it('a screen that throws offers Retry, and the timer has kept counting', async () => {
    await launch();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(digits, 'Digits').mockImplementation(() => {
        throw new TypeError('digits is undefined');
    });
    await tap('Resume');
    expect(screen.getByText('Something went wrong')).toBeTruthy();
    expect(drawnFaces()).toMatchObject([{ ticking: true }]);

    wait(5 * MINUTE_MS);
    broken.mockRestore();
    await tap('Retry');
    expect(screen.getByText(/^15:0\d$/)).toBeTruthy();
});

it('a native failure is in the log, which Settings shows and copies', async () => {
    jest.spyOn(lockScreen, 'show').mockRejectedValue(new Error('No widget'));
    const copy = jest.spyOn(clipboard, 'copyText').mockResolvedValue(true);
    await launch();
    await tap('Hide timer');
    await tap('Settings');
    await tap(/Log$/);
    expect(screen.getByText('Error: No widget')).toBeTruthy();
    await tap('Copy log');
    expect(copy).toHaveBeenCalledWith(
        expect.stringContaining(
            'Showing the timer on the Lock Screen: Error: No widget'
        )
    );
});
