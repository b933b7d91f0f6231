import { HOUR_MS, localDate, localTime } from '@study-timer-friends/rules';
import { useState } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/profile/queries';
import type { AddPastStudy } from '@/components/screens/AddPastStudy';
import { toast } from '@/toast';

import { spanOfEntry } from './present/pastStudy';
import { choiceOf } from './present/sessions';
import type { ScreenData } from './ScreenData';

export function useAddPastStudyData(
    date: string | undefined,
    onSaved: () => void
): ScreenData<typeof AddPastStudy> {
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
        onSave({ subject, ...when }) {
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
