import type { IconName } from './Appearance';
import { Row } from './Row';
import { IconTap } from './Tap';

export interface Offer {
    title: string;
    detail: string;
    /** Missing where the user can only take it up outside the app. */
    onPress?(): void;
    onDismiss(): void;
}

export function OfferRow({ onDismiss, ...row }: Offer & { icon: IconName }) {
    return (
        <Row
            {...row}
            wideLead
            tail={
                <IconTap
                    icon="close"
                    label={`Dismiss: ${row.title}`}
                    onPress={onDismiss}
                />
            }
        />
    );
}
