import { Button } from '@/components/kit/Button';
import { Loaded } from '@/components/kit/Loaded';
import { OverlayPage } from '@/components/kit/OverlayPage';
import { Page } from '@/components/kit/Page';
import type { Load } from '@/viewModels';

/** Before the app can open: a spinner, or the cause and Retry. */
export function StalledScreen(props: { load: Load; onSignOut?(): void }) {
    const { load, onSignOut } = props;
    return (
        <OverlayPage>
            <Page reloadable>
                <Loaded load={load} />
                {load.failure && onSignOut && (
                    <Button kind="plain" title="Sign out" onPress={onSignOut} />
                )}
            </Page>
        </OverlayPage>
    );
}
