import { localDate } from '@study-timer-friends/rules';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useQueued, waitingWrites } from '@/api/queue/pending';
import { isSettingsWrite, type SettingsWrite } from '@/api/queue/writes';
import type { Me } from '@/api/types';
import { useTicking } from '@/hooks/useTicking';
import type { QueuedWrite } from '@/stores/ledger';

function withChanges(me: Me, { changes }: SettingsWrite): Me {
    const { examDates = {}, ...settings } = changes;
    const subjects = me.subjects.map((subject) => {
        const examDate = examDates[subject.id];
        return examDate === undefined ? subject : { ...subject, examDate };
    });
    return { ...me, ...settings, subjects };
}

/** Her profile as it will be once her unsent settings have arrived. */
export function withWaitingSettings(me: Me, queue: QueuedWrite[]): Me {
    return waitingWrites(queue).filter(isSettingsWrite).reduce(withChanges, me);
}

/** Null until this device has fetched it for the first time. */
export function useProfileIfKnown(): Me | null {
    const me = useStore(useAccount().profile, (state) => state.me);
    const queue = useQueued(isSettingsWrite);
    return useMemo(() => me && withWaitingSettings(me, queue), [me, queue]);
}

export function useProfile(): Me {
    const me = useProfileIfKnown();
    if (!me) throw new Error('This screen needs her profile.');
    return me;
}

export function useZone(): string {
    return useStore(useAccount().profile, ({ me }) => me?.timezone ?? 'UTC');
}

/** Turns at her midnight, whether or not there is a network. */
export function useToday(): string {
    const { clock } = useAccount();
    const zone = useZone();
    return useTicking(() => localDate(clock.now(), zone));
}

/** Finds a subject that she has or once had. */
export function useSubjectLookup() {
    const { subjects, droppedSubjects } = useProfile();
    return useMemo(() => {
        const all = [...subjects, ...droppedSubjects];
        const byId = new Map(all.map((subject) => [subject.id, subject]));
        return (id: string | null) => (id === null ? undefined : byId.get(id));
    }, [subjects, droppedSubjects]);
}
