import { AddPapers } from '@/components/exams/AddPapersScreen';
import { Exams } from '@/components/exams/ExamsScreen';
import { useAddPapersData, useExamsData } from '@/screenData/exams/exams';

import type { AppRoute } from './params';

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
