import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { layout } from '@/components/kit/layout';
import { Notice } from '@/components/kit/Notice';
import type { Person } from '@/viewModels';

interface Props {
    /** Null if that admin is not known. */
    addedBy: Person | null;
    onView(): void;
    onDecline(): void;
    onBlock(person: Person): void;
}

/** Names who it was, and not the squad: a stranger chose those words. */
export function WaitingAdd({ addedBy, onView, onDecline, onBlock }: Props) {
    return (
        <Notice
            icon="account-plus-outline"
            title={`${addedBy?.nickname ?? 'Someone'} added you to a squad`}
        >
            <View style={layout.line}>
                <Button
                    kind="secondary"
                    title="View"
                    onPress={onView}
                    style={layout.grow}
                />
                <Button
                    kind="plain"
                    title="Decline"
                    onPress={onDecline}
                    style={layout.grow}
                />
                {addedBy && (
                    <Button
                        kind="destructive"
                        title="Block"
                        onPress={() => onBlock(addedBy)}
                        style={layout.grow}
                    />
                )}
            </View>
        </Notice>
    );
}
