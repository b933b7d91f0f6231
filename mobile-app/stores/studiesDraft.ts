import type { AustralianState, Segment } from '@study-timer-friends/rules';
import { createStore } from 'zustand/vanilla';

export interface Named {
    id: string;
    name: string;
}

/** Her answers so far, kept while she goes back and forth between steps. */
export interface StudiesDraft {
    segment: Segment | null;
    nickname: string;
    /** The id is null for a school that is not listed. */
    school: { id: string | null; name: string; state: AustralianState } | null;
    yearGroup: number | null;
    university: Named | null;
    courses: Named[];
    /** Subjects and units that she names herself. */
    ownNames: string[];
}

const BLANK: StudiesDraft = {
    segment: null,
    nickname: '',
    school: null,
    yearGroup: null,
    university: null,
    courses: [],
    ownNames: [],
};

/** `openedWith` tells what she has changed from what she has only seen. */
export function createStudiesDraft() {
    return createStore<StudiesDraft & { openedWith: StudiesDraft }>(() => ({
        ...BLANK,
        openedWith: BLANK,
    }));
}
