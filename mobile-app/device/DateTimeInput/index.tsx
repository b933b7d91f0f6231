import { type CSSProperties, type FC, useState } from 'react';

import type { DateTimeInputProps, TypingFault } from './contract';

// A year being typed passes through 0002, 0020 and 0202, and may run to six
// digits. These bounds make each of those invalid.
const WIDEST = { min: '2000-01-01', max: '2999-12-31' };

const STYLE: CSSProperties = {
    boxSizing: 'border-box',
    minHeight: 44,
    padding: '0 10px',
    border: 'none',
    borderRadius: 8,
    fontFamily: 'system-ui, sans-serif',
    fontSize: 17,
    fontVariantNumeric: 'tabular-nums',
};

function faultIn({ validity, min, max }: HTMLInputElement): TypingFault | null {
    if (validity.rangeUnderflow) return { kind: 'early', limit: min };
    if (validity.rangeOverflow) return { kind: 'late', limit: max };
    return validity.valid ? null : { kind: 'incomplete' };
}

/** The browser's own input. */
export const DateTimeInput: FC<DateTimeInputProps> = (props) => {
    const { mode, value, onChange, min = WIDEST.min, max = WIDEST.max } = props;
    // What the user has typed so far. Putting `value` back mid-way would undo it.
    const [draft, setDraft] = useState<string | null>(null);
    return (
        <input
            type={mode}
            required
            aria-label={props.label}
            value={draft ?? value}
            {...(mode === 'date' && { min, max })}
            onChange={({ target }) => {
                setDraft(target.value);
                const fault = faultIn(target);
                props.onFault(fault);
                if (!fault) onChange(target.value);
            }}
            onBlur={({ target }) => faultIn(target) || setDraft(null)}
            style={{
                ...STYLE,
                color: props.textColour,
                backgroundColor: props.fillColour,
                colorScheme: props.dark ? 'dark' : 'light',
            }}
        />
    );
};
