import { View } from 'react-native';

import { Field } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';

export interface TypedMark {
    score: string;
    outOf: string;
}

interface Props {
    typed: TypedMark;
    autoFocus: boolean;
    onChange(typed: TypedMark): void;
    onSubmit(): void;
}

export function MarkFields({ typed, autoFocus, onChange, onSubmit }: Props) {
    const field = (label: string, key: keyof TypedMark) => (
        <View style={layout.fill}>
            <Field
                label={label}

                autoFocus={autoFocus && key === 'score'}
                inputMode="decimal"
                value={typed[key]}
                onChangeText={(text) => onChange({ ...typed, [key]: text })}
                onSubmitEditing={() => onSubmit()}
            />
        </View>
    );
    return (
        <View style={layout.line}>
            {field('Mark', 'score')}
            {field('Out of', 'outOf')}
        </View>
    );
}
