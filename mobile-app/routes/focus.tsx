import { AddPapers } from '@/components/exams/AddPapersScreen';
import { Exams } from '@/components/exams/ExamsScreen';
import { Focus } from '@/components/timer/FocusScreen';
import { useAddPapersData, useExamsData } from '@/screenData/exams/exams';
import { useFocusData } from '@/screenData/timer/focus';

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
