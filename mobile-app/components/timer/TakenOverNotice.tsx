import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import type { SessionLink, TakenOverNews } from '@/viewModels';

export function TakenOverNotice({
    session,
    onKeep,
    onOpen,
    ...notice
}: TakenOverNews & { onOpen?(session: SessionLink): void }) {
    return (
        <Notice
            {...notice}
            icon="cellphone-link"
            onPress={session && onOpen ? () => onOpen(session) : undefined}
        >
            {onKeep && (
                <Button
                    kind="secondary"
                    title="I kept studying here"
                    onPress={onKeep}
                />
            )}
        </Notice>
    );
}
