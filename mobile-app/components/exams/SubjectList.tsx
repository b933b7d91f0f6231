import { StyleSheet, View } from 'react-native';

import { SubjectDot } from '@/components/kit/Dots';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import type { Load, SubjectTag } from '@/viewModels';

import { Countdown } from './Countdown';
import { type Suggestion, SuggestionRow } from './SuggestionRow';

interface Props {
    load: Load;
    suggestion: Suggestion | null;
    subjects: {
        subject: SubjectTag;
        /** To its next date, if it has one. */
        days?: number;
        detail?: string;
    }[];
    onOpenSubject(id: string): void;
}

/** How each subject stands against its next date, and the way to its page. */
export function SubjectList({
    load,
    suggestion,
    subjects,
    onOpenSubject,
}: Props) {
    return (
        <>
            <UnloadedNotice what="Your recent study" load={load} />
            {suggestion && (
                <Group>
                    <SuggestionRow {...suggestion} />
                </Group>
            )}
            <Group footnote="Open a subject for its hours, results and past papers.">
                {subjects.map(({ subject, days, detail }) => (
                    <Row
                        key={subject.id}
                        lead={
                            days === undefined ? (
                                <View style={styles.lead}>
                                    <SubjectDot colour={subject.colour} />
                                </View>
                            ) : (
                                <Countdown days={days} />
                            )
                        }
                        title={subject.name}
                        detail={detail}
                        onPress={() => onOpenSubject(subject.id)}
                    />
                ))}
            </Group>
        </>
    );
}

const styles = StyleSheet.create({ lead: { width: 40, alignItems: 'center' } });
