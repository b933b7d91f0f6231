import { useEffect } from 'react';

import { League } from '@/components/screens/League';
import { useLeagueData } from '@/screenData/league';

import type { TabRoute } from './params';

export function LeagueRoute({ navigation }: TabRoute<'League'>) {
    const data = useLeagueData();
    const { onLastWeekSeen } = data;
    // Last week's result leads the page once, until she leaves it.
    useEffect(
        () => navigation.addListener('blur', onLastWeekSeen),
        [navigation, onLastWeekSeen]
    );
    return (
        <League
            {...data}
            onOpenFocus={() => navigation.navigate('Focus')}
            onOpenSettings={() => navigation.navigate('Settings')}
        />
    );
}
