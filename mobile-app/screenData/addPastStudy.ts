import {
    addedStudyProblem,
    HOUR_MS,
    instantAt,
    LIMITS,
    localDate,
    localTime,
    MINUTE_MS,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/profile/queries';
import { toast } from '@/toast';
import type { SubjectTag } from '@/viewModels';

import { choiceOf } from './present/sessions';

interface Entry {
    date: string;
    time: string;
    minutes: string;
}

const TYPED_MINUTES = /^(\d+)\s*(m|mins?|minutes?)?$/i;

/** Throws with the reason when the entry is not possible. */
function spanOfEntry(entry: Entry, zone: string, now: number) {
    const minutes = entry.minutes
        .normalize('NFKC')
        .trim()
        .match(TYPED_MINUTES)?.[1];
    if (!minutes) {
        throw new Error(
            `Enter whole minutes, from 1 to ${LIMITS.maxAddedMin}.`
        );
    }
    const startedAt = instantAt(entry.date, entry.time, zone);
    const span = {
        startedAt,
        endedAt: startedAt + Number(minutes) * MINUTE_MS,
        pauses: [],
    };
    const problem = addedStudyProblem(span, now);
    if (problem) throw new Error(problem);
    return span;
}

export function useAddPastStudyData(
    date: string | undefined,
    onSaved: () => void
) {
    const { clock, writes, newId, preferences } = useAccount();
    const { subjects, timezone } = useProfile();
    const [anHourAgo] = useState(() => clock.now() - HOUR_MS);
    const lastUsed = preferences.getState().subjectId;
    return {
        initial: {
            date: date ?? localDate(anHourAgo, timezone),
            time: localTime(anHourAgo, timezone),
            minutes: '',
            subject:
                subjects.find(({ id }) => id === lastUsed) ??
                subjects[0] ??
                null,
        },
        today: useToday(),
        subjects,
        onSave({ subject, ...when }: Entry & { subject: SubjectTag | null }) {
            if (!subject) throw new Error('Choose a subject.');
            const span = spanOfEntry(when, timezone, clock.now());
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
