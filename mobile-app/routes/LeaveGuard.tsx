import {
    type NavigationAction,
    useIsFocused,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

import { UnsavedSheet } from '@/components/kit/UnsavedSheet';
import { useBackButton } from '@/hooks/useBackButton';

interface Props {
    hasUnsaved: boolean;
    /** Saving leaves the screen before it has rendered again. */
    isUnsavedNow(): boolean;
    onDiscard?(): void;
}

function TakesBack({ onBack }: { onBack(): void }) {
    useBackButton(onBack);
    return null;
}

/** Asks before Back, Escape or the rail loses a screen's changes. */
export function LeaveGuard({ hasUnsaved, isUnsavedNow, onDiscard }: Props) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);

    usePreventRemove(hasUnsaved, ({ data: { action } }) =>
        isUnsavedNow() ? setLeaving(action) : navigation.dispatch(action)
    );

    return (
        <>
            {hasUnsaved && isFocused && (
                <TakesBack onBack={navigation.goBack} />
            )}
            {leaving && (
                <UnsavedSheet
                    onKeep={() => setLeaving(null)}
                    onDiscard={() => {
                        setLeaving(null);
                        onDiscard?.();
                        navigation.dispatch(leaving);
                    }}
                />
            )}
        </>
    );
}
