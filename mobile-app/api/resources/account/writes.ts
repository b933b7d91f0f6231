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
    dailyGoalMin?: number | null;
    lengthMin?: number | null;
    breakMin?: number | null;
}

export interface SettingsWrite {
    kind: 'settings.edit';
    changes: SettingsChanges;
    /** What a device had stored must not undo a choice made on the account. */
    onlyIfUnset?: boolean;
}

const SWITCH_NAMES = {
    ...SHARING_NAMES,
    appBlockingOn: 'Block apps while timing',
};

function changesTo(
    me: Me,
    { changes, onlyIfUnset }: SettingsWrite
): SettingsChanges {
    if (!onlyIfUnset) return changes;
    return Object.fromEntries(
        Object.entries(changes).filter(
            ([key]) => me[key as keyof SettingsChanges] === null
        )
    );
}

function nameChanges({
    theme,
    dailyGoalMin,
    lengthMin,
    breakMin,
    ...switches
}: SettingsChanges): string[] {
    return [
        ...(dailyGoalMin === undefined ? [] : ['Your daily goal']),
        ...(lengthMin === undefined ? [] : ['Your timer’s length']),
        ...(breakMin === undefined ? [] : ['Your break’s length']),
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
        async deliver({ client, profile }, write) {
            const changes = write.onlyIfUnset
                ? changesTo((await client.getMe()).data, write)
                : write.changes;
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
        .reduce(
            (shown, write) => ({ ...shown, ...changesTo(shown, write) }),
            me
        );
}
