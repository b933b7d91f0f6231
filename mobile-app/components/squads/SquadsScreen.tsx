import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/kit/Avatar';
import { Badge } from '@/components/kit/Badge';
import { Button } from '@/components/kit/Button';
import { LiveDot } from '@/components/kit/Dots';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { TextSheet } from '@/components/kit/TextSheet';
import type { Load } from '@/viewModels';
import { counted } from '@/wording';

import { JoinSheet } from './JoinSheet';

interface SquadLine {
    id: string;
    name: string;
    memberCount: number;
    studyingCount: number;
    pending: boolean;
}

interface Props {
    squads: SquadLine[];
    load: Load;
    onCreate(name: string): Promise<void>;
    onJoin(inviteCode: string): Promise<void>;
    onOpen(id: string): void;
}

export function SquadsScreen({ squads, load, ...props }: Props) {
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
                                lead={<Avatar name={squad.name} />}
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
                                    {squad.pending && (
                                        <Badge
                                            title="You were added"
                                            tone="caution"
                                        />
                                    )}
                                </View>
                            </Row>
                        ))}
                    </Group>
                )}
            </Loaded>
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
