import { Button } from '@/components/kit/Button';
import { Problem } from '@/components/kit/Field';
import { Text } from '@/components/kit/Text';
import { useSubmit } from '@/hooks/useSubmit';
import type { Load } from '@/viewModels';
import { counted } from '@/wording';

export interface FileData {
    load: Load;
    /** Changes on this device that the server, and so the file, does not have. */
    unsent: number;
    onShare(): Promise<void>;
}

/** Hands over a file from the server once it has come, or says why it has not. */
export function FileButton({
    title,
    load,
    unsent,
    onShare,
}: FileData & { title: string }) {
    const { submit, busy, error } = useSubmit(onShare);
    if (!load.hasData && load.failure) {
        return (
            <>
                <Problem message={load.failure.message} />
                <Button
                    kind="secondary"
                    title="Retry"
                    busy={load.busy}
                    onPress={load.retry}
                />
            </>
        );
    }
    return (
        <>
            {unsent > 0 && (
                <Text size="footnote" tone="caution" centred>
                    It may leave out {counted(unsent, 'change')} still waiting
                    to sync.
                </Text>
            )}
            <Problem message={error} />
            <Button
                title={title}
                icon="export-variant"
                busy={busy || !load.hasData}
                onPress={submit}
            />
        </>
    );
}
