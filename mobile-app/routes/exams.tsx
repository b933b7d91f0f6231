import { AddPapersScreen } from '@/components/exams/AddPapersScreen';
import { ExamsScreen } from '@/components/exams/ExamsScreen';
import { useAddPapersData, useExamsData } from '@/screenData/exams/exams';

import type { AppRoute } from './params';

export function ExamsRoute({ navigation }: AppRoute<'Exams'>) {
    return (
        <ExamsScreen
            {...useExamsData()}
            onAddPapers={() => navigation.navigate('AddPapers')}
        />
    );
}

export function AddPapersRoute({ navigation }: AppRoute<'AddPapers'>) {
    return (
        <AddPapersScreen {...useAddPapersData()} onDone={navigation.goBack} />
    );
}
