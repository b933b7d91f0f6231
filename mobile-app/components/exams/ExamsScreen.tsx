import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Column, Columns } from '@/components/kit/Columns';
import { EmptyState } from '@/components/kit/EmptyState';
import { GroupHeading } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Segments } from '@/components/kit/Segments';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { useIsWide } from '@/hooks/windowShape';
import type { Load } from '@/viewModels';

import { PaperLists, type PaperListsData } from './PaperLists';

const VIEWS = [
    { value: 'timetable', title: 'Timetable' },
    { value: 'subjects', title: 'Subjects' },
] as const;

interface Props {
    papers: PaperListsData;
    /** Set once the last final is over. */
    endedYear: number | null;
    load: Load;
    subjects: ReactNode;
    calendar(onClose: () => void): ReactNode;
    onAddPapers(): void;
    onOpenYear(year: number): void;
}

function NothingAhead({ endedYear, onOpenYear }: Props) {
    return endedYear ? (
        <EmptyState icon="party-popper" title="Your exams are done">
            <Button
                title="See your year"
                onPress={() => onOpenYear(endedYear)}
            />
        </EmptyState>
    ) : (
        <EmptyState
            icon="calendar-clock-outline"
            title="Nothing coming up"
            description="Add your next dates to count down to them."
        />
    );
}

function Timetable(props: Props) {
    const { papers, load } = props;
    const [exporting, setExporting] = useState(false);
    const hasAhead = papers.ahead.length > 0;
    if (!hasAhead && papers.results.length === 0) {
        return (
            <Loaded load={load}>
                <EmptyState
                    icon="calendar-clock-outline"
                    title="No exams yet"
                    description="Add your papers to count down to them, time practice runs and see what to study next."
                />
            </Loaded>
        );
    }
    return (
        <>
            <UnloadedNotice what="Your timetable" load={load} />
            {!hasAhead && <NothingAhead {...props} />}
            <PaperLists {...papers}>
                {hasAhead && (
                    <Row
                        wideLead
                        icon="calendar-export"
                        tone="link"
                        title="Add to calendar"
                        onPress={() => setExporting(true)}
                    />
                )}
            </PaperLists>
            {exporting && props.calendar(() => setExporting(false))}
        </>
    );
}

export function ExamsScreen(props: Props) {
    const [view, setView] =
        useState<(typeof VIEWS)[number]['value']>('timetable');
    const isWide = useIsWide();
    // Or narrowing again would take the timetable's open form away.
    if (isWide && view !== 'timetable') setView('timetable');

    const isSettled = props.papers.ahead.length > 0 || props.endedYear !== null;
    return (
        <Page
            columns
            footer={
                view === 'timetable' && (
                    <Button
                        kind={isSettled ? 'secondary' : 'primary'}
                        title="Add papers"
                        icon="plus"
                        onPress={props.onAddPapers}
                    />
                )
            }
        >
            {!isWide && (
                <Segments
                    tabs
                    label="View"
                    options={VIEWS}
                    value={view}
                    onChange={setView}
                />
            )}
            <Columns>
                <Column>
                    {view === 'timetable' && <Timetable {...props} />}
                </Column>
                <Column>
                    {isWide && (
                        <View style={styles.heading}>
                            <GroupHeading title="Subjects" />
                        </View>
                    )}
                    {(isWide || view === 'subjects') && props.subjects}
                </Column>
            </Columns>
        </Page>
    );
}

const styles = StyleSheet.create({ heading: { marginBottom: -12 } });
