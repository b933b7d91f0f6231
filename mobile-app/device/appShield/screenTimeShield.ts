import { MINUTE_MS } from '@study-timer-friends/rules';
import * as ScreenTime from 'react-native-device-activity';

import { newId } from '@/device/ids';
import { logFault } from '@/log';

import type { AppShield, ShieldStatus } from './contract';

/** The name under which the system picker keeps the user's choice of apps. */
export const SELECTION_ID = 'distracting-apps';

// iOS refuses to monitor less than 15 minutes, and may miss the end of an
// interval that starts as it is asked for.
const BACKDATE_MS = 16 * MINUTE_MS;
const { approved, notDetermined } = ScreenTime.AuthorizationStatus;

function componentsOf(at: number): ScreenTime.DateComponents {
    const date = new Date(at);
    return {
        year: date.getFullYear(),
        month: date.getMonth() + 1,
        day: date.getDate(),
        hour: date.getHours(),
        minute: date.getMinutes(),
        second: date.getSeconds(),
    };
}

/** Access reads undetermined for a moment after a launch or a prompt. */
const settledAccess = () => ScreenTime.pollAuthorizationStatus();

function stopReleases(names: string[]) {
    // Given no names, iOS stops them all.
    if (names.length === 0) return;
    // Stopping a monitor fires its end a little later. With its action still
    // in place, that would lift the shields that come after it.
    names.forEach((name) => ScreenTime.cleanUpAfterActivity(name));
    ScreenTime.stopMonitoring(names);
}

function lift(status: ShieldStatus): ShieldStatus {
    ScreenTime.resetBlocks();
    stopReleases(ScreenTime.getActivities());
    return status;
}

/** Has iOS lift the shields by itself, even if the app never runs again. */
async function armRelease(until: number) {
    const activityName = `release-${newId()}`;
    const now = Date.now();
    ScreenTime.configureActions({
        activityName,
        callbackName: 'intervalDidEnd',
        actions: [{ type: 'resetBlocks' }],
    });
    await ScreenTime.startMonitoring(
        activityName,
        {
            intervalStart: componentsOf(now - BACKDATE_MS),
            intervalEnd: componentsOf(Math.max(until, now + MINUTE_MS)),
            repeats: false,
        },
        []
    );
}

/** Whatever is up stays up until its replacement is ready. */
async function raise(until: number) {
    const earlierReleases = ScreenTime.getActivities();
    await armRelease(until);
    stopReleases(earlierReleases);
    ScreenTime.updateShield(
        {
            title: 'You’re focusing',
            subtitle:
                'This opens again when you finish your timer in Study Timer Friends.',
            primaryButtonLabel: 'Back to study',
        },
        { primary: { behavior: 'close' } }
    );
    // Blocking only ever adds apps, so each hold starts from nothing.
    ScreenTime.resetBlocks();
    ScreenTime.blockSelection({ activitySelectionId: SELECTION_ID });
    // blockSelection swallows its errors.
    if (!ScreenTime.isShieldActive()) throw new Error('No shield went up.');
}

export const screenTimeShield: AppShield = {
    unavailableReason: null,

    async authorise() {
        try {
            await ScreenTime.requestAuthorization('individual');
        } catch {
            // Declining the prompt arrives as an error.
            return false;
        }
        return (await settledAccess()) === approved;
    },

    isAuthorised: () => ScreenTime.getAuthorizationStatus() === approved,

    // The picker removes the entry when nothing is ticked.
    hasSelection: () =>
        Boolean(ScreenTime.getFamilyActivitySelectionId(SELECTION_ID)),

    async holdUntil(until) {
        if (until === null) return lift('down');
        const access = await settledAccess();
        // Slow to answer is not withdrawn, and these have their release.
        if (access === notDetermined && ScreenTime.isShieldActive())
            return 'up';
        if (access !== approved) return lift('no-access');
        if (!screenTimeShield.hasSelection()) return lift('no-apps');
        try {
            await raise(until);
            return 'up';
        } catch (error) {
            logFault('Blocking apps', error);
            return lift('failed');
        }
    },
};
