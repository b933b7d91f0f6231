import type { Unsubscribe } from '@/device/unsubscribe';

/** Call once, before any navigator listens, so that Back is heard here first. */
export type WatchBack = () => void;

/** Takes the system's Back from the navigators. The latest handler gets it. */
export type OnBack = (handler: () => void) => Unsubscribe;

/** Leaves Back nothing of the screens so far to return to. */
export type RewindHistory = () => Promise<void>;
