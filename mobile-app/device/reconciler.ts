import { logFault } from '@/log';

import { appShield } from './appShield';
import type { ShieldStatus } from './appShield/contract';
import {
    deriveDisplay,
    type DeviceFacts,
    type Display,
    type LockScreenStatus,
} from './display';
import { lockScreen } from './lockScreen';
import { pushGateway } from './pushGateway';

/** `woken` is by the system, on behalf of the Lock Screen. */
export type Occasion = 'launch' | 'foreground' | 'woken' | 'change';

interface Part<Wanted, Outcome> {
    /** For the log. */
    doing: string;

    pick(display: Display): Wanted;
    /** While the app was away, the student or the system may have undone it. */
    apply(wanted: Wanted, mayBeUndone: boolean): Promise<Outcome>;
    /** An outcome that is not settled is tried again at the next call. */
    isSettled(outcome: Outcome): boolean;
}

/**
 * Applies one part of the display, a call at a time. Each part has a queue of
 * its own, so one that fails or hangs holds up no other. Null means it failed.
 */
function keepInStep<Wanted, Outcome>(part: Part<Wanted, Outcome>) {
    let queue: Promise<Outcome | null> = Promise.resolve(null);
    let settled: { key: string; outcome: Outcome } | null = null;

    async function step(facts: DeviceFacts, occasion: Occasion) {
        const wanted = part.pick(deriveDisplay(facts, Date.now()));
        const key = JSON.stringify(wanted);
        const mayBeUndone = occasion !== 'change';
        if (!mayBeUndone && settled?.key === key) return settled.outcome;

        settled = null;
        const outcome = await part.apply(wanted, mayBeUndone);
        if (part.isSettled(outcome)) settled = { key, outcome };
        return outcome;
    }

    return (facts: DeviceFacts, occasion: Occasion) => {
        queue = queue
            .then(() => step(facts, occasion))
            .catch((error) => {
                logFault(part.doing, error);
                return null;
            });
        return queue;
    };
}

const stepLockScreen = keepInStep({
    doing: 'Showing the timer on the Lock Screen',
    pick: (display) => display.lockScreen,
    apply: (face, mayBeGone) => lockScreen.show(face, mayBeGone),
    isSettled: (status) => status === 'showing' || status === 'idle',
});

const stepReminders = keepInStep({
    doing: 'Scheduling reminders',
    pick: (display) => display.reminders,
    apply: (plan) => pushGateway.follow(plan),
    isSettled: (followed) => followed,
});

const stepShields = keepInStep({
    doing: 'Blocking apps',
    pick: (display) => display.shieldUntil,
    apply: (until) => appShield.holdUntil(until),
    isSettled: (status) => status === 'up' || status === 'down',
});

let latestFacts: DeviceFacts | null = null;

/** Makes the device show what the facts call for. Never rejects or prompts. */
export async function reconcileDevice(
    facts: DeviceFacts,
    occasion: Occasion
): Promise<{ lockScreen: LockScreenStatus; shields: ShieldStatus }> {
    latestFacts = facts;
    const [face, , shields] = await Promise.all([
        stepLockScreen(facts, occasion),
        stepReminders(facts, occasion),
        stepShields(facts, occasion),
    ]);
    return { lockScreen: face ?? 'idle', shields: shields ?? 'failed' };
}

/** The system keeps the picked apps, so a new pick changes none of the facts. */
export async function reconcileShields(): Promise<void> {
    if (latestFacts) await stepShields(latestFacts, 'foreground');
}
