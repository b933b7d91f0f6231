import { usePlanData } from '@/api/screenData/plan';
import { Plan } from '@/components/screens/Plan';

export function PlanRoute() {
    return <Plan {...usePlanData()} />;
}
