import { AddPastStudyScreen } from '@/components/progress/AddPastStudyScreen';
import { DayDetailScreen } from '@/components/progress/DayDetailScreen';
import { ProgressScreen } from '@/components/progress/ProgressScreen';
import { useAddPastStudyData } from '@/screenData/progress/addPastStudy';
import {
    useDayDetailData,
    useProgressData,
} from '@/screenData/progress/progress';

import { type AppRoute, sessionParams, type TabRoute } from './params';

export function ProgressRoute({ navigation }: TabRoute<'Progress'>) {
    return (
        <ProgressScreen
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
        <DayDetailScreen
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
        <AddPastStudyScreen
            {...useAddPastStudyData(route.params.date, navigation.goBack)}
        />
    );
}
