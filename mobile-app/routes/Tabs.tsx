import {
    BottomTabBar,
    type BottomTabBarButtonProps,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { usePalette } from '@/components/kit/Appearance';
import { Icon } from '@/components/kit/Icon';
import { BareTap, IconTap } from '@/components/kit/Tap';
import { YIELDS_SPACE } from '@/device/shortcuts/contract';
import { useIsWide } from '@/hooks/windowShape';
import { useWaitingAdds } from '@/screenData/squads/squads';
import { metrics } from '@/theme';

import { LeagueRoute } from './league';
import { HEADER } from './NavigationRoot';
import type { AppRoute, TabParams } from './params';
import { PlanRoute } from './plan';
import { ProgressRoute } from './progress';
import { SquadsRoute } from './squads';
import { tabIcon, tabLabel } from './tabLooks';
import { FocusRoute, MinimisedTimer } from './timer';

// As on a phone. A browser would leave the other tabs in the keyboard's way.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 56;
// A browser's Back retraces the user's steps, and Android's leads to the first tab.
const BACK_LEADS_TO = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function TabButton(props: BottomTabBarButtonProps) {
    const { role, style, onPress, children } = props;
    return (
        <BareTap
            {...{ role, style, onPress, children }}
            {...(props['aria-selected'] && YIELDS_SPACE)}
            aria-label={props['aria-label']}
            aria-selected={props['aria-selected']}
            android_ripple={props.android_ripple}
            accessibilityLargeContentTitle={
                props.accessibilityLargeContentTitle
            }
            accessibilityShowsLargeContentViewer
        />
    );
}

export function Tabs({ navigation }: AppRoute<'Tabs'>) {
    const palette = usePalette();
    const adds = useWaitingAdds();
    const isWide = useIsWide();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tab.Navigator
            backBehavior={BACK_LEADS_TO}
            tabBar={(bar) =>
                !isWide && (
                    <>
                        <MinimisedTimer />
                        <BottomTabBar {...bar} />
                    </>
                )
            }
            screenOptions={({ route }) => ({
                ...HEADER,
                headerRight: () => (
                    <IconTap
                        icon="cog-outline"
                        label="Settings"
                        onPress={() => navigation.navigate('Settings')}
                        style={styles.settings}
                    />
                ),
                tabBarButton: (button) => <TabButton {...button} />,
                tabBarAccessibilityLabel: route.name,
                tabBarActiveTintColor: palette.link,
                tabBarInactiveTintColor: palette.quiet,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: styles.label,
                tabBarStyle: { height: BAR_HEIGHT + bottom },
                tabBarIcon: ({ focused, color }) => (
                    <Icon name={tabIcon(route.name, focused)} colour={color} />
                ),
            })}
        >
            <Tab.Screen name="Focus" component={FocusRoute} />
            <Tab.Screen name="Plan" component={PlanRoute} />
            <Tab.Screen name="Progress" component={ProgressRoute} />
            <Tab.Screen
                name="Squads"
                component={SquadsRoute}
                options={
                    adds > 0
                        ? {
                              tabBarBadge: adds,
                              tabBarBadgeStyle: {
                                  backgroundColor: palette.primary,
                                  color: palette.onPrimary,
                                  fontFamily: metrics.font,
                              },
                              tabBarAccessibilityLabel: tabLabel(
                                  'Squads',
                                  adds
                              ),
                          }
                        : undefined
                }
            />
            <Tab.Screen name="League" component={LeagueRoute} />
        </Tab.Navigator>
    );
}

const styles = StyleSheet.create({
    settings: { marginRight: 6 },
    label: { fontFamily: metrics.font, fontSize: 11, lineHeight: 14 },
});
