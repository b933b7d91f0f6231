import {
    subjectNameKey,
    textProblem,
    tidyText,
} from '@study-timer-friends/rules';

import type { OwnSubject, StudiesDraft } from '@/stores/studies/studiesDraft';

import { ownOf, pathOf } from './answers';

const withOwn = (draft: StudiesDraft, own: OwnSubject[]): StudiesDraft => ({
    ...draft,
    own: { ...draft.own, [pathOf(draft)]: own },
});

function requireFreeName(typed: string, others: OwnSubject[]) {
    const problem = textProblem('subjectName', typed);
    if (problem) throw new Error(problem);
    const name = tidyText('subjectName', typed);
    const key = subjectNameKey(name);
    if (others.some((other) => subjectNameKey(other.name) === key)) {
        throw new Error(`You already have ${name}.`);
    }
    return name;
}

/** Throws with the reason. `room` is how many names the user may have. */
export function addOwn(draft: StudiesDraft, typed: string, room: number) {
    const own = ownOf(draft);
    const name = requireFreeName(typed, own);
    if (own.length >= room) {
        throw new Error('That’s the most you can have. Remove one first.');
    }
    return withOwn(draft, [...own, { id: null, name }]);
}

export const removeOwn = (draft: StudiesDraft, name: string) =>
    withOwn(
        draft,
        ownOf(draft).filter((one) => one.name !== name)
    );

/** Throws with the reason. */
export function renameOwn(draft: StudiesDraft, was: string, typed: string) {
    const name = requireFreeName(typed, ownOf(removeOwn(draft, was)));
    return withOwn(
        draft,
        ownOf(draft).map((one) => (one.name === was ? { ...one, name } : one))
    );
}
