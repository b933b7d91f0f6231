import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import type { Load, Person, SafetyActions } from '@/viewModels';

import { PersonAvatar } from './PersonAvatar';
import { PersonMenu } from './PersonMenu';

interface Props {
    people: Person[];
    load: Load;
    safety: SafetyActions;
    onUnblock(person: Person): Promise<unknown>;
}

export function BlockedPeopleScreen({
    people,
    load,
    safety,
    onUnblock,
}: Props) {
    const [unblocking, setUnblocking] = useState<Person | null>(null);
    const [reporting, setReporting] = useState<Person | null>(null);
    return (
        <Page>
            <Loaded load={load}>
                {people.length === 0 ? (
                    <EmptyState
                        icon="account-cancel-outline"
                        title="Nobody is blocked"
                        description="Block or report anyone from the ⋯ menu beside their name."
                    />
                ) : (
                    <Group>
                        {people.map((person) => (
                            <View key={person.userId}>
                                <Row
                                    lead={<PersonAvatar person={person} />}
                                    title={person.nickname}
                                />
                                <View style={layout.line}>
                                    <Button
                                        kind="destructive"
                                        title="Report"
                                        onPress={() => setReporting(person)}
                                        style={layout.fill}
                                    />
                                    <Button
                                        kind="plain"
                                        title="Unblock"
                                        onPress={() => setUnblocking(person)}
                                        style={layout.fill}
                                    />
                                </View>
                            </View>
                        ))}
                    </Group>
                )}
            </Loaded>
            {unblocking && (
                <ConfirmSheet
                    harmless
                    title={`Unblock ${unblocking.nickname}?`}
                    description="You’ll see each other on boards and in squads again, and they can add you."
                    actionTitle="Unblock"
                    action={() => onUnblock(unblocking)}
                    onClose={() => setUnblocking(null)}
                />
            )}
            {reporting && (
                <PersonMenu
                    firstStep="report"
                    person={reporting}
                    safety={safety}
                    onClose={() => setReporting(null)}
                />
            )}
        </Page>
    );
}
