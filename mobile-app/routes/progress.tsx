import { useRef } from 'react';

import { AddPastStudyScreen } from '@/components/progress/AddPastStudyScreen';
import { DayDetailScreen } from '@/components/progress/DayDetailScreen';
import { ProgressScreen } from '@/components/progress/ProgressScreen';
import { YearScreen } from '@/components/progress/YearScreen';
import { YearSticker } from '@/components/progress/YearSticker';
import { ShareStickerScreen } from '@/components/sessions/ShareStickerScreen';
import { useAddPastStudyData } from '@/screenData/progress/addPastStudy';
import {
    useDayDetailData,
    useProgressData,
} from '@/screenData/progress/progress';
import { useYearData, useYearStickerData } from '@/screenData/progress/year';
import { useStickerSharing } from '@/screenData/sessions/stickerSharing';

import { LeaveGuard } from './LeaveGuard';
import {
    type AppRoute,
    sessionParams,
    type TabRoute,
    yearParams,
} from './params';

export function ProgressRoute({ navigation, route }: TabRoute<'Progress'>) {
    return (
        <ProgressScreen
            {...useProgressData(route.params?.month, (month) =>
                navigation.setParams({ month })
            )}
            onOpenDay={(date) => navigation.navigate('DayDetail', { date })}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', sessionParams(session))
            }
            onAddPastStudy={() => navigation.navigate('AddPastStudy', {})}
            onOpenExams={() => navigation.navigate('Exams')}
            onOpenSubject={(subjectId) =>
                navigation.navigate('Subject', { subjectId })
            }
            onOpenYear={(year) => navigation.navigate('Year', yearParams(year))}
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
    const isSaved = useRef(false);
    const data = useAddPastStudyData(route.params.date, () => {
        isSaved.current = true;
        navigation.goBack();
    });

    return (
        <>
            <AddPastStudyScreen {...data} />
            <LeaveGuard
                hasUnsaved={data.entry.minutes !== ''}
                isUnsavedNow={() => !isSaved.current}
            />
        </>
    );
}

export function YearRoute({ navigation, route }: AppRoute<'Year'>) {
    return (
        <YearScreen
            {...useYearData(Number(route.params.year))}
            onYear={(year) => navigation.setParams(yearParams(year))}
            onOpenSubject={(subjectId) =>
                navigation.navigate('Subject', { subjectId })
            }
            onShare={() => navigation.navigate('YearSticker', route.params)}
        />
    );
}

export function YearStickerRoute({ route }: AppRoute<'YearSticker'>) {
    const data = useYearStickerData(Number(route.params.year));
    return (
        <ShareStickerScreen {...data} {...useStickerSharing()}>
            {data.facts && <YearSticker {...data.facts} />}
        </ShareStickerScreen>
    );
}
