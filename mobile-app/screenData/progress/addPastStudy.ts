import { HOUR_MS, localDate, monthAround } from '@study-timer-friends/rules';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { withRunningTimer } from '@/api/resources/sessions/known';
import { useSessionsIn } from '@/api/resources/sessions/queries';
import type {
    AddPastStudyScreen,
    PastEntry,
} from '@/components/progress/AddPastStudyScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import { choiceOf } from '@/screenData/sessions/sessionLines';
import { toast } from '@/toast';

import { clashText, proposedStart, readEntry } from './pastStudy';

export function useAddPastStudyData(
    date: string | undefined,
    onSaved: () => void
): ScreenData<typeof AddPastStudyScreen> {
    const { clock, writes, newId, preferences, ledger } = useAccount();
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
    const { nearby } = useSessionsIn(monthAround(given.date));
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
        today: useToday(),
        subjects,
        onChange: (part) => setChosen({ ...chosen, ...part }),
        onSave() {
            const { subject } = entry;
            if (!subject) throw new Error('Choose a subject.');
            const { span, problem } = readEntry(entry, timezone, clock.now());
            if (!span) throw new Error(problem);
            writes.add({
                kind: 'session.post',
                id: newId(),
                source: 'added',
                taskId: null,
                span,
                ...choiceOf(subject),
            });
            toast('Added to your history.');
            onSaved();
        },
    };
}
