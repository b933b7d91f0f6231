import type { OnLockScreenEvent } from './contract';

/** A browser's tab title has nothing to press. */
export const onLockScreenEvent: OnLockScreenEvent = () => {};
