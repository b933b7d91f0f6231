import { Plan } from '@/components/screens/Plan';
import { usePlanData } from '@/screenData/plan';

export function PlanRoute() {
    return <Plan {...usePlanData()} />;
}
