import { CommonActions, useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, useCallback, useEffect } from 'react';

import { useStudiesPlace } from '@/screenData/studies/place';
import type { StudiesStep } from '@/stores/studies/studiesDraft';

import { stackToResume } from './appAddresses';
import { LeaveGuard } from './LeaveGuard';
import type { AppRoute } from './params';

/** Around each step: keeps the user's place in onboarding, and asks before Settings loses a change. */
export function StudiesStepRoute({
    navigation,
    route,
    children,
}: PropsWithChildren<AppRoute<StudiesStep>>) {
    const { draftToResume, noteStep, hasUnsaved, isUnsavedNow, discard } =
        useStudiesPlace();

    const { routes } = navigation.getState();
    const isFirst =
        routes[routes.findIndex(({ key }) => key === route.key) - 1]?.name ===
        'Settings';

    useEffect(() => {
        const steps = draftToResume ? stackToResume(draftToResume) : [];
        // An address that names a later step has opened it already.
        if (steps.length > 1 && navigation.getState().routes.length === 1)
            navigation.dispatch(
                CommonActions.reset({ index: steps.length - 1, routes: steps })
            );
    }, [navigation, draftToResume]);
    useFocusEffect(
        useCallback(() => noteStep(route.name), [noteStep, route.name])
    );

    return (
        <>
            {children}
            <LeaveGuard
                hasUnsaved={isFirst && hasUnsaved}
                isUnsavedNow={isUnsavedNow}
                onDiscard={discard}
            />
        </>
    );
}
