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
    examDates?: Record<string, string | null>;
}

export interface SettingsWrite {
    kind: 'settings.edit';
    changes: SettingsChanges;
}

const SWITCH_NAMES = {
    ...SHARING_NAMES,
    appBlockingOn: 'Block apps while timing',
};

function nameChanges(changes: SettingsChanges, me: Me | null): string[] {
    const { examDates = {}, theme, ...switches } = changes;
    const subjects = me ? [...me.subjects, ...me.droppedSubjects] : [];
    const subjectName = (id: string) =>
        subjects.find((subject) => subject.id === id)?.name;
    return [
        ...Object.keys(examDates).map(
            (id) => `The exam date for ${subjectName(id) ?? 'a subject'}`
        ),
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
        // Or her squad would see a timer that she had chosen to hide.
        alsoDelays: ({ changes }) =>
            changes.sharePresence === false ? [TIMER_RECORD] : [],
        effect: 'changes',
        async deliver({ client, profile }, { changes }) {
            const { data } = await client.updateMe(null, changes);
            profile.setState({ me: data });
        },
        makesStale: ['league', 'squads'],
        describe: ({ changes }, { profile }) =>
            nameChanges(changes, profile.getState().me).join(', '),
    },
};

export const isSettingsWrite = familyTest<SettingsWrite>(SETTINGS_WRITES);

function withChanges(me: Me, { changes }: SettingsWrite): Me {
    const { examDates = {}, ...settings } = changes;
    const subjects = me.subjects.map((subject) => {
        const examDate = examDates[subject.id];
        return examDate === undefined ? subject : { ...subject, examDate };
    });
    return { ...me, ...settings, subjects };
}

/** Her profile as it will be once her unsent settings have arrived. */
export function withWaitingSettings(
    me: Me,
    queue: QueueEntry<{ kind: string }>[]
): Me {
    return waitingWrites(queue).filter(isSettingsWrite).reduce(withChanges, me);
}
