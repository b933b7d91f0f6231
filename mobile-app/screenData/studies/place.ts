import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile } from '@/api/resources/account/queries';
import type { StoredDraft, StudiesStep } from '@/stores/studies/studiesDraft';

import { hasChanges } from './answers';
import { fillDraft } from './studiesDraft';

const isUnsaved = (draft: StoredDraft) =>
    draft.openedWith.segment !== null && hasChanges(draft.openedWith, draft);

/** Where the user is in their studies' steps, and whether leaving them would lose anything. */
export function useStudiesPlace() {
    const account = useAccount();
    const { studiesDraft } = account;
    const isOnboarding = useProfile().segment === null;
    // As the app was left, before any step has said that it is showing.
    const [draftToResume] = useState(() =>
        isOnboarding ? studiesDraft.getState() : null
    );
    return {
        draftToResume,
        noteStep: useCallback(
            (step: StudiesStep) => {
                if (isOnboarding) studiesDraft.setState({ step });
            },
            [isOnboarding, studiesDraft]
        ),
        hasUnsaved: useStore(studiesDraft, isUnsaved),
        /** For just after a save, which the last render may not have seen. */
        isUnsavedNow: () => isUnsaved(studiesDraft.getState()),
        discard: () => fillDraft(account),
    };
}
