import { Notice } from '@/components/kit/Notice';
import { useLasting } from '@/hooks/useLasting';
import type { SyncState } from '@/viewModels';
import { counted } from '@/wording';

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

const OUTAGES = {
    offline: {
        icon: 'cloud-off-outline',
        title: 'You’re offline',
        waiting: 'Safe on this device, and sent once you’re online.',
    },
    server: {
        icon: 'cloud-alert-outline',
        title: 'The server is having trouble',
        waiting:
            'Safe on this device. The server is having trouble, so the app keeps trying.',
    },
} as const;

function ConnectionNotice({ sync, onOpen }: Props) {
    const { waitingSessions } = sync;
    const outage = sync.outage && OUTAGES[sync.outage];
    const waits = useLasting(
        waitingSessions > 0,
        WORTH_MENTIONING_MS,
        !!outage
    );
    if (waits) {
        return (
            <Notice
                icon="cloud-upload-outline"
                title={`${counted(waitingSessions, 'session')} waiting to sync`}
                detail={
                    outage?.waiting ??
                    'Safe on this device. The app keeps trying.'
                }
                onPress={onOpen}
            />
        );
    }
    if (!outage) return null;
    return (
        <Notice
            icon={outage.icon}
            title={outage.title}
            detail="The timer works as usual. Sessions sync later."
        />
    );
}

export function SyncNotice({ sync, onOpen }: Props) {
    // It stands alone, since the others say that the user's sessions are safe here.
    if (sync.storageFailing) return <StorageNotice />;
    return (
        <>
            {sync.refused > 0 && (
                <Notice
                    icon="alert-circle-outline"
                    title={`${counted(sync.refused, 'change')} couldn’t be saved`}
                    detail="See which, and why."
                    onPress={onOpen}
                />
            )}
            <ConnectionNotice sync={sync} onOpen={onOpen} />
        </>
    );
}
