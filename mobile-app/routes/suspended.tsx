import { Suspended } from '@/components/screens/Suspended';
import { useSuspendedData } from '@/screenData/suspended';

export function SuspendedRoute() {
    return <Suspended {...useSuspendedData()} />;
}
