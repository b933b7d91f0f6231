import { MINUTE_MS } from '@study-timer-friends/rules';
import * as ScreenTime from 'react-native-device-activity';

import { newId } from '@/device/ids';

import type { AppShield } from './contract';

/** The name under which the system picker keeps her choice of apps. */
export const SELECTION_ID = 'distracting-apps';

// iOS refuses to monitor less than 15 minutes.
const SHORTEST_MONITOR_MS = 16 * MINUTE_MS;
const { approved } = ScreenTime.AuthorizationStatus;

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

/** The status reads undetermined for a moment after a launch or a prompt. */
async function settlesAsApproved(): Promise<boolean> {
    return (await ScreenTime.pollAuthorizationStatus()) === approved;
}

function lift() {
    ScreenTime.resetBlocks();
    // Stopping a monitor fires its end a little later. With its action still
    // in place, that would lift the next timer's shields.
    ScreenTime.getActivities().forEach((name) =>
        ScreenTime.cleanUpAfterActivity(name)
    );
    ScreenTime.stopMonitoring();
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
            intervalStart: componentsOf(now),
            intervalEnd: componentsOf(
                Math.max(until, now + SHORTEST_MONITOR_MS)
            ),
            repeats: false,
        },
        []
    );
}

function raise() {
    ScreenTime.updateShield(
        {
            title: 'You’re focusing',
            subtitle:
                'This opens again when you finish your timer in Study Timer Friends.',
            primaryButtonLabel: 'Back to study',
        },
        { primary: { behavior: 'close' } }
    );
    ScreenTime.blockSelection({ activitySelectionId: SELECTION_ID });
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
        return settlesAsApproved();
    },

    isAuthorised: () => ScreenTime.getAuthorizationStatus() === approved,

    // The picker removes the entry when nothing is ticked.
    hasSelection: () =>
        Boolean(ScreenTime.getFamilyActivitySelectionId(SELECTION_ID)),

    async holdUntil(until) {
        // Blocking only ever adds apps, so each hold starts from nothing.
        lift();
        if (until === null) return true;
        if (!screenTimeShield.hasSelection()) return false;
        if (!(await settlesAsApproved())) return false;

        await armRelease(until);
        raise();
        // blockSelection swallows its errors.
        return ScreenTime.isShieldActive();
    },
};
