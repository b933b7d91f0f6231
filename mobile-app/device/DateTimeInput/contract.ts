/** Why what the user has typed is no value. A phone's picker cannot have one. */
export type TypingFault =
    { kind: 'incomplete' } | { kind: 'early' | 'late'; limit: string };

export interface DateTimeInputProps {
    mode: 'date' | 'time';
    /** `YYYY-MM-DD` or `HH:mm` on the wall, with no zone. */
    value: string;
    onChange: (value: string) => void;
    /** Told at each edit. `onChange` hears only of those with no fault. */
    onFault: (fault: TypingFault | null) => void;
    /** Whether a tap should open a dialog, where the picker is one. */
    admitsTap(tap?: { pageX?: number; pageY?: number }): boolean;
    /** For screen readers. */
    label: string;
    min?: string;
    max?: string;
    dark: boolean;
    textColour: string;
    fillColour: string;
}
