import { RootSiblingParent } from 'react-native-root-siblings';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';

import { CrashBoundary } from '@/routes/CrashBoundary';
import { Root } from '@/routes/Root';

export function App() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <RootSiblingParent>
                <CrashBoundary>
                    <Root />
                </CrashBoundary>
            </RootSiblingParent>
        </SafeAreaProvider>
    );
}
