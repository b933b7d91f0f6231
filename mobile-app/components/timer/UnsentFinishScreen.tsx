import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';

/** In place of the summary of another device's timer, until the server has saved it. */
export function UnsentFinishScreen({
    timeText,
    onDone,
}: {
    timeText: string;
    onDone(): void;
}) {
    return (
        <OverlayPage>
            <Page
                footer={
                    <Button title="Done" shortcut="Escape" onPress={onDone} />
                }
            >
                <EmptyState
                    icon="cloud-sync-outline"
                    title={`Finishing at ${timeText}`}
                    description="Your other device’s timer ends at that time, as soon as this one reaches the server."
                />
            </Page>
        </OverlayPage>
    );
}
