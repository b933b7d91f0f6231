import { climbFrom } from '@study-timer-friends/rules';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/kit/layout';
import { Meter } from '@/components/kit/Meter';
import { Row } from '@/components/kit/Row';
import { tierColours } from '@/theme';
import type { Climb } from '@/viewModels';
import { counted } from '@/wording';

import { TierBadge } from './TierBadge';

interface Props {
    week: Climb;
    /** Leaves out the climb of a week that is over. */
    past?: boolean;
    onPress?(): void;
}

export function TierProgress({
    week,
    past,
    onPress,
    children,
}: PropsWithChildren<Props>) {
    const points = counted(week.points, 'point');
    const fraction = climbFrom(week.minutes)?.fraction ?? 1;
    return (
        <Row
            lead={<TierBadge tier={week.tier} size={40} />}
            title={`${points} ${past ? 'that' : 'this'} week`}
            detail={past ? week.tier : `${week.tier} · ${week.climbText}`}
            onPress={onPress}
        >
            {!past && (
                <View style={layout.underText}>
                    <Meter
                        fraction={fraction}
                        colour={tierColours[week.tier][1]}
                    />
                </View>
            )}
            {children}
        </Row>
    );
}
