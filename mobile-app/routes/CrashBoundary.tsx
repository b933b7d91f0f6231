import { Component, type PropsWithChildren } from 'react';

import { CrashedScreen } from '@/components/account/CrashedScreen';
import { Appearance } from '@/components/kit/Appearance';
import { appUpdates } from '@/device/appUpdates';
import { logFault } from '@/log';
import { copyLog } from '@/screenData/account/log';

/** Only screens are drawn again: the account and its timer live outside React. */
export class CrashBoundary extends Component<PropsWithChildren> {
    override state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    override componentDidCatch(error: unknown) {
        logFault('Drawing a screen', error);
        // The screen may be in a chunk that the server has since replaced.
        appUpdates.takeNow();
    }

    override render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <Appearance choice="system">
                <CrashedScreen
                    onRetry={() => this.setState({ crashed: false })}
                    onCopyLog={copyLog}
                />
            </Appearance>
        );
    }
}
