import { FaultLog } from '@/components/account/FaultLogScreen';
import { Privacy } from '@/components/account/PrivacyScreen';
import { Settings } from '@/components/account/SettingsScreen';
import { Suspended } from '@/components/account/SuspendedScreen';
import { SyncQueue } from '@/components/account/SyncQueueScreen';
import { BlockedPeople } from '@/components/squads/BlockedPeopleScreen';
import { Credits } from '@/components/studies/CreditsScreen';
import { useAccountContact } from '@/screenData/account/contact';
import { useFaultLogData } from '@/screenData/account/log';
import { useCreditsData, useSettingsData } from '@/screenData/account/settings';
import { useSuspendedData } from '@/screenData/account/suspended';
import { useSyncQueueData } from '@/screenData/account/syncState';
import { useBlockedPeopleData } from '@/screenData/squads/safety';

import type { AppRoute } from './params';

export function SettingsRoute({ navigation }: AppRoute<'Settings'>) {
    const data = useSettingsData((step) => navigation.navigate(step));
    return (
        <Settings {...data} onOpen={(screen) => navigation.navigate(screen)} />
    );
}

export function BlockedRoute() {
    return <BlockedPeople {...useBlockedPeopleData()} />;
}

export function PrivacyRoute() {
    return <Privacy contact={useAccountContact()} />;
}

export function SyncRoute() {
    return <SyncQueue {...useSyncQueueData()} />;
}

export function CreditsRoute() {
    return <Credits {...useCreditsData()} />;
}

export function LogRoute() {
    return <FaultLog {...useFaultLogData()} />;
}

export function SuspendedRoute() {
    return <Suspended {...useSuspendedData()} />;
}
