import { unavailableShield } from './unavailableShield';

export const appShield = unavailableShield(
    'App blocking uses Apple’s Screen Time, so it works only in the iPhone app.'
);
