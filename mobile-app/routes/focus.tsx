import { AddPapers } from '@/components/screens/AddPapers';
import { Exams } from '@/components/screens/Exams';
import { Focus } from '@/components/screens/Focus';
import { useAddPapersData, useExamsData } from '@/screenData/exams';
import { useFocusData } from '@/screenData/focus';

import { type AppRoute, sessionParams, type TabRoute } from './params';

export function FocusRoute({ navigation }: TabRoute<'Focus'>) {
    return (
        <Focus
            {...useFocusData()}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', sessionParams(session))
            }
            onOpenExams={() => navigation.navigate('Exams')}
            onAddPapers={() => navigation.navigate('AddPapers')}
            onOpenLeague={() => navigation.navigate('League')}
            onOpenSync={() => navigation.navigate('Sync')}
        />
    );
}

export function ExamsRoute({ navigation }: AppRoute<'Exams'>) {
    return (
        <Exams
            {...useExamsData()}
            onAddPapers={() => navigation.navigate('AddPapers')}
        />
    );
}

export function AddPapersRoute({ navigation }: AppRoute<'AddPapers'>) {
    return <AddPapers {...useAddPapersData()} onDone={navigation.goBack} />;
}
