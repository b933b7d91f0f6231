import { BlockedPeople } from '@/components/screens/BlockedPeople';
import { Credits } from '@/components/screens/Credits';
import { FaultLog } from '@/components/screens/FaultLog';
import { Privacy } from '@/components/screens/Privacy';
import { Settings } from '@/components/screens/Settings';
import { SyncQueue } from '@/components/screens/SyncQueue';
import { useAccountContact } from '@/screenData/contact';
import { useFaultLogData } from '@/screenData/log';
import { useBlockedPeopleData } from '@/screenData/safety';
import { useCreditsData, useSettingsData } from '@/screenData/settings';
import { useSyncQueueData } from '@/screenData/syncState';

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
