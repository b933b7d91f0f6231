import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { IconTap } from '@/components/kit/Tap';

/** In place of the navigator's own, which a second tap could fall on. */
export function BackButton() {
    const navigation = useNavigation();
    return (
        <IconTap
            icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
            size={Platform.OS === 'ios' ? 32 : 24}
            tone="text"
            label="Go back"
            shortcut="Escape"
            onPress={() => navigation.goBack()}
        />
    );
}
