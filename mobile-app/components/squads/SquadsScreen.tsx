import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/kit/Avatar';
import { Button } from '@/components/kit/Button';
import { LiveDot } from '@/components/kit/Dots';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { IconTap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { TextSheet } from '@/components/kit/TextSheet';
import type { Load, Person, SafetyActions } from '@/viewModels';
import { counted } from '@/wording';

import { JoinSheet } from './JoinSheet';
import { PersonAvatar } from './PersonAvatar';
import { PersonMenu } from './PersonMenu';
import { WaitingAdd } from './WaitingAdd';

interface SquadLine {
    id: string;
    name: string;
    memberCount: number;
    studyingCount: number;
    pending: boolean;
    addedBy: Person | null;
}

interface Props {
    squads: SquadLine[];
    /** Added the user this week, to squads that they are no longer in. */
    adders: Person[];
    load: Load;
    safety: SafetyActions;
    onDecline(id: string): void;
    onCreate(name: string): Promise<void>;
    onJoin(inviteCode: string): Promise<void>;
    onOpen(id: string): void;
}

export function SquadsScreen({ load, adders, ...props }: Props) {
    const squads = props.squads.filter(({ pending }) => !pending);
    const adds = props.squads.filter(({ pending }) => pending);
    const [menu, setMenu] = useState<{
        person: Person;
        firstStep?: 'block';
    } | null>(null);
    const [sheet, setSheet] = useState<'create' | 'join' | null>(null);
    const close = () => setSheet(null);
    const footer = (
        <View style={layout.line}>
            <Button
                kind="secondary"
                title="Join"
                onPress={() => setSheet('join')}
                style={layout.fill}
            />
            <Button
                title="Create"
                onPress={() => setSheet('create')}
                style={layout.fill}
            />
        </View>
    );
    return (
        <Page inTab footer={footer}>
            <Loaded load={load}>
                {adds.map(({ id, addedBy }) => (
                    <WaitingAdd
                        key={id}
                        addedBy={addedBy}
                        onView={() => props.onOpen(id)}
                        onDecline={() => props.onDecline(id)}
                        onBlock={(person) =>
                            setMenu({ person, firstStep: 'block' })
                        }
                    />
                ))}
                {squads.length === 0 ? (
                    <EmptyState
                        icon="account-group-outline"
                        title="Study with your friends"
                        description="A squad is private. See who’s studying now, and cheer them on."
                    />
                ) : (
                    <Group>
                        {squads.map((squad) => (
                            <Row
                                key={squad.id}
                                lead={
                                    <Avatar
                                        name={squad.name}
                                        live={squad.studyingCount > 0}
                                    />
                                }
                                title={squad.name}
                                onPress={() => props.onOpen(squad.id)}
                            >
                                <View style={layout.wrappingLine}>
                                    <Text size="footnote" tone="quiet">
                                        {counted(squad.memberCount, 'member')}
                                    </Text>
                                    {squad.studyingCount > 0 && (
                                        <View style={layout.line}>
                                            <LiveDot label="Live" />
                                            <Text
                                                size="footnote"
                                                tone="positive"
                                            >
                                                {squad.studyingCount} studying
                                                now
                                            </Text>
                                        </View>
                                    )}
                                </View>
                            </Row>
                        ))}
                    </Group>
                )}
                {adders.length > 0 && (
                    <Group title="Added you this week">
                        {adders.map((person) => (
                            <Row
                                key={person.userId}
                                lead={<PersonAvatar person={person} />}
                                title={person.nickname}
                                tail={
                                    <IconTap
                                        icon="dots-horizontal"
                                        label={`Options for ${person.nickname}`}
                                        onPress={() => setMenu({ person })}
                                    />
                                }
                            />
                        ))}
                    </Group>
                )}
            </Loaded>
            {menu && (
                <PersonMenu
                    {...menu}
                    safety={props.safety}
                    onClose={() => setMenu(null)}
                />
            )}
            {sheet === 'create' && (
                <TextSheet
                    title="New squad"
                    kind="squadName"
                    label="Squad name"
                    actionTitle="Create squad"
                    onSubmit={props.onCreate}
                    onClose={close}
                />
            )}
            {sheet === 'join' && (
                <JoinSheet onJoin={props.onJoin} onClose={close} />
            )}
        </Page>
    );
}
