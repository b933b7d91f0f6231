import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { deleteAccount, signOutOf } from '@/account/signIn';
import { useQueued } from '@/api/queue/useQueued';
import { useProfileMutations } from '@/api/resources/account/mutations';
import { useProfile } from '@/api/resources/account/queries';
import { useSignOutOthers } from '@/api/resources/account/signIn';
import {
    isSettingsWrite,
    type SettingsChanges,
} from '@/api/resources/account/writes';
import { useLoad } from '@/api/resources/load';
import { useBlockedPeople } from '@/api/resources/squads/safety';
import { useCredits } from '@/api/resources/studies/lookups';
import type { Me } from '@/api/types';
import type { SettingsScreen } from '@/components/account/SettingsScreen';
import type { CreditsScreen } from '@/components/studies/CreditsScreen';
import { pushGateway } from '@/device/pushGateway';
import { faultLog } from '@/log';
import type { ScreenData } from '@/screenData/ScreenData';
import { fillDraft } from '@/screenData/studies/studiesDraft';
import { useAppBlocking } from '@/screenData/timer/appBlocking';
import { toast } from '@/toast';
import { BROWSER_REMINDERS, SEGMENT_NAMES } from '@/wording';

import { useNotificationAccess } from './notificationAccess';
import { signOutWarningFor } from './signOutWarning';
import { useHasUnsynced } from './syncState';

const PERMISSION_NOTES = {
    granted:
        'This switch doesn’t silence a countdown’s chime, or the reminders that protect a timer or its points.',
    undetermined:
        'Notifications aren’t allowed yet, so nothing can remind you of a forgotten timer.',
    denied: 'Notifications are off for this app in your device’s settings.',
    unsupported:
        'This browser has no notifications. Cheers show while the app is open.',
};

function useNotificationSettings() {
    const { preferences } = useAccount();
    const {
        permission = 'granted',
        ask,
        openSystemSettings,
    } = useNotificationAccess();
    const remedies = {
        undetermined: () => void ask(),
        denied: openSystemSettings,
        granted: null,
        unsupported: null,
    };
    return {
        title: pushGateway.reachesLockedPhone
            ? 'Cheers, exams and new weeks'
            : 'Cheers and new weeks',
        on: useStore(preferences, (state) => state.notificationsOn),
        footnote: pushGateway.reachesLockedPhone
            ? PERMISSION_NOTES[permission]
            : `${PERMISSION_NOTES[permission]} ${BROWSER_REMINDERS}`,
        onAllow: remedies[permission],

        onChange(notificationsOn: boolean) {
            preferences.setState({ notificationsOn });
            if (notificationsOn && permission === 'undetermined') void ask();
        },
    };
}

function studiesTextOf(me: Me): string {
    if (me.segment === 'highschool')
        return `Year ${me.yearGroup}, ${me.schoolName}`;
    return me.universityName ?? SEGMENT_NAMES.friends;
}

export function useSettingsData(
    openStep: (step: 'AboutYou' | 'PickSubjects' | 'NameUnits') => void
): ScreenData<typeof SettingsScreen, 'onOpen' | 'exportSheet'> {
    const account = useAccount();
    const me = useProfile();
    const mutations = useProfileMutations();
    const hasDrafts = useStore(
        account.noteDrafts,
        ({ bySession }) => Object.keys(bySession).length > 0
    );
    const signOutOthers = useSignOutOthers();
    const signOutWarning = useStore(account.ledger, (ledger) =>
        signOutWarningFor(ledger, hasDrafts)
    );
    const cutOff = useStore(account.status, ({ outage }) => outage !== null);
    const change = (changes: SettingsChanges) =>
        account.writes.add({ kind: 'settings.edit', changes });
    function edit(step: Parameters<typeof openStep>[0]) {
        fillDraft(account);
        openStep(step);
    }
    return {
        email: me.email,
        nickname: me.nickname ?? '',
        studiesText: studiesTextOf(me),
        subjectsTitle: me.segment === 'university' ? 'Units' : 'Subjects',
        subjectCount: me.subjects.length,
        sharing: me,
        sharingWaits: useQueued(isSettingsWrite).length > 0 && cutOff,
        theme: me.theme,
        notifications: useNotificationSettings(),
        blocking: useAppBlocking(),
        hasBlocked: Boolean(useBlockedPeople().data?.length),
        hasUnsynced: useHasUnsynced(),
        hasFaults: useStore(faultLog, ({ entries }) => entries.length > 0),
        signOutWarning,
        onNickname: (nickname) => mutations.change({ nickname }),
        onSharing: (key: keyof SettingsChanges, on: boolean) =>
            change({ [key]: on }),
        onTheme: (theme: Me['theme']) => change({ theme }),
        onSignOut: () => signOutOf(account),
        async onSignOutOthers() {
            await signOutOthers();
            toast('Your other devices are signed out.');
        },
        onDeleteAccount: () => deleteAccount(account),
        onEditStudies: () => edit('AboutYou'),
        onEditSubjects: () =>
            edit(me.segment === 'highschool' ? 'PickSubjects' : 'NameUnits'),
    };
}

export function useCreditsData(): ScreenData<typeof CreditsScreen> {
    const credits = useCredits();
    return { credits: credits.data ?? [], load: useLoad(credits) };
}
