import { ExportSheet } from '@/components/account/ExportSheet';
import { FaultLogScreen } from '@/components/account/FaultLogScreen';
import { PrivacyScreen } from '@/components/account/PrivacyScreen';
import { SettingsScreen } from '@/components/account/SettingsScreen';
import { SuspendedScreen } from '@/components/account/SuspendedScreen';
import { SyncQueueScreen } from '@/components/account/SyncQueueScreen';
import { BlockedPeopleScreen } from '@/components/squads/BlockedPeopleScreen';
import { CreditsScreen } from '@/components/studies/CreditsScreen';
import { useAccountContact } from '@/screenData/account/contact';
import { useExportData } from '@/screenData/account/export';
import { useFaultLogData } from '@/screenData/account/log';
import { useCreditsData, useSettingsData } from '@/screenData/account/settings';
import { useSuspendedData } from '@/screenData/account/suspended';
import { useSyncQueueData } from '@/screenData/account/syncState';
import { useBlockedPeopleData } from '@/screenData/squads/safety';

import type { AppRoute } from './params';

function ExportRoute({ onClose }: { onClose(): void }) {
    return <ExportSheet {...useExportData()} onClose={onClose} />;
}

const exportSheet = (onClose: () => void) => <ExportRoute onClose={onClose} />;

export function SettingsRoute({ navigation }: AppRoute<'Settings'>) {
    const data = useSettingsData((step) => navigation.navigate(step));
    return (
        <SettingsScreen
            {...data}
            exportSheet={exportSheet}
            onOpen={(screen) => navigation.navigate(screen)}
        />
    );
}

export function BlockedRoute() {
    return <BlockedPeopleScreen {...useBlockedPeopleData()} />;
}

export function PrivacyRoute() {
    return <PrivacyScreen contact={useAccountContact()} />;
}

export function SyncRoute() {
    return <SyncQueueScreen {...useSyncQueueData()} />;
}

export function CreditsRoute() {
    return <CreditsScreen {...useCreditsData()} />;
}

export function LogRoute() {
    return <FaultLogScreen {...useFaultLogData()} />;
}

export function SuspendedRoute() {
    return (
        <SuspendedScreen {...useSuspendedData()} exportSheet={exportSheet} />
    );
}
