import { SafeAreaView } from 'react-native-safe-area-context';

import { layout } from '@/components/layout';
import { Suspended } from '@/components/screens/Suspended';
import { useSuspendedData } from '@/screenData/suspended';

export function SuspendedRoute() {
    return (
        <SafeAreaView edges={['top']} style={layout.fill}>
            <Suspended {...useSuspendedData()} />
        </SafeAreaView>
    );
}
