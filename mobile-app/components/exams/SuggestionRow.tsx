import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { Row } from '@/components/kit/Row';
import type { SubjectTag } from '@/viewModels';

export interface Suggestion {
    subject: SubjectTag;
    reason: string;
    onStart(): void;
}

export function SuggestionRow({ subject, reason, onStart }: Suggestion) {
    return (
        <Row
            lead={
                <View style={styles.lead}>
                    <Icon name="play-circle" size={34} tone="link" />
                </View>
            }
            title={`Study ${subject.name} next`}
            detail={reason}
            endIcon={null}
            onPress={onStart}
        />
    );
}

const styles = StyleSheet.create({ lead: { width: 40, alignItems: 'center' } });
