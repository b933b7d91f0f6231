import { displayInviteCode } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { TextSheet } from '@/components/kit/TextSheet';
import type { Load, Person, SafetyActions } from '@/viewModels';

import { type MemberLine, MemberRow } from './MemberRow';
import { type PersonAction, PersonMenu } from './PersonMenu';
import { AddedNotice, BlockedNotice } from './SquadNotices';

interface SquadData {
    name: string;
    inviteCode: string;
    admin: boolean;
    pending: boolean;
    addedBy: Person | null;
    blockedCount: number;
    lastMember: boolean;
    members: MemberLine[];
}

interface Actions {
    live: boolean;
    safety: SafetyActions;
    onCheer(person: Person): void;
    onStay(): void;
    onInvite(): Promise<void>;
    onRename(name: string): Promise<unknown>;
    onAddMember(nickname: string): Promise<unknown>;
    onMakeAdmin(person: Person): Promise<unknown>;
    onRemove(person: Person): Promise<unknown>;
    onRemoveBlocked(): Promise<unknown>;
    onLeave(): Promise<unknown>;
}

function adminActions(member: MemberLine, actions: Actions): PersonAction[] {
    const promote: PersonAction = {
        icon: 'shield-account-outline',
        harmless: true,
        menuTitle: 'Make admin',
        title: `Make ${member.nickname} an admin?`,
        description: 'Admins can rename the squad, and add or remove anyone.',
        actionTitle: 'Make admin',
        action: () => actions.onMakeAdmin(member),
    };
    const remove: PersonAction = {
        icon: 'account-remove-outline',
        menuTitle: 'Remove',
        title: `Remove ${member.nickname}?`,
        description: 'They lose access at once, and the invite code changes.',
        actionTitle: 'Remove',
        action: () => actions.onRemove(member),
    };
    return member.admin || member.pending ? [remove] : [promote, remove];
}

function Members({ squad, ...actions }: Actions & { squad: SquadData }) {
    const [sheet, setSheet] = useState<MemberLine | 'add' | 'rename' | null>(
        null
    );
    const close = () => setSheet(null);
    return (
        <>
            {squad.pending && (
                <AddedNotice
                    addedBy={squad.addedBy}
                    safety={actions.safety}
                    onStay={actions.onStay}
                />
            )}
            {squad.blockedCount > 0 && (
                <BlockedNotice
                    count={squad.blockedCount}
                    onRemove={squad.admin ? actions.onRemoveBlocked : undefined}
                />
            )}
            <Group footnote="Anyone with the link or the code can join.">
                <Row
                    icon="link-variant"
                    title="Invite"
                    value={displayInviteCode(squad.inviteCode)}
                    endIcon="export-variant"
                    onPress={actions.onInvite}
                />
                {squad.admin && (
                    <Row
                        icon="account-plus-outline"
                        title="Add member"
                        onPress={() => setSheet('add')}
                    />
                )}
            </Group>
            <Group
                title="Members"
                footnote={
                    actions.live
                        ? undefined
                        : 'Reconnecting. Until then, who’s studying can’t be shown.'
                }
            >
                {squad.members.map((member) => (
                    <MemberRow
                        key={member.userId}
                        member={member}
                        onCheer={() => actions.onCheer(member)}
                        onMenu={() => setSheet(member)}
                    />
                ))}
            </Group>
            {squad.admin && (
                <Group>
                    <Row
                        icon="pencil-outline"
                        title="Rename"
                        onPress={() => setSheet('rename')}
                    />
                </Group>
            )}
            <Group>
                <DestructiveRow
                    icon="exit-to-app"
                    title="Leave squad"
                    confirmation={{
                        title: `Leave ${squad.name}?`,
                        description: squad.lastMember
                            ? 'You’re its last member, so the squad will be deleted for good.'
                            : 'You can come back only with an invite.',
                        actionTitle: 'Leave',
                        action: actions.onLeave,
                    }}
                />
            </Group>
            {sheet === 'add' && (
                <TextSheet
                    title="Add member"
                    description="They share nothing with the squad until they choose to stay."
                    kind="nickname"
                    label="Their nickname"
                    actionTitle="Add"
                    onSubmit={actions.onAddMember}
                    onClose={close}
                    extraAction={
                        <Button
                            kind="secondary"
                            title="Send an invite link instead"
                            // Not before: iOS would close the share sheet with it.
                            onPress={() => void actions.onInvite().then(close)}
                        />
                    }
                />
            )}
            {sheet === 'rename' && (
                <TextSheet
                    title="Rename squad"
                    kind="squadName"
                    label="Squad name"
                    initial={squad.name}
                    actionTitle="Save"
                    onSubmit={actions.onRename}
                    onClose={close}
                />
            )}
            {sheet !== null && typeof sheet === 'object' && (
                <PersonMenu
                    person={sheet}
                    safety={actions.safety}
                    extraActions={
                        squad.admin ? adminActions(sheet, actions) : []
                    }
                    onClose={close}
                />
            )}
        </>
    );
}

interface Props extends Actions {
    squad: SquadData | null;
    load: Load;
    onBack(): void;
}

export function SquadDetailScreen({ squad, load, onBack, ...actions }: Props) {
    return (
        <Page>
            <Loaded load={load}>
                {squad ? (
                    <Members squad={squad} {...actions} />
                ) : (
                    <EmptyState
                        icon="account-off-outline"
                        title="You’re no longer in this squad"
                    >
                        <Button title="Back to squads" onPress={onBack} />
                    </EmptyState>
                )}
            </Loaded>
        </Page>
    );
}
