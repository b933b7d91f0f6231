import { displayInviteCode } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Column, Columns } from '@/components/kit/Columns';
import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { TextSheet } from '@/components/kit/TextSheet';
import { useIsWide } from '@/hooks/windowShape';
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
    runByBlocked: boolean;
    blockedRemovable: boolean;
    mustNameAdmin: boolean;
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
    onDemote(person: Person): Promise<unknown>;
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
        description:
            'Admins can rename the squad, add people, and remove anyone but an earlier admin.',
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
    const demote: PersonAction = {
        icon: 'shield-off-outline',
        menuTitle: 'End admin rights',
        title: `End ${member.nickname}’s admin rights?`,
        description: 'They stay in the squad.',
        actionTitle: 'End admin rights',
        action: () => actions.onDemote(member),
    };
    if (!member.removable) return [];
    return member.pending
        ? [remove]
        : [member.admin ? demote : promote, remove];
}

function Members({
    squad,
    onMenu,
    ...actions
}: Actions & { squad: SquadData; onMenu(person: Person): void }) {
    const [sheet, setSheet] = useState<'add' | 'rename' | null>(null);
    const close = () => setSheet(null);
    const isWide = useIsWide();

    const invite = !squad.pending && (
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
    );

    return (
        <>
            <Columns>
                <Column>
                    {squad.pending && (
                        <AddedNotice
                            addedBy={squad.addedBy}
                            onStay={actions.onStay}
                            onMenu={onMenu}
                        />
                    )}
                    {squad.blockedCount > 0 && (
                        <BlockedNotice
                            count={squad.blockedCount}
                            runs={squad.runByBlocked}
                            onRemove={
                                squad.blockedRemovable
                                    ? actions.onRemoveBlocked
                                    : undefined
                            }
                        />
                    )}
                    {!isWide && invite}
                    <Group
                        title="Members"
                        footnote={
                            actions.live || squad.pending
                                ? undefined
                                : 'Reconnecting. Until then, who’s studying can’t be shown.'
                        }
                    >
                        {squad.members.map((member) => (
                            <MemberRow
                                key={member.userId}
                                member={member}
                                onCheer={() => actions.onCheer(member)}
                                onMenu={() => onMenu(member)}
                            />
                        ))}
                    </Group>
                </Column>
                <Column>
                    {isWide && invite}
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
                        {squad.mustNameAdmin ? (
                            <Row
                                icon="exit-to-app"
                                title="Leave squad"
                                tone="quiet"
                                detail="You’re its only admin. First tap ⋯ beside someone, then Make admin."
                            />
                        ) : (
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
                        )}
                    </Group>
                </Column>
            </Columns>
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
        </>
    );
}

interface Props extends Actions {
    squad: SquadData | null;
    load: Load;
    onBack(): void;
}

export function SquadDetailScreen({ squad, load, onBack, ...actions }: Props) {
    // Kept here, so that a report that is being written outlasts a removal.
    const [menuFor, setMenuFor] = useState<Person | null>(null);
    const member = squad?.members.find(
        ({ userId }) => userId === menuFor?.userId
    );
    return (
        <Page columns={squad !== null}>
            <Loaded load={load}>
                {squad ? (
                    <Members squad={squad} onMenu={setMenuFor} {...actions} />
                ) : (
                    <EmptyState
                        icon="account-off-outline"
                        title="You’re no longer in this squad"
                    >
                        <Button title="Back to squads" onPress={onBack} />
                    </EmptyState>
                )}
            </Loaded>
            {menuFor && (
                <PersonMenu
                    person={menuFor}
                    safety={actions.safety}
                    extraActions={member && adminActions(member, actions)}
                    onClose={() => setMenuFor(null)}
                />
            )}
        </Page>
    );
}
