import type { Unsubscribe } from '@/device/unsubscribe';

/** Takes the system's Back from the navigators. The latest handler gets it. */
export type OnBack = (handler: () => void) => Unsubscribe;

/** Leaves Back nothing of the screens so far to return to. */
export type ForgetPlaces = () => Promise<void>;
