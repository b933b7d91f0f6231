import {
    type AustralianState,
    LIMITS,
    type Segment,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import { useAccount } from '@/account/AccountContext';
import { signOutOf } from '@/account/signIn';
import { useProfile } from '@/api/resources/account/queries';
import { useLoad } from '@/api/resources/load';
import {
    useNicknameProblem,
    useSchoolSearch,
    useUniversitySearch,
} from '@/api/resources/studies/lookups';
import type { AboutYouScreen } from '@/components/studies/AboutYouScreen';
import type { FindSchoolScreen } from '@/components/studies/FindSchoolScreen';
import type { FindUniversityScreen } from '@/components/studies/FindUniversityScreen';
import type { NameUnitsScreen } from '@/components/studies/NameUnitsScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import type { StudiesDraft } from '@/stores/studies/studiesDraft';

import { ownOf, switchWarningOf } from './answers';
import { useSubjectSaving } from './droppedSubjects';
import { addOwn, removeOwn, renameOwn } from './ownSubjects';
import { type Exits, useStudiesDraft } from './studiesDraft';

export function useAboutYouData(
    next: Record<'highschool' | 'university', () => void>,
    exits: Exits
): ScreenData<typeof AboutYouScreen> {
    const account = useAccount();
    const me = useProfile();
    const { draft, change, save } = useStudiesDraft();
    return {
        segment: draft.segment,
        nickname: draft.nickname,
        nicknameProblem: useNicknameProblem(draft.nickname),
        switchWarning: switchWarningOf(draft.openedWith, draft),
        onSegment: (segment: Segment) => change({ segment }),
        onNickname: (nickname: string) => change({ nickname }),
        onContinue: (segment: Segment) =>
            segment === 'friends' ? save(exits) : next[segment](),
        onSignOut: me.segment ? undefined : () => void signOutOf(account),
    };
}

export function useFindSchoolData(
    onChosen: () => void
): ScreenData<typeof FindSchoolScreen> {
    const { draft, change } = useStudiesDraft();
    const [query, onQuery] = useState('');
    const search = useSchoolSearch(query);
    const load = useLoad(search);
    const searching = query.trim() !== '';

    function choose(school: NonNullable<StudiesDraft['school']>) {
        change({ school });
        onChosen();
    }
    const current = draft.school ? [{ ...draft.school, suburb: '' }] : [];
    const schools = searching ? (search.data ?? []) : current;
    return {
        query,
        onQuery,
        load: searching ? load : null,
        onContinue: draft.school && !searching ? onChosen : undefined,
        institutions: schools.map(({ id, name, suburb, state }) => ({
            key: id ?? name,
            name,
            detail: [suburb, state].filter(Boolean).join(', '),
            chosen: id === draft.school?.id,
            choose: () => choose({ id, name, state }),
        })),
        onUnlisted: (name: string, state: AustralianState) =>
            choose({ id: null, name, state }),
    };
}

export function useFindUniversityData(
    onChosen: () => void
): ScreenData<typeof FindUniversityScreen> {
    const { draft, change } = useStudiesDraft();
    const [query, onQuery] = useState('');
    const search = useUniversitySearch(query);

    function choose(university: NonNullable<StudiesDraft['university']>) {
        change({ university });
        onChosen();
    }
    const { university } = draft;
    const unlisted =
        university?.id === null && query.trim() === ''
            ? [{ ...university, shortName: 'Named by you' }]
            : [];
    return {
        query,
        onQuery,
        load: useLoad(search),
        onContinue: university && query.trim() === '' ? onChosen : undefined,
        institutions: [...unlisted, ...(search.data ?? [])].map(
            ({ id, name, shortName }) => ({
                key: id ?? name,
                name,
                detail: shortName,
                chosen: id === university?.id,
                choose: () => choose({ id, name }),
            })
        ),
        onUnlisted: (name: string) => choose({ id: null, name }),
    };
}

export function useNameUnitsData(
    exits: Exits
): ScreenData<typeof NameUnitsScreen> {
    const { studiesDraft } = useAccount();
    const { draft, edit } = useStudiesDraft();
    const { onSave, dropped } = useSubjectSaving(exits);
    const [noun, limit] =
        draft.segment === 'university'
            ? (['unit', LIMITS.unitsPerStudent] as const)
            : (['subject', LIMITS.subjectsPerUser] as const);
    return {
        noun,
        limit,
        dropped,
        names: ownOf(draft).map(({ name }) => name),
        onAdd: (name: string) => edit((now) => addOwn(now, name, limit)),
        onRename: (was: string, name: string) =>
            edit((now) => renameOwn(now, was, name)),
        onRemove: (name: string) => edit((now) => removeOwn(now, name)),
        async onSave() {
            // Read afresh: the screen may have added a name just now.
            if (ownOf(studiesDraft.getState()).length === 0) {
                throw new Error(`Add at least one ${noun}.`);
            }
            await onSave();
        },
    };
}
