import {
    type NavigationContainerRef,
    StackActions,
} from '@react-navigation/native';

import { Invite } from '@/components/squads/InviteScreen';
import { useInviteData } from '@/screenData/squads/invite';

import type { AppParams } from './params';

interface Props {
    navigation: NavigationContainerRef<AppParams>;
    code: string;
}

export function InviteRoute({ navigation, code }: Props) {
    const data = useInviteData(code, (id) => {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Squads' }));
        navigation.navigate('SquadDetail', { id });
    });
    return <Invite {...data} />;
}
