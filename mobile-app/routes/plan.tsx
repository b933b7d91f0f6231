import { Plan } from '@/components/plan/PlanScreen';
import { usePlanData } from '@/screenData/plan/plan';

export function PlanRoute() {
    return <Plan {...usePlanData()} />;
}
