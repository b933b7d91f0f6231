import { useLayoutEffect } from 'react';

import { SquadDetail } from '@/components/squads/SquadDetailScreen';
import { Squads } from '@/components/squads/SquadsScreen';
import { useSquadDetailData, useSquadsData } from '@/screenData/squads/squads';

import type { AppRoute, TabRoute } from './params';

export function SquadsRoute({ navigation }: TabRoute<'Squads'>) {
    return (
        <Squads
            {...useSquadsData((id) =>
                navigation.navigate('SquadDetail', { id })
            )}
        />
    );
}

export function SquadDetailRoute({
    navigation,
    route,
}: AppRoute<'SquadDetail'>) {
    const data = useSquadDetailData(route.params.id, navigation.goBack);
    const title = data.squad?.name ?? 'Squad';
    useLayoutEffect(
        () => navigation.setOptions({ title }),
        [navigation, title]
    );
    return <SquadDetail {...data} onBack={navigation.goBack} />;
}
