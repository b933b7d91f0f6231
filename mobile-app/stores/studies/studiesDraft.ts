import type { AustralianState, Segment } from '@study-timer-friends/rules';

import { type KeyValueStorage, openPersisted } from '@/stores/persisted';

export interface Course {
    id: string;
    name: string;
    curriculum: string | null;
}

/** A self-named subject or unit. Its id is null until it is saved. */
export interface OwnSubject {
    id: string | null;
    name: string;
}

/** The user's answers so far, kept between steps and launches. */
export interface StudiesDraft {
    segment: Segment | null;
    nickname: string;
    /** The id is null for a school that is not listed. */
    school: { id: string | null; name: string; state: AustralianState } | null;
    yearGroup: number | null;
    /** Likewise. */
    university: { id: string | null; name: string } | null;
    courses: Course[];
    /** Apart for each path, so that a unit never becomes a school subject. */
    own: Record<Segment, OwnSubject[]>;
    /** Subjects that hand their hours to one of `courses`. */
    moves: { fromId: string; fromName: string; toId: string }[];
}

export const BLANK_DRAFT: StudiesDraft = {
    segment: null,
    nickname: '',
    school: null,
    yearGroup: null,
    university: null,
    courses: [],
    own: { highschool: [], university: [], friends: [] },
    moves: [],
};

export type StudiesStep =
    'AboutYou' | 'FindSchool' | 'PickSubjects' | 'FindUniversity' | 'NameUnits';

export interface StoredDraft extends StudiesDraft {
    /** Tells what the user has changed from what was only shown. */
    openedWith: StudiesDraft;
    /** Where onboarding had got to. */
    step: StudiesStep;
}

export function openStudiesDraft(storage: KeyValueStorage) {
    return openPersisted<StoredDraft>({
        storage,
        key: 'studiesDraft',
        initial: { ...BLANK_DRAFT, openedWith: BLANK_DRAFT, step: 'AboutYou' },
        migrations: [],
    });
}
