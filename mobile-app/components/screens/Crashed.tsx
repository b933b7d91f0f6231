import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Cover } from '@/components/Cover';
import { Page } from '@/components/Page';

interface Props {
    onRetry(): void;
    onCopyLog(): void;
}

export function Crashed({ onRetry, onCopyLog }: Props) {
    return (
        <Cover>
            <Page>
                <Blank
                    icon="alert-circle-outline"
                    title="Something went wrong"
                    description="Your sessions are safe, and a running timer is still counting."
                >
                    <Button title="Retry" onPress={onRetry} />
                    <Button kind="plain" title="Copy log" onPress={onCopyLog} />
                </Blank>
            </Page>
        </Cover>
    );
}
