import {
    getFocusedRouteNameFromRoute,
    type NavigationHelpers,
    type NavigationState,
    type ParamListBase,
    StackActions,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/kit/layout';
import { Rail } from '@/components/kit/Rail';
import { useIsWide } from '@/hooks/windowShape';
import { useWaitingAdds } from '@/screenData/squads/squads';

import { TAB_NAMES, tabIcon, tabLabel } from './tabLooks';
import { MinimisedTimer } from './timer';

interface Props {
    state: NavigationState;
    navigation: Pick<NavigationHelpers<ParamListBase>, 'dispatch' | 'getState'>;
}

function openTab(navigation: Props['navigation'], tab: object) {
    const open = () => navigation.dispatch(StackActions.popTo('Tabs', tab));
    if (navigation.getState().routes.length === 1) return open();
    navigation.dispatch(StackActions.popToTop());
    // Apart, or a browser's Back would lose the tab that the user was on. If a
    // screen is asking about its changes, its answer opens the tab.
    setTimeout(open);
}

function RailRoute({
    state: {
        routes: [tabs],
    },
    navigation,
}: Props) {
    const adds = useWaitingAdds();
    const current = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Focus';

    const items = TAB_NAMES.map((screen) => {
        const count = screen === 'Squads' ? adds : 0;
        const chosen = screen === current;
        // Progress keeps its month.
        const params = tabs?.state?.routes.find(
            ({ name }) => name === screen
        )?.params;
        return {
            title: screen,
            label: tabLabel(screen, count),
            icon: tabIcon(screen, chosen),
            count,
            chosen,
            onPress: () => openTab(navigation, { screen, params }),
        };
    });

    return (
        <Rail items={items}>
            <MinimisedTimer />
        </Rail>
    );
}

/** Around the whole stack, so that the tabs and the timer stay in reach on every screen. */
export function BesideRail({ children, ...stack }: PropsWithChildren<Props>) {
    return (
        <View style={styles.frame}>
            {useIsWide() && <RailRoute {...stack} />}
            <View style={layout.fill}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, flexDirection: 'row' },
});
