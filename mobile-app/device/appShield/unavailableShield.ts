import type { AppShield } from './contract';

export function unavailableShield(reason: string): AppShield {
    return {
        unavailableReason: reason,
        authorise: async () => false,
        isAuthorised: () => false,
        hasSelection: () => false,
        holdUntil: async () => 'down',
    };
}
