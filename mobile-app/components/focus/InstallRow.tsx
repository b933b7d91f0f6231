import { Row } from '@/components/Row';
import { IconTap } from '@/components/Tap';

export interface InstallHint {
    title: string;
    detail: string;
    /** Missing where only the browser's own menu can install. */
    onInstall?(): void;
    onDismiss(): void;
}

export function InstallRow({ onInstall, onDismiss, ...words }: InstallHint) {
    return (
        <Row
            {...words}
            wideLead
            icon="cellphone-arrow-down"
            onPress={onInstall}
            tail={
                <IconTap
                    icon="close"
                    label={`Dismiss: ${words.title}`}
                    onPress={onDismiss}
                />
            }
        />
    );
}
