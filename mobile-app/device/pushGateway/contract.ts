import type { Unsubscribe } from '@/device/unsubscribe';

import type { ReminderPlan } from './reminders';

export type PushPermission =
    'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface PushMessage {
    kind: string;
    title: string;
    body: string;
}

/** Local notifications only: no remote token is ever asked for. */
export interface PushGateway {
    /** False in a browser, which notifies only while its page is running. */
    reachesLockedPhone: boolean;
    /** Prompts for permission, and says whether it was given. */
    register(): Promise<boolean>;
    permission(): Promise<PushPermission>;
    /** Calls back when a notification is tapped. */
    onMessage(handler: (message: { kind: string }) => void): Unsubscribe;
    /** Shows one now, unless the plan withdraws its kind. Never rejects. */
    notify(message: PushMessage): Promise<void>;
    /** Replaces the plan. False when a permission kept some of it out. */
    follow(plan: ReminderPlan): Promise<boolean>;
}
