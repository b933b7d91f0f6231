import { View } from 'react-native';

import type { IconName } from './Appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
    text: string;
    icon?: IconName;
    /** Marks it with the green dot of someone who is studying. */
    live?: boolean;
}

/** News of the user's friends, which must not compete with the timer. */
export function QuietLine({ text, icon = 'circle', live }: Props) {
    return (
        <View style={layout.line}>
            <Icon
                name={icon}
                size={live ? 10 : 16}
                tone={live ? 'positive' : 'quiet'}
            />
            <Text
                size="footnote"
                tone="quiet"
                numberOfLines={2}
                style={layout.shrink}
            >
                {text}
            </Text>
        </View>
    );
}
