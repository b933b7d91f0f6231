export interface DateTimeInputProps {
    mode: 'date' | 'time';
    /** `YYYY-MM-DD` or `HH:mm` on the wall, with no zone. */
    value: string;
    onChange: (value: string) => void;
    /** For screen readers. */
    label: string;
    min?: string;
    max?: string;
    dark: boolean;
    textColour: string;
    fillColour: string;
}
