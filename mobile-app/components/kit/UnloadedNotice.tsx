import type { Load } from '@/viewModels';

import { Group } from './Group';
import { Staleness } from './Loaded';
import { Row } from './Row';

interface Props {
    what: string;
    load: Load;
}

/** Stands beside figures that may leave out study from elsewhere. */
export function UnloadedRow({ what, load }: Props) {
    return (
        <Row
            icon="cloud-question-outline"
            title={`${what} hasn’t loaded`}
            detail="Only new study on this device is shown."
            endIcon="refresh"
            onPress={load.retry}
        />
    );
}

/** For content that is shown even when only this device's part of it is known. */
export function UnloadedNotice({ what, load }: Props) {
    if (load.hasData || !load.failure) return <Staleness load={load} />;
    return (
        <Group>
            <UnloadedRow what={what} load={load} />
        </Group>
    );
}
