import { PlanScreen } from '@/components/plan/PlanScreen';
import { usePlanData } from '@/screenData/plan/plan';

export function PlanRoute() {
    return <PlanScreen {...usePlanData()} />;
}
