import { localDate } from '@study-timer-friends/rules';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccountData } from '@/api/AccountDataContext';
import { useQueued } from '@/api/queue/useQueued';
import { withSubjectLabels } from '@/api/resources/studies/subjectLabels';
import type { Me } from '@/api/types';
import { useTicking } from '@/hooks/useTicking';

import { zoneOf } from './profileStore';
import { isSettingsWrite, withWaitingSettings } from './writes';

/** Null until this device has fetched it for the first time. */
export function useProfileIfKnown(): Me | null {
    const me = useStore(useAccountData().profile, (state) => state.me);
    const queue = useQueued(isSettingsWrite);
    const shown = useMemo(() => me && withSubjectLabels(me), [me]);
    return useMemo(
        () => shown && withWaitingSettings(shown, queue),
        [shown, queue]
    );
}

export function useProfile(): Me {
    const me = useProfileIfKnown();
    if (!me) throw new Error('This screen needs a profile.');
    return me;
}

export function useZone(): string {
    return useStore(useAccountData().profile, zoneOf);
}

/** Turns at the user's midnight, whether or not there is a network. */
export function useToday(): string {
    const { clock } = useAccountData();
    const zone = useZone();
    return useTicking(() => localDate(clock.now(), zone));
}

/** Finds a subject that the user has or once had. */
export function useSubjectLookup() {
    const { subjects, droppedSubjects } = useProfile();
    return useMemo(() => {
        const all = [...subjects, ...droppedSubjects];
        const byId = new Map(all.map((subject) => [subject.id, subject]));
        return (id: string | null) => (id === null ? undefined : byId.get(id));
    }, [subjects, droppedSubjects]);
}
