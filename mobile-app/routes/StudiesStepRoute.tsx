import {
    CommonActions,
    type NavigationAction,
    useFocusEffect,
    useIsFocused,
    usePreventRemove,
} from '@react-navigation/native';
import {
    type PropsWithChildren,
    useCallback,
    useEffect,
    useState,
} from 'react';

import { UnsavedSheet } from '@/components/studies/UnsavedSheet';
import { useBackButton } from '@/hooks/useBackButton';
import { useStudiesPlace } from '@/screenData/studies/place';
import type { StudiesStep } from '@/stores/studies/studiesDraft';

import { stackToResume } from './appAddresses';
import type { AppRoute } from './params';

function TakesBack({ onBack }: { onBack(): void }) {
    useBackButton(onBack);
    return null;
}

/** Around each step: keeps the user's place in onboarding, and asks before Settings loses a change. */
export function StudiesStepRoute({
    navigation,
    route,
    children,
}: PropsWithChildren<AppRoute<StudiesStep>>) {
    const { draftToResume, noteStep, hasUnsaved, isUnsavedNow, discard } =
        useStudiesPlace();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    const isFocused = useIsFocused();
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

    const guards = isFirst && hasUnsaved;
    usePreventRemove(guards, ({ data: { action } }) =>
        isUnsavedNow() ? setLeaving(action) : navigation.dispatch(action)
    );
    return (
        <>
            {children}
            {guards && isFocused && <TakesBack onBack={navigation.goBack} />}
            {leaving && (
                <UnsavedSheet
                    onKeep={() => setLeaving(null)}
                    onDiscard={() => {
                        setLeaving(null);
                        discard();
                        navigation.dispatch(leaving);
                    }}
                />
            )}
        </>
    );
}
