import {
    subjectNameKey,
    textProblem,
    tidyText,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import type { Account } from '@/account/account';
import { useAccount } from '@/account/AccountContext';
import { keys } from '@/api/resources/keys';
import type { Me } from '@/api/types';
import { deviceTimeZone } from '@/device/lifecycle';
import type { StudiesDraft } from '@/stores/studiesDraft';

export function draftOf(me: Me): StudiesDraft {
    const { schoolId, schoolName, schoolState, universityId, universityName } =
        me;
    return {
        segment: me.segment,
        nickname: me.nickname ?? '',
        school:
            schoolName && schoolState
                ? { id: schoolId, name: schoolName, state: schoolState }
                : null,
        yearGroup: me.yearGroup,
        university:
            universityId && universityName
                ? { id: universityId, name: universityName }
                : null,
        courses: me.subjects.filter(({ own }) => !own),
        ownNames: me.subjects.filter(({ own }) => own).map(({ name }) => name),
    };
}

/** Only the answers on the path that she ended up taking. */
function answersOf(draft: StudiesDraft) {
    const { segment, school, ownNames: units } = draft;
    if (segment === 'university') {
        return {
            segment,
            universityId: draft.university?.id,
            subjectIds: [],
            units,
        };
    }
    if (segment !== 'highschool') {
        return { segment: 'friends' as const, subjectIds: [], units };
    }
    return {
        segment,
        ...(school?.id
            ? { schoolId: school.id }
            : { schoolName: school?.name, schoolState: school?.state }),
        yearGroup: draft.yearGroup ?? undefined,
        subjectIds: draft.courses.map(({ id }) => id),
        units,
    };
}

async function saveDraft({ client, profile, studiesDraft, cache }: Account) {
    const draft = studiesDraft.getState();
    const body = { ...answersOf(draft), nickname: draft.nickname };
    const { data: me } = profile.getState().me?.segment
        ? await client.updateMe(null, body)
        : await client.completeOnboarding(null, {
              ...body,
              timezone: deviceTimeZone(),
          });
    profile.setState({ me });
    void cache.queryClient.invalidateQueries({ queryKey: keys.league });
}

/** The answers that onboarding and "Studies" in Settings both collect. */
export function useStudiesDraft() {
    const account = useAccount();
    const store = account.studiesDraft;
    return {
        draft: useStore(store),
        change: (part: Partial<StudiesDraft>) => store.setState(part),
        save: () => saveDraft(account),
        /** Throws with the reason. `room` is how many names she may have. */
        addOwnName(typed: string, room: number) {
            const problem = textProblem('subjectName', typed);
            if (problem) throw new Error(problem);
            const name = tidyText('subjectName', typed);
            const { ownNames } = store.getState();
            if (ownNames.map(subjectNameKey).includes(subjectNameKey(name))) {
                throw new Error(`You already have ${name}.`);
            }
            if (ownNames.length >= room) {
                throw new Error(
                    'That’s the most you can have. Remove one first.'
                );
            }
            store.setState({ ownNames: [...ownNames, name] });
        },
        removeOwnName: (name: string) =>
            store.setState(({ ownNames }) => ({
                ownNames: ownNames.filter((other) => other !== name),
            })),
    };
}
