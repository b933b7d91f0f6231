import { View } from 'react-native';

import { subjectColour } from '@/theme';

import { usePalette } from './Appearance';

export const circle = (size: number, backgroundColor: string) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
});

export function SubjectDot(props: { colour: number | null; size?: number }) {
    const colour = subjectColour(usePalette(), props.colour);
    return <View style={circle(props.size ?? 12, colour)} />;
}

export function LiveDot({ label }: { label: string }) {
    const { positive } = usePalette();
    return <View role="img" aria-label={label} style={circle(10, positive)} />;
}
