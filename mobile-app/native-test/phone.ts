// The phone around the app: its clock, and what outlives the app's process.
import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { instantAt } from '@study-timer-friends/rules';

import { activityKit, freshActivityKit } from './fakes/activityKit';
import { setAppState } from './fakes/appState';
import { freshKeychain, keychain } from './fakes/keychain';
import { freshMedia, media } from './fakes/media';
import {
    centre,
    deliverDueNotifications,
    freshNotificationCentre,
} from './fakes/notificationCentre';
import { freshShade, runShade, shade } from './fakes/notificationShade';
import {
    freshScreenTime,
    runMonitorExtension,
    screenTime,
} from './fakes/screenTime';
import { freshSpeaker, speaker } from './fakes/speaker';
import { freshSystem, system } from './fakes/system';

export const ZONE = 'Australia/Sydney';

/** That time in Sydney, on Wednesday 6 January 2027 unless told. */
export const at = (time: string, date = '2027-01-06') =>
    instantAt(date, time, ZONE);

export const clock = {
    trueNow: 0,
    /** How far ahead the phone's own clock is set. */
    skewMs: 0,
};

export async function resetPhone() {
    Object.assign(clock, { trueNow: at('16:00'), skewMs: 0 });
    jest.spyOn(Date, 'now').mockImplementation(
        () => clock.trueNow + clock.skewMs
    );
    Object.assign(activityKit, freshActivityKit());
    Object.assign(centre, freshNotificationCentre());
    Object.assign(keychain, freshKeychain());
    Object.assign(media, freshMedia());
    Object.assign(screenTime, freshScreenTime());
    Object.assign(shade, freshShade());
    Object.assign(system, freshSystem());
    Object.assign(speaker, freshSpeaker());
    setAppState('active');
    await AsyncStorage.clear();
}

/** Time passes for the system alone: none of the app's code runs. */
export function wait(ms: number) {
    clock.trueNow += ms;
    deliverDueNotifications();
    runShade();
    runMonitorExtension();
}

export function waitUntil(time: string) {
    wait(at(time) - clock.trueNow);
}
