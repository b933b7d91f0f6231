import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@/theme';

import type { IconName } from './Appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';

const MARKS = {
    radio: { on: 'check-circle', off: 'circle-outline' },
    checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface Props {
    title: string;
    detail?: string;
    value?: string;
    icon?: IconName;
    /** Shown in place of an icon. */
    lead?: ReactNode;
    /** Shown under the title, inside the pressable part. */
    children?: ReactNode;
    /** Shown in place of a value. */
    end?: ReactNode;
    /** Controls of its own, beside the pressable part. */
    tail?: ReactNode;
    tone?: Tone;
    onPress?(): void;
    /** Makes the row a radio button or a checkbox. */
    choice?: { role: 'radio' | 'checkbox'; checked: boolean };
    /** Replaces the chevron. Null shows nothing. */
    endIcon?: IconName | null;
    endTone?: Tone;
    /** For screen readers, where the words alone would not say which row it is. */
    label?: string;
    /** Lines its words up with those of rows that lead with a badge. */
    wideLead?: boolean;
}

export function Row(props: Props) {
    const { title, detail, value, icon, tail, tone, onPress, choice } = props;
    const leadsOn = onPress && !choice && !tail && !tone;
    const { endIcon = leadsOn ? 'chevron-right' : null } = props;
    const body = (
        <>
            {icon ? (
                <View style={props.wideLead && styles.wideLead}>
                    <Icon name={icon} tone={tone} />
                </View>
            ) : (
                props.lead
            )}
            <View style={styles.words}>
                <Text tone={tone}>{title}</Text>
                {detail ? (
                    <Text size="footnote" tone="quiet">
                        {detail}
                    </Text>
                ) : null}
                {props.children}
            </View>
            {value ? (
                <Text
                    size="secondary"
                    tone="quiet"
                    numberOfLines={2}
                    style={styles.value}
                >
                    {value}
                </Text>
            ) : (
                props.end
            )}
            {choice && (
                <Icon
                    name={MARKS[choice.role][choice.checked ? 'on' : 'off']}
                    tone={choice.checked ? 'link' : 'faint'}
                />
            )}
            {endIcon && (
                <Icon
                    name={endIcon}
                    tone={props.endTone ?? 'faint'}
                    size={22}
                />
            )}
        </>
    );
    const style = [styles.body, tail ? styles.beforeTail : null];
    return (
        <View style={styles.row}>
            {onPress ? (
                <Tap
                    role={choice?.role ?? 'button'}
                    aria-checked={choice?.checked}
                    aria-label={props.label}
                    onPress={() => onPress()}
                    style={style}
                >
                    {body}
                </Tap>
            ) : (
                <View style={style}>{body}</View>
            )}
            {tail && <View style={[layout.line, styles.tail]}>{tail}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: metrics.rowHeight,
        paddingLeft: metrics.gutter,
        paddingRight: 14,
        paddingVertical: 9,
    },
    wideLead: { width: 40, alignItems: 'center' },
    beforeTail: { paddingRight: 4 },
    words: { flex: 1, gap: 1 },
    value: { maxWidth: '55%', textAlign: 'right' },
    tail: { paddingRight: 6, gap: 0 },
});
