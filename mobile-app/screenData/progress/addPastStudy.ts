import {
    formatDate,
    HOUR_MS,
    localDate,
    type Span,
} from '@study-timer-friends/rules';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/account/account';
import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import {
    knownSessions,
    withRunningTimer,
} from '@/api/resources/sessions/known';
import {
    useSessionsAround,
    whenMonthLoads,
} from '@/api/resources/sessions/queries';
import type {
    AddPastStudyScreen,
    PastEntry,
} from '@/components/progress/AddPastStudyScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import { choiceOf } from '@/screenData/sessions/sessionLines';
import { toast } from '@/toast';

import { clashText, proposedStart, readEntry } from './pastStudy';

/** Names what an entry overlaps, once its day can be checked. */
async function checkLater(
    account: Account,
    id: string,
    span: Span,
    zone: string
) {
    const date = localDate(span.startedAt, zone);
    const saved = await whenMonthLoads(account, date);
    const others = knownSessions(
        saved.filter((one) => one.id !== id),
        [],
        account.clock.now(),
        zone
    );
    const clash = clashText(span, others, zone);
    if (clash)
        toast(`You added study on ${formatDate(date, 'D MMMM')}. ${clash}`);
}

export function useAddPastStudyData(
    date: string | undefined,
    onSaved: () => void
): ScreenData<typeof AddPastStudyScreen> {
    const account = useAccount();
    const { clock, writes, newId, preferences, ledger } = account;
    const { subjects, timezone } = useProfile();
    const [openedAt] = useState(clock.now);
    const [chosen, setChosen] = useState<Partial<PastEntry>>({});
    const lastUsed = preferences.getState().subjectId;
    const given = {
        date: date ?? localDate(openedAt - HOUR_MS, timezone),
        minutes: '',
        subject:
            subjects.find(({ id }) => id === lastUsed) ?? subjects[0] ?? null,
        ...chosen,
    };
    const { nearby, load } = useSessionsAround(given.date);
    const timer = useStore(ledger, (state) => state.timer);
    const busy = timer
        ? withRunningTimer(nearby, timer, openedAt, timezone)
        : nearby;
    const time = chosen.time ?? proposedStart(given, busy, timezone, openedAt);
    const entry = { ...given, time };
    const shown = readEntry(entry, timezone, openedAt).span;
    return {
        entry,
        clash: shown && clashText(shown, busy, timezone),
        isUnchecked: !load.hasData && load.failure !== null,
        today: useToday(),
        subjects,
        onChange: (part) => setChosen({ ...chosen, ...part }),
        onSave() {
            const { subject } = entry;
            if (!subject) throw new Error('Choose a subject.');
            const { span, problem } = readEntry(entry, timezone, clock.now());
            if (!span) throw new Error(problem);
            const id = newId();
            writes.add({
                kind: 'session.post',
                id,
                source: 'added',
                taskId: null,
                span,
                ...choiceOf(subject),
            });
            if (load.hasData) toast('Added to your history.');
            else {
                toast('Added. That day couldn’t be checked for overlaps yet.');
                void checkLater(account, id, span, timezone);
            }
            onSaved();
        },
    };
}
