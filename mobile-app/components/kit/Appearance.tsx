import type { ThemeChoice } from '@study-timer-friends/rules';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import {
    configureFonts,
    DefaultTheme,
    type MD3Theme,
    PaperProvider,
} from 'react-native-paper';

import { setSystemTheme } from '@/device/systemTheme';
import { metrics, type Palette, palettes } from '@/theme';

export type { IconName } from './iconSet';

const fonts = configureFonts({
    config: { fontFamily: metrics.font, letterSpacing: 0 },
});

// Importing Paper's dark theme would bundle every one of its components.
function paperTheme(palette: Palette): MD3Theme {
    return {
        ...DefaultTheme,
        dark: palette === palettes.dark,
        fonts,
        // Paper multiplies this by five for buttons.
        roundness: metrics.radius / 5,
        colors: {
            ...DefaultTheme.colors,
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
    dark: paperTheme(palettes.dark),
    light: paperTheme(palettes.light),
};

const IsDark = createContext(false);

export const useIsDark = () => use(IsDark);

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
            <IsDark value={scheme === 'dark'}>{children}</IsDark>
        </PaperProvider>
    );
}
