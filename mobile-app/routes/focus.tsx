import { Exams } from '@/components/screens/Exams';
import { Focus } from '@/components/screens/Focus';
import { useExamsData } from '@/screenData/exams';
import { useFocusData } from '@/screenData/focus';

import type { TabRoute } from './params';

export function FocusRoute({ navigation }: TabRoute<'Focus'>) {
    return (
        <Focus
            {...useFocusData()}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', session)
            }
            onOpenExams={() => navigation.navigate('Exams')}
            onOpenLeague={() => navigation.navigate('League')}
            onOpenSync={() => navigation.navigate('Sync')}
        />
    );
}

export function ExamsRoute() {
    return <Exams {...useExamsData()} />;
}
