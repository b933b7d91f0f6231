import { PlanScreen } from '@/components/plan/PlanScreen';
import { usePlanData } from '@/screenData/plan/plan';

import type { TabRoute } from './params';

export function PlanRoute({ navigation }: TabRoute<'Plan'>) {
    return (
        <PlanScreen
            {...usePlanData()}
            onOpenExams={() => navigation.navigate('Exams')}
        />
    );
}
