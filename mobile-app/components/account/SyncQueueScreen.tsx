import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';

interface Change {
    key: string;
    title: string;
}

interface Props {
    waiting: Change[];
    refused: (Change & {
        reason: string;
        /** Null when it would only be refused again. */
        retry: (() => void) | null;
        abandon(): void;
    })[];
}

export function SyncQueueScreen({ waiting, refused }: Props) {
    return (
        <Page>
            {waiting.length + refused.length === 0 && (
                <EmptyState
                    icon="cloud-check-outline"
                    title="Everything is synced"
                    description="Whatever you do offline waits here until you’re back online."
                />
            )}
            {refused.map((change) => (
                <Group key={change.key}>
                    <Row
                        icon="alert-circle-outline"
                        title={change.title}
                        detail={change.reason}
                    />
                    {change.retry && (
                        <Row
                            icon="refresh"
                            tone="link"
                            title="Try again"
                            onPress={change.retry}
                        />
                    )}
                    <DestructiveRow
                        icon="trash-can-outline"
                        title="Give up"
                        confirmation={{
                            title: 'Give up this change?',
                            description: change.title,
                            actionTitle: 'Give up',
                            action: change.abandon,
                        }}
                    />
                </Group>
            ))}
            {waiting.length > 0 && (
                <Group
                    title="Waiting to sync"
                    footnote="Safe on this device. Sessions earn points if they sync before their week ends."
                >
                    {waiting.map(({ key, title }) => (
                        <Row
                            key={key}
                            icon="cloud-upload-outline"
                            title={title}
                        />
                    ))}
                </Group>
            )}
        </Page>
    );
}
