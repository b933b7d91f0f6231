import { Suspended } from '@/components/account/SuspendedScreen';
import { useSuspendedData } from '@/screenData/account/suspended';

export function SuspendedRoute() {
    return <Suspended {...useSuspendedData()} />;
}
