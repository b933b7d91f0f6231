import { Blank } from '@/components/kit/Blank';
import { Button } from '@/components/kit/Button';
import { Cover } from '@/components/kit/Cover';
import { Page } from '@/components/kit/Page';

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
