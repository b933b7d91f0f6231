import { AddPastStudy } from '@/components/progress/AddPastStudyScreen';
import { DayDetail } from '@/components/progress/DayDetailScreen';
import { Progress } from '@/components/progress/ProgressScreen';
import { useAddPastStudyData } from '@/screenData/progress/addPastStudy';
import {
    useDayDetailData,
    useProgressData,
} from '@/screenData/progress/progress';

import { type AppRoute, sessionParams, type TabRoute } from './params';

export function ProgressRoute({ navigation }: TabRoute<'Progress'>) {
    return (
        <Progress
            {...useProgressData()}
            onOpenDay={(date) => navigation.navigate('DayDetail', { date })}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', sessionParams(session))
            }
            onAddPastStudy={() => navigation.navigate('AddPastStudy', {})}
            onOpenExams={() => navigation.navigate('Exams')}
            onOpenFocus={() => navigation.navigate('Focus')}
        />
    );
}

export function DayDetailRoute({ navigation, route }: AppRoute<'DayDetail'>) {
    return (
        <DayDetail
            {...useDayDetailData(route.params.date)}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', sessionParams(session))
            }
            onAddPastStudy={() =>
                navigation.navigate('AddPastStudy', route.params)
            }
        />
    );
}

export function AddPastStudyRoute({
    navigation,
    route,
}: AppRoute<'AddPastStudy'>) {
    return (
        <AddPastStudy
            {...useAddPastStudyData(route.params.date, navigation.goBack)}
        />
    );
}
