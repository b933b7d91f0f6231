import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';

export function RankChange({ text }: { text: string | null }) {
    if (!text) return null;
    return (
        <View aria-live="polite" style={layout.line}>
            <Icon name="podium" tone="positive" size={16} />
            <Text size="secondary" tone="positive" style={layout.shrink}>
                {text}
            </Text>
        </View>
    );
}
