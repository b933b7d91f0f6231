import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';

import { Root } from '@/routes/Root';

export function App() {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <RootSiblingParent>
                    <Root />
                </RootSiblingParent>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
