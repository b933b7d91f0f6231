import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ComponentProps, useMemo } from 'react';
import { View } from 'react-native';

import { useIsDark, usePalette } from '@/components/kit/Appearance';
import { layout } from '@/components/kit/layout';
import { useIsWide } from '@/hooks/windowShape';
import { metrics, typeScale } from '@/theme';

import { BackButton } from './BackButton';
import { useFreshHistory } from './useFreshHistory';

const { fontSize, fontWeight } = typeScale.strong;

export const HEADER = {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerTitleStyle: { fontFamily: metrics.font, fontSize, fontWeight },
} satisfies NativeStackNavigationOptions;

export const STACK_HEADER = {
    ...HEADER,
    headerLeft: ({ canGoBack }) => canGoBack && <BackButton />,
} satisfies NativeStackNavigationOptions;

// The browser tab's title belongs to the running timer.
const NO_TITLES = { enabled: false };

export function NavigationRoot<Params extends object>({
    hasRail,
    ...props
}: ComponentProps<typeof NavigationContainer<Params>> & { hasRail?: boolean }) {
    const fillsWindow = useIsWide() && hasRail;
    const fresh = useFreshHistory();
    const palette = usePalette();
    const base = useIsDark() ? DarkTheme : DefaultTheme;
    const theme = useMemo(
        () => ({
            ...base,
            colors: {
                ...base.colors,
                primary: palette.link,
                background: palette.page,
                card: palette.page,
                text: palette.text,
                border: palette.divider,
            },
        }),
        [base, palette]
    );
    return (
        <View style={[layout.fill, { backgroundColor: palette.page }]}>
            <View style={[layout.fill, !fillsWindow && layout.column]}>
                {fresh && (
                    <NavigationContainer
                        {...props}
                        theme={theme}
                        documentTitle={NO_TITLES}
                    />
                )}
            </View>
        </View>
    );
}
