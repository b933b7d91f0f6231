import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';

import { CrashBoundary } from '@/routes/CrashBoundary';
import { Root } from '@/routes/Root';

export function App() {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <RootSiblingParent>
                    <CrashBoundary>
                        <Root />
                    </CrashBoundary>
                </RootSiblingParent>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
