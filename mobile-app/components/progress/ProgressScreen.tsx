import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { DayCard } from '@/components/sessions/DayCard';
import { useIsWide } from '@/hooks/windowShape';
import type { Load, SessionLink, StudyDay } from '@/viewModels';

import { Habit, type HabitData } from './Habit';
import { MonthCalendar, type MonthData } from './MonthCalendar';
import { SubjectTotals, type TotalsData } from './SubjectTotals';

const DAYS_IN_VIEW = 3;

interface Props {
    /** Null for someone who sits no exams and has added none. */
    examYear: number | null;
    calendar: MonthData;
    monthLoad: Load;
    habit: HabitData | null;
    totals: TotalsData;
    history: {
        days: StudyDay[];
        load: Load;
        hasMore: boolean;
        loadMore(): void;
    };
    onOpenDay(date: string): void;
    onOpenSession(session: SessionLink): void;
    onAddPastStudy(): void;
    onOpenExams(): void;
    onOpenSubject(id: string): void;
    onOpenYear(year: number): void;
    onOpenFocus(): void;
}

export function ProgressScreen({ history, examYear, ...props }: Props) {
    const hasSessions = history.days.length > 0;
    const isWide = useIsWide();

    const overview = (
        <>
            <MonthCalendar
                {...props.calendar}
                onOpenDay={props.onOpenDay}
                onOpenExams={props.onOpenExams}
            />
            {/* Below, or it would move the arrows between two taps. */}
            <UnloadedNotice what="This month" load={props.monthLoad} />
            <Group>
                <Row
                    icon="clock-plus-outline"
                    title="Add past study"
                    onPress={props.onAddPastStudy}
                />
                {examYear && (
                    <Row
                        icon="calendar-clock-outline"
                        title="Exams and marks"
                        onPress={props.onOpenExams}
                    />
                )}
                {examYear && hasSessions && (
                    <Row
                        icon="star-four-points"
                        title="Your year"
                        onPress={() => props.onOpenYear(examYear)}
                    />
                )}
            </Group>
            {hasSessions && (
                <>
                    <Habit habit={props.habit} />
                    <SubjectTotals
                        {...props.totals}
                        onOpenSubject={props.onOpenSubject}
                    />
                </>
            )}
        </>
    );
    const header = (
        <View style={styles.header}>
            {!isWide && overview}
            {hasSessions && (
                <>
                    <Text
                        role="heading"
                        aria-level={2}
                        size="heading"
                        style={styles.history}
                    >
                        History
                    </Text>
                    {!history.load.hasData && (
                        <UnloadedNotice
                            what="Your history"
                            load={history.load}
                        />
                    )}
                </>
            )}
        </View>
    );

    return (
        <Page inTab unscrolled columns>
            {isWide && (
                <ScrollView
                    style={layout.fill}
                    contentContainerStyle={layout.pageContent}
                >
                    {overview}
                </ScrollView>
            )}
            <FlatList
                data={history.days}
                keyExtractor={({ date }) => date}
                // On a phone the header fills the screen, so the days can follow it.
                initialNumToRender={isWide ? DAYS_IN_VIEW : 0}
                windowSize={5}
                style={layout.fill}
                contentContainerStyle={layout.pageContent}
                ListHeaderComponent={header}
                renderItem={({ item }) => (
                    <DayCard day={item} onOpen={props.onOpenSession} />
                )}
                onEndReached={() => !history.load.failure && history.loadMore()}
                ListEmptyComponent={
                    <Loaded load={history.load}>
                        <EmptyState
                            icon="timer-outline"
                            title="Start your first session"
                            description="Every day you study gets a dot."
                        >
                            <Button
                                title="Go to Focus"
                                onPress={props.onOpenFocus}
                            />
                        </EmptyState>
                    </Loaded>
                }
                ListFooterComponent={
                    history.hasMore ? (
                        <Button
                            kind="plain"
                            title={
                                history.load.failure
                                    ? 'Couldn’t load earlier days. Retry'
                                    : 'Show earlier days'
                            }
                            busy={history.load.busy}
                            onPress={history.loadMore}
                        />
                    ) : null
                }
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    header: { gap: 20 },
    history: { paddingHorizontal: 8, marginBottom: -8 },
});
