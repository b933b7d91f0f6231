import {
    type AustralianState,
    GENERAL_STUDY,
    LIMITS,
    type Segment,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import { useAccount } from '@/account/AccountContext';
import { signOutOf } from '@/account/signIn';
import { useLoad } from '@/api/resources/load';
import {
    useNicknameProblem,
    useSchoolSearch,
    useUniversitySearch,
} from '@/api/resources/lookups';
import { useProfile } from '@/api/resources/profile/queries';
import type { AboutYou } from '@/components/screens/AboutYou';
import type { FindSchool } from '@/components/screens/FindSchool';
import type { FindUniversity } from '@/components/screens/FindUniversity';
import type { NameUnits } from '@/components/screens/NameUnits';
import type { StudiesDraft } from '@/stores/studiesDraft';

import type { ScreenData } from './ScreenData';
import { useStudiesDraft } from './studiesDraft';

export function useAboutYouData(
    next: Record<Segment, () => void>
): ScreenData<typeof AboutYou> {
    const account = useAccount();
    const me = useProfile();
    const { draft, change, save } = useStudiesDraft();
    const changesSegment = me.segment !== null && me.segment !== draft.segment;
    return {
        segment: draft.segment,
        nickname: draft.nickname,
        nicknameProblem: useNicknameProblem(draft.nickname),
        footnote: changesSegment
            ? 'Your history and points stay. If you already have a division, you change league next Monday.'
            : 'Each has its own weekly league.',
        onSegment: (segment: Segment) => change({ segment }),
        onNickname: (nickname: string) => change({ nickname }),
        async onContinue(segment: Segment) {
            if (segment === 'friends') {
                if (me.segment !== 'friends')
                    change({ ownNames: [GENERAL_STUDY] });
                await save();
            }
            next[segment]();
        },
        onSignOut: me.segment ? undefined : () => void signOutOf(account),
    };
}

export function useFindSchoolData(
    onChosen: () => void
): ScreenData<typeof FindSchool> {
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
        places: schools.map(({ id, name, suburb, state }) => ({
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
): ScreenData<typeof FindUniversity> {
    const { draft, change } = useStudiesDraft();
    const [query, onQuery] = useState('');
    const search = useUniversitySearch(query);
    return {
        query,
        onQuery,
        load: useLoad(search),
        places: (search.data ?? []).map(({ id, name, shortName }) => ({
            key: id,
            name,
            detail: shortName,
            chosen: id === draft.university?.id,
            choose() {
                change({ university: { id, name } });
                onChosen();
            },
        })),
    };
}

export function useNameUnitsData(
    onSaved: () => void
): ScreenData<typeof NameUnits> {
    const { studiesDraft } = useAccount();
    const { draft, save, addOwnName, removeOwnName } = useStudiesDraft();
    const [noun, limit] =
        draft.segment === 'university'
            ? (['unit', LIMITS.unitsPerStudent] as const)
            : (['subject', LIMITS.subjectsPerUser] as const);
    return {
        noun,
        limit,
        names: draft.ownNames,
        onAdd: (name: string) => addOwnName(name, limit),
        onRemove: removeOwnName,
        async onSave() {
            // Read afresh: the screen may have added a name just now.
            if (studiesDraft.getState().ownNames.length === 0) {
                throw new Error(`Add at least one ${noun}.`);
            }
            await save();
            onSaved();
        },
    };
}
