import type { Haptic } from './contract';

/** Browsers log an error for a vibration that no tap led to. */
export const haptic: Haptic = () => {};
