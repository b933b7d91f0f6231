import { type IconName, usePalette } from './Appearance';
import IconSet from './iconSet';
import type { Tone } from './Text';

interface Props {
    name: IconName;
    size?: number;
    tone?: Tone;
    colour?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'quiet', colour }: Props) {
    const palette = usePalette();
    return (
        <IconSet
            aria-hidden
            name={name}
            size={size}
            color={colour ?? palette[tone]}
        />
    );
}
