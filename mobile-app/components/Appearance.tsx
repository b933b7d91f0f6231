import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ThemeChoice } from '@study-timer-friends/rules';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import {
    configureFonts,
    MD3DarkTheme,
    MD3LightTheme,
    type MD3Theme,
    PaperProvider,
    useTheme,
} from 'react-native-paper';

import { setSystemTheme } from '@/device/systemTheme';
import { metrics, type Palette, palettes } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const fonts = configureFonts({
    config: { fontFamily: metrics.font, letterSpacing: 0 },
});

function paperTheme(base: MD3Theme, palette: Palette): MD3Theme {
    return {
        ...base,
        fonts,
        // Paper multiplies this by five for buttons.
        roundness: metrics.radius / 5,
        colors: {
            ...base.colors,
            primary: palette.primary,
            onPrimary: palette.onPrimary,
            background: palette.page,
            surface: palette.card,
            onSurface: palette.text,
            surfaceVariant: palette.inset,
            onSurfaceVariant: palette.quiet,
            surfaceDisabled: palette.track,
            onSurfaceDisabled: palette.quiet,
            outline: palette.divider,
            outlineVariant: palette.divider,
            error: palette.negative,
        },
    };
}

const themes = {
    dark: paperTheme(MD3DarkTheme, palettes.dark),
    light: paperTheme(MD3LightTheme, palettes.light),
};

export const useIsDark = () => useTheme().dark;

export function usePalette(): Palette {
    return palettes[useIsDark() ? 'dark' : 'light'];
}

type Props = PropsWithChildren<{ choice: ThemeChoice }>;

export function Appearance({ choice, children }: Props) {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = choice === 'system' ? system : choice;
    useEffect(() => setSystemTheme(choice), [choice]);
    useEffect(() => {
        void setBackgroundColorAsync(palettes[scheme].page);
    }, [scheme]);
    return (
        <PaperProvider theme={themes[scheme]}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </PaperProvider>
    );
}
