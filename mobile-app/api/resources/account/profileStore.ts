import type { Me } from '@/api/types';
import { paperFromDate } from '@/stores/exams/examDatesOfVersion1';
import { type KeyValueStorage, openPersisted } from '@/stores/persisted';

interface StoredProfile {
    me: Me | null;
    /** Papers made from version 1's exam dates, until the cache has them. */
    examsToCache: ReturnType<typeof paperFromDate>[] | null;
}

interface Version1 {
    me: { subjects: { id: string; examDate: string | null }[] } | null;
}

/** Exam dates leave the user's subjects, and become papers. */
function toVersion2({ me }: Version1) {
    if (!me) return { me };
    return {
        me: {
            ...me,
            subjects: me.subjects.map(({ examDate, ...subject }) => subject),
        },
        examsToCache: me.subjects.flatMap(({ id, examDate }) =>
            examDate ? paperFromDate(id, examDate) : []
        ),
    };
}

const NO_TIMER_CHOICES = {
    dailyGoalMin: null,
    lengthMin: null,
    breakMin: null,
};

const toVersion3 = (stored: { me: object | null }) => ({
    ...stored,
    me: stored.me && { ...NO_TIMER_CHOICES, ...stored.me },
});

/** Stored apart from the cache, so that the user can always start a timer. */
export function openProfile(storage: KeyValueStorage) {
    return openPersisted<StoredProfile>({
        storage,
        key: 'profile',
        initial: { me: null, examsToCache: null },
        migrations: [toVersion2, toVersion3],
    });
}

export const zoneOf = ({ me }: Pick<StoredProfile, 'me'>) =>
    me?.timezone ?? 'UTC';
