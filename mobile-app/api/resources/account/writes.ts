import type { ThemeChoice } from '@study-timer-friends/rules';

import { familyTest, type Handlers } from '@/api/queue/handler';
import { waitingWrites } from '@/api/queue/waiting';
import { TIMER_RECORD } from '@/api/resources/timer/writes';
import type { Me } from '@/api/types';
import type { QueueEntry } from '@/stores/ledger';
import { SHARING_NAMES } from '@/wording';

export interface SettingsChanges {
    sharePresence?: boolean;
    shareTotals?: boolean;
    shareLeaderboards?: boolean;
    appBlockingOn?: boolean;
    theme?: ThemeChoice;
}

export interface SettingsWrite {
    kind: 'settings.edit';
    changes: SettingsChanges;
}

const SWITCH_NAMES = {
    ...SHARING_NAMES,
    appBlockingOn: 'Block apps while timing',
};

function nameChanges({ theme, ...switches }: SettingsChanges): string[] {
    return [
        ...(theme ? [`The ${theme} theme`] : []),
        ...Object.entries(switches).map(
            ([key, on]) =>
                `Turning ${on ? 'on' : 'off'} “${SWITCH_NAMES[key as keyof typeof switches]}”`
        ),
    ];
}

export const SETTINGS_WRITES: Handlers<SettingsWrite> = {
    'settings.edit': {
        recordsOf: () => ['settings'],
        // Or the squad would see a timer that the user had chosen to hide.
        alsoDelays: ({ changes }) =>
            changes.sharePresence === false ? [TIMER_RECORD] : [],
        effect: 'changes',
        async deliver({ client, profile }, { changes }) {
            const { data } = await client.updateMe(null, changes);
            profile.setState({ me: data });
        },
        makesStale: ['league', 'squads'],
        describe: ({ changes }) => nameChanges(changes).join(', '),
    },
};

export const isSettingsWrite = familyTest<SettingsWrite>(SETTINGS_WRITES);

/** The user's profile as it will be once their unsent settings have arrived. */
export function withWaitingSettings(
    me: Me,
    queue: QueueEntry<{ kind: string }>[]
): Me {
    return waitingWrites(queue)
        .filter(isSettingsWrite)
        .reduce((shown, { changes }) => ({ ...shown, ...changes }), me);
}
