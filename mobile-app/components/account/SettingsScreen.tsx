import { type ThemeChoice, THEMES } from '@study-timer-friends/rules';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Column, Columns } from '@/components/kit/Columns';
import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { Group, GroupHeading } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Segments } from '@/components/kit/Segments';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { TextSheet } from '@/components/kit/TextSheet';
import { ShieldPicker } from '@/device/appShield/ShieldPicker';
import { SHARING_KEYS, SHARING_NAMES, type SharingKey } from '@/wording';

import { DeleteAccountRow } from './DeleteAccountRow';

const THEME_TITLES: Record<ThemeChoice, string> = {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
};
const THEME_OPTIONS = THEMES.map((value) => ({
    value,
    title: THEME_TITLES[value],
}));

const SHARING_DETAILS: Record<SharingKey, string> = {
    sharePresence: 'Squads see your live dot and running time.',
    shareTotals: 'Squads see your hours this week.',
    shareLeaderboards:
        'Your division sees your points. People who list one of your subjects see your time in it, which can hint at your state and year. Off, you still earn your tier.',
};

interface Props {
    email: string;
    nickname: string;
    studiesText: string;
    subjectsTitle: string;
    subjectCount: number;
    sharing: Record<SharingKey, boolean>;
    sharingWaits: boolean;
    theme: ThemeChoice;
    notifications: {
        title: string;
        on: boolean;
        footnote: string;
        onChange(on: boolean): void;
        onAllow: (() => void) | null;
    };
    blocking: {
        unavailableReason: string | null;
        on: boolean;
        footnote: string;
        picking: boolean;
        onChange(on: boolean): void;
        onPick(): void;
        onPicked(): void;
    };
    /** A row that would lead to an empty screen is left out. */
    hasBlocked: boolean;
    hasUnsynced: boolean;
    hasFaults: boolean;
    signOutWarning: string;
    exportSheet(onClose: () => void): ReactNode;
    onNickname(nickname: string): Promise<void>;
    onSharing(key: SharingKey, on: boolean): void;
    onTheme(theme: ThemeChoice): void;
    onSignOut(): Promise<void>;
    onSignOutOthers(): Promise<void>;
    onDeleteAccount(): Promise<void>;
    onEditStudies(): void;
    onEditSubjects(): void;
    onOpen(
        screen: 'Exams' | 'Blocked' | 'Privacy' | 'Sync' | 'Log' | 'Credits'
    ): void;
}

function AppBlocking({ blocking }: Pick<Props, 'blocking'>) {
    if (blocking.unavailableReason) return null;
    return (
        <View>
            <Group title="App blocking" footnote={blocking.footnote}>
                <SwitchRow
                    icon="cellphone-lock"
                    title="Block apps while timing"
                    on={blocking.on}
                    onChange={blocking.onChange}
                />
                <Row
                    icon="apps"
                    title="Choose apps"
                    onPress={blocking.onPick}
                />
            </Group>
            {blocking.picking && <ShieldPicker onClose={blocking.onPicked} />}
        </View>
    );
}

export function SettingsScreen({ notifications, onOpen, ...props }: Props) {
    const [renaming, setRenaming] = useState(false);
    const [exporting, setExporting] = useState(false);
    return (
        <Page columns>
            <Columns>
                <Column>
                    <Group footnote={`Signed in as ${props.email}`}>
                        <Row
                            icon="account-outline"
                            title="Nickname"
                            value={props.nickname}
                            onPress={() => setRenaming(true)}
                        />
                        <Row
                            icon="school-outline"
                            title="Studies"
                            detail={props.studiesText}
                            onPress={props.onEditStudies}
                        />
                        <Row
                            icon="book-outline"
                            title={props.subjectsTitle}
                            value={String(props.subjectCount)}
                            onPress={props.onEditSubjects}
                        />
                        <Row
                            icon="calendar-clock-outline"
                            title="Exams"
                            onPress={() => onOpen('Exams')}
                        />
                    </Group>
                    <Group
                        title="Sharing"
                        footnote={
                            props.sharingWaits
                                ? 'Your change is waiting to sync, and takes effect once it has.'
                                : 'Your e-mail, school, plans, notes and single sessions are always private.'
                        }
                    >
                        {SHARING_KEYS.map((key) => (
                            <SwitchRow
                                key={key}
                                title={SHARING_NAMES[key]}
                                detail={SHARING_DETAILS[key]}
                                on={props.sharing[key]}
                                onChange={(on) => props.onSharing(key, on)}
                            />
                        ))}
                        {props.hasBlocked && (
                            <Row
                                title="Blocked people"
                                onPress={() => onOpen('Blocked')}
                            />
                        )}
                        <Row
                            title="Privacy"
                            onPress={() => onOpen('Privacy')}
                        />
                    </Group>
                </Column>
                <Column>
                    <AppBlocking blocking={props.blocking} />
                    <View style={layout.stack}>
                        <GroupHeading title="Theme" />
                        <Segments
                            label="Theme"
                            options={THEME_OPTIONS}
                            value={props.theme}
                            onChange={props.onTheme}
                        />
                    </View>
                    <Group
                        title="Notifications"
                        footnote={notifications.footnote}
                    >
                        <SwitchRow
                            icon="bell-outline"
                            title={notifications.title}
                            on={notifications.on}
                            onChange={notifications.onChange}
                        />
                        {notifications.onAllow && (
                            <Row
                                icon="cog-outline"
                                title="Allow notifications"
                                onPress={notifications.onAllow}
                            />
                        )}
                    </Group>
                    <Group
                        footnote={props.blocking.unavailableReason ?? undefined}
                    >
                        {props.hasUnsynced && (
                            <Row
                                icon="cloud-sync-outline"
                                title="Sync"
                                onPress={() => onOpen('Sync')}
                            />
                        )}
                        {props.hasFaults && (
                            <Row
                                icon="text-box-outline"
                                title="Log"
                                onPress={() => onOpen('Log')}
                            />
                        )}
                        <Row
                            icon="export-variant"
                            title="Export your data"
                            onPress={() => setExporting(true)}
                        />
                        <Row
                            icon="information-outline"
                            title="Data credits"
                            onPress={() => onOpen('Credits')}
                        />
                    </Group>
                    <Group>
                        <DestructiveRow
                            icon="logout"
                            title="Sign out"
                            confirmation={{
                                title: 'Sign out?',
                                description: props.signOutWarning,
                                actionTitle: 'Sign out',
                                action: props.onSignOut,
                            }}
                        />
                        <DestructiveRow
                            icon="devices"
                            title="Sign out other devices"
                            confirmation={{
                                title: 'Sign out your other devices?',
                                description:
                                    'You stay signed in here. Anything that they haven’t sent waits until you sign in there again.',
                                actionTitle: 'Sign them out',
                                action: props.onSignOutOthers,
                            }}
                        />
                        <DeleteAccountRow
                            exportSheet={props.exportSheet}
                            onDelete={props.onDeleteAccount}
                        />
                    </Group>
                </Column>
            </Columns>
            {exporting && props.exportSheet(() => setExporting(false))}
            {renaming && (
                <TextSheet
                    title="Change nickname"
                    kind="nickname"
                    label="Nickname"
                    initial={props.nickname}
                    actionTitle="Save"
                    onSubmit={props.onNickname}
                    onClose={() => setRenaming(false)}
                />
            )}
        </Page>
    );
}
