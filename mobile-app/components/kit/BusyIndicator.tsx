import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { usePalette } from './Appearance';
import type { Tone } from './Text';

type Props = ActivityIndicatorProps & { tone?: Tone };

/** The platform's own: in a browser, Paper's runs script on every frame. */
export function BusyIndicator({ tone = 'primary', ...props }: Props) {
    return <ActivityIndicator {...props} color={usePalette()[tone]} />;
}
