import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';

interface Props {
    onRetry(): void;
    onCopyLog(): void;
}

export function CrashedScreen({ onRetry, onCopyLog }: Props) {
    return (
        <OverlayPage>
            <Page>
                <EmptyState
                    icon="alert-circle-outline"
                    title="Something went wrong"
                    description="Your sessions are safe, and a running timer is still counting."
                >
                    <Button title="Retry" onPress={onRetry} />
                    <Button kind="plain" title="Copy log" onPress={onCopyLog} />
                </EmptyState>
            </Page>
        </OverlayPage>
    );
}
