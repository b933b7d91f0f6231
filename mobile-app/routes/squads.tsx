import {
    type NavigationContainerRef,
    StackActions,
} from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { InviteScreen } from '@/components/squads/InviteScreen';
import { SquadDetailScreen } from '@/components/squads/SquadDetailScreen';
import { SquadsScreen } from '@/components/squads/SquadsScreen';
import { useInviteData } from '@/screenData/squads/invite';
import { useSquadDetailData, useSquadsData } from '@/screenData/squads/squads';

import type { AppParams, AppRoute, TabRoute } from './params';

export function SquadsRoute({ navigation }: TabRoute<'Squads'>) {
    return (
        <SquadsScreen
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
    return <SquadDetailScreen {...data} onBack={navigation.goBack} />;
}

interface InviteProps {
    navigation: NavigationContainerRef<AppParams>;
    code: string;
}

export function InviteRoute({ navigation, code }: InviteProps) {
    const data = useInviteData(code, (id) => {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Squads' }));
        navigation.navigate('SquadDetail', { id });
    });
    return <InviteScreen {...data} />;
}
