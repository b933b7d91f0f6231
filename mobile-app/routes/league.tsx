import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Missing } from '@/components/kit/Missing';
import { LeagueScreen } from '@/components/league/LeagueScreen';
import { PastWeeksScreen } from '@/components/league/PastWeeksScreen';
import { WeekPointsScreen } from '@/components/league/WeekPointsScreen';
import { WeekRecapScreen } from '@/components/league/WeekRecapScreen';
import { useLeagueData } from '@/screenData/league/league';
import {
    usePastResult,
    usePastWeeksData,
    useUnseenResult,
    useWeekPointsData,
    useWeekRecapData,
} from '@/screenData/league/leagueWeeks';
import type { WeekResult } from '@/viewModels';

import { type AppRoute, sessionParams, type TabRoute } from './params';

type Props = Pick<TabRoute<'League'>, 'navigation'>;

function MondayRecap({
    navigation,
    result,
    markSeen,
}: Props & { result: WeekResult; markSeen(): void }) {
    // Another tab ends it. A screen that opens over it does not.
    useEffect(
        () =>
            navigation.addListener('blur', () => {
                const { routes, index } = navigation.getState();
                if (routes[index]?.name !== 'League') markSeen();
            }),
        [navigation, markSeen]
    );
    return (
        <WeekRecapScreen
            {...useWeekRecapData(result)}
            onOpenPoints={() =>
                navigation.navigate('WeekPoints', { weekKey: result.weekKey })
            }
            onDone={markSeen}
        />
    );
}

function ThisWeek({
    navigation,
    onMenuOpen,
}: Props & { onMenuOpen(isOpen: boolean): void }) {
    return (
        <LeagueScreen
            {...useLeagueData(useIsFocused())}
            onMenuOpen={onMenuOpen}
            onOpenPoints={() => navigation.navigate('WeekPoints', {})}
            onOpenPastWeeks={() => navigation.navigate('PastWeeks')}
            onOpenFocus={() => navigation.navigate('Focus')}
            onOpenSettings={() => navigation.navigate('Settings')}
        />
    );
}

export function LeagueRoute({ navigation }: TabRoute<'League'>) {
    const unseen = useUnseenResult();
    // The recap waits for a report that is being written.
    const [isMenuOpen, setMenuOpen] = useState(false);
    return unseen && !isMenuOpen ? (
        <MondayRecap navigation={navigation} {...unseen} />
    ) : (
        <ThisWeek navigation={navigation} onMenuOpen={setMenuOpen} />
    );
}

export function WeekPointsRoute({ navigation, route }: AppRoute<'WeekPoints'>) {
    return (
        <WeekPointsScreen
            {...useWeekPointsData(route.params.weekKey)}
            onOpenSession={(session) =>
                navigation.navigate('SessionSummary', sessionParams(session))
            }
        />
    );
}

export function PastWeeksRoute({ navigation }: AppRoute<'PastWeeks'>) {
    return (
        <PastWeeksScreen
            {...usePastWeeksData()}
            onOpen={({ weekKey }) =>
                navigation.navigate('WeekRecap', { weekKey })
            }
        />
    );
}

function PastRecap({
    result,
    onOpenPoints,
}: {
    result: WeekResult;
    onOpenPoints(): void;
}) {
    return (
        <WeekRecapScreen
            {...useWeekRecapData(result)}
            onOpenPoints={onOpenPoints}
        />
    );
}

export function WeekRecapRoute({ navigation, route }: AppRoute<'WeekRecap'>) {
    const { weekKey } = route.params;
    const { result, load } = usePastResult(weekKey);
    if (!result)
        return (
            <Missing
                load={load}
                icon="history"
                title="You have no result for that week"
            />
        );
    return (
        <PastRecap
            result={result}
            onOpenPoints={() => navigation.navigate('WeekPoints', { weekKey })}
        />
    );
}
