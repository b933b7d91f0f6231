import type { AustralianState, Segment } from '@study-timer-friends/rules';

import { type KeyValueStorage, openPersisted } from '@/stores/persisted';

export interface Course {
    id: string;
    name: string;
    curriculum: string | null;
}

/** A subject or unit that she names herself. Its id is null until it is saved. */
export interface OwnSubject {
    id: string | null;
    name: string;
}

/** Her answers so far, kept while she goes between steps or leaves the app. */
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

/** `openedWith` tells what she has changed from what she has only seen. */
export function openStudiesDraft(storage: KeyValueStorage) {
    return openPersisted<StudiesDraft & { openedWith: StudiesDraft }>({
        storage,
        key: 'studiesDraft',
        initial: { ...BLANK_DRAFT, openedWith: BLANK_DRAFT },
        migrations: [],
    });
}
