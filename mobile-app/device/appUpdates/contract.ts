import type { Unsubscribe } from '@/device/unsubscribe';

/** Keeps the app itself on the device, and up to date. */
export interface AppUpdates {
    /** Call once, as the app starts. */
    start(): void;
    /** Puts off a reload, while there is something that one would lose. */
    hold(): Unsubscribe;
    /** For when this build cannot go on: reloads now, if there is another. */
    takeNow(): void;
}
