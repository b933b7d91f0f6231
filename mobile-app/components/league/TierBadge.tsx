import type { Tier } from '@study-timer-friends/rules';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { tierColours } from '@/theme';

/** An outline and a mark on a 48 grid. Shape tells tiers apart without colour. */
const SHAPES: Record<Tier, [outline: string, mark: string]> = {
    Bronze: ['M24 5a19 19 0 1 0 .01 0z', 'M15 26l9-8 9 8v5l-9-8-9 8z'],
    Silver: [
        'M24 4l17 6v14c0 10-7 17-17 21C14 41 7 34 7 24V10z',
        'M15 21l9-7 9 7v5l-9-7-9 7zM15 29l9-7 9 7v5l-9-7-9 7z',
    ],
    Gold: [
        'M24 3l18 10.5v21L24 45 6 34.5v-21z',
        'M24 12l3.5 7.5 8 1-6 5.5 1.7 8L24 30l-7.2 4 1.7-8-6-5.5 8-1z',
    ],
    Platinum: [
        'M24 3l6.2 6H39v8.8l6 6.2-6 6.2V39h-8.8L24 45l-6.2-6H9v-8.8L3 24l6-6.2V9h8.8z',
        'M24 12l3.3 8.7L36 24l-8.7 3.3L24 36l-3.3-8.7L12 24l8.7-3.3z',
    ],
    Diamond: [
        'M13 7h22l10 13-21 24L3 20z',
        'M17.5 14h13l4 5h-21zM14 22h20L24 34z',
    ],
    Legend: [
        'M4 12l11 9 9-16 9 16 11-9-4 30H8z',
        'M24 20l5.5 7-5.5 7-5.5-7zM13 35.5h22V38H13z',
    ],
};

interface Props {
    tier: Tier;
    size: number;
    /** Not reached this week. */
    faded?: boolean;
}

export function TierBadge({ tier, size, faded }: Props) {
    const [outline, mark] = SHAPES[tier];
    const [face, rim, ink] = tierColours[tier];
    return (
        <View aria-hidden style={{ opacity: faded ? 0.35 : 1 }}>
            <Svg width={size} height={size} viewBox="0 0 48 48">
                <Path
                    d={outline}
                    fill={face}
                    stroke={rim}
                    strokeWidth={3}
                    strokeLinejoin="round"
                />
                <Path d={mark} fill={ink} />
            </Svg>
        </View>
    );
}
