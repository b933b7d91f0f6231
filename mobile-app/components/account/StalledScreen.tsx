import { Button } from '@/components/kit/Button';
import { Cover } from '@/components/kit/Cover';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import type { Load } from '@/viewModels';

/** Before the app can open: a spinner, or the cause and Retry. */
export function Stalled(props: { load: Load; onSignOut?(): void }) {
    const { load, onSignOut } = props;
    return (
        <Cover>
            <Page reloadable>
                <Loaded load={load} />
                {load.failure && onSignOut && (
                    <Button kind="plain" title="Sign out" onPress={onSignOut} />
                )}
            </Page>
        </Cover>
    );
}
