import { useDebounced } from '@/hooks/useDebounced';
import type { SyncState } from '@/viewModels';
import { counted } from '@/wording';

import { Notice } from './Notice';

// On a good connection a session has synced before it is worth a mention.
const WORTH_MENTIONING_MS = 1500;

interface Props {
    sync: SyncState;
    onOpen(): void;
}

export function StorageNotice() {
    return (
        <Notice
            icon="alert-outline"
            title="This device can’t save"
            detail="Its storage may be full. Keep the app open and online until you finish."
        />
    );
}

export function SyncNotice({ sync, onOpen }: Props) {
    const { offline, waitingSessions, refused } = sync;
    const lingering = useDebounced(waitingSessions > 0, WORTH_MENTIONING_MS);
    if (sync.storageFailing) return <StorageNotice />;
    if (refused > 0) {
        return (
            <Notice
                icon="alert-circle-outline"
                title={`${counted(refused, 'change')} couldn’t be saved`}
                detail="See why, and try again."
                onPress={onOpen}
            />
        );
    }
    if (waitingSessions > 0 && (offline || lingering)) {
        return (
            <Notice
                icon="cloud-upload-outline"
                title={`${counted(waitingSessions, 'session')} waiting to sync`}
                detail="Safe on this device, and sent once you’re online."
                onPress={onOpen}
            />
        );
    }
    if (!offline) return null;
    return (
        <Notice
            icon="cloud-off-outline"
            title="You’re offline"
            detail="The timer works as usual. Sessions sync later."
        />
    );
}
