import type { OffBoardsReason } from '@study-timer-friends/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Column, Columns } from '@/components/kit/Columns';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded, Spinner } from '@/components/kit/Loaded';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Segments } from '@/components/kit/Segments';
import { Text } from '@/components/kit/Text';
import { PersonMenu } from '@/components/squads/PersonMenu';
import { SubjectChips } from '@/components/studies/SubjectChips';
import { useIsWide } from '@/hooks/windowShape';
import type { BoardLine, Load, SafetyActions, SubjectTag } from '@/viewModels';

import { Board } from './Board';
import { OffBoardsNotice } from './OffBoardsNotice';
import { PointsExplained } from './PointsExplained';
import { StandingCard, type StandingData } from './StandingCard';

const TABS = [
    { value: 'division', title: 'Division' },
    { value: 'subjects', title: 'Subjects' },
    { value: 'universities', title: 'Universities' },
] as const;
type Tab = (typeof TABS)[number]['value'];

interface BoardData {
    load: Load;
    lines: BoardLine[];
    /** Why there are no lines. */
    empty: { title: string; description: string };
    footnote: string | null;
}

interface Props {
    standing: StandingData | null;
    lastWeekText: string | undefined;
    /** Null once its result is final. */
    lastWeekCloses: string | null;
    segmentChange: { title: string; detail: string } | null;
    offBoards: OffBoardsReason | null;
    hidden: boolean;
    tab: Tab;
    board: BoardData;
    subjects: SubjectTag[];
    subjectId: string;
    safety: SafetyActions;
    onTab(tab: Tab): void;
    onSubject(subject: SubjectTag): void;
    onMenuOpen(isOpen: boolean): void;
    onRefresh(): Promise<unknown>;
    onOpenPoints(): void;
    onOpenPastWeeks(): void;
    onOpenFocus(): void;
    onOpenSettings(): void;
}

function ChosenBoard({
    tab,
    board,
    ...props
}: Pick<Props, 'tab' | 'board' | 'subjectId' | 'onOpenFocus'> & {
    onMenu(line: BoardLine): void;
}) {
    return (
        <Loaded load={board.load}>
            {board.lines.length === 0 ? (
                <EmptyState icon="podium" {...board.empty}>
                    {tab === 'division' && (
                        <Button
                            kind="secondary"
                            title="Go to Focus"
                            onPress={props.onOpenFocus}
                        />
                    )}
                </EmptyState>
            ) : (
                <View style={layout.stack}>
                    <Board
                        key={`${tab} ${props.subjectId}`}
                        lines={board.lines}
                        onMenu={props.onMenu}
                    />
                    {board.footnote && (
                        <Text size="footnote" tone="quiet" centred>
                            {board.footnote}
                        </Text>
                    )}
                </View>
            )}
        </Loaded>
    );
}

export function LeagueScreen({ standing, tab, board, ...props }: Props) {
    const isWide = useIsWide();
    const [explaining, setExplaining] = useState(false);
    const [menuFor, setMenuFor] = useState<BoardLine | null>(null);
    function showMenu(line: BoardLine | null) {
        setMenuFor(line);
        props.onMenuOpen(line !== null);
    }
    const links = (
        <Group>
            <Row
                icon="history"
                title="Past weeks"
                detail={props.lastWeekText}
                onPress={props.onOpenPastWeeks}
            >
                {props.lastWeekCloses && (
                    <Text size="footnote" tone="quiet">
                        {props.lastWeekCloses}
                    </Text>
                )}
            </Row>
            <Row
                icon="help-circle-outline"
                title="How points work"
                onPress={() => setExplaining(true)}
            />
        </Group>
    );

    return (
        <Page inTab columns onRefresh={props.onRefresh}>
            <View style={styles.race}>
                <Columns>
                    <Column>
                        {standing ? (
                            <StandingCard
                                {...standing}
                                onOpenPoints={props.onOpenPoints}
                            />
                        ) : (
                            <Spinner />
                        )}
                        {props.offBoards && (
                            <OffBoardsNotice
                                reason={props.offBoards}
                                onPress={props.onOpenPoints}
                            />
                        )}
                        {props.hidden && (
                            <Notice
                                icon="eye-off-outline"
                                title="You’re hidden from boards"
                                detail="Only you see your place. You still earn your tier."
                                onPress={props.onOpenSettings}
                            />
                        )}
                        {props.segmentChange && (
                            <Notice
                                icon="calendar-refresh-outline"
                                {...props.segmentChange}
                            />
                        )}
                        {isWide && links}
                    </Column>
                    <Column>
                        <Segments
                            tabs
                            label="Board"
                            options={TABS}
                            value={tab}
                            onChange={props.onTab}
                        />
                        {tab === 'subjects' && (
                            <SubjectChips
                                oneLine={!isWide}
                                subjects={props.subjects}
                                chosenId={props.subjectId}
                                onChoose={props.onSubject}
                            />
                        )}
                        <ChosenBoard
                            {...{ tab, board }}
                            {...props}
                            onMenu={showMenu}
                        />
                    </Column>
                </Columns>
            </View>
            {!isWide && links}
            {explaining && (
                <PointsExplained
                    points={standing?.week.points ?? 0}
                    onClose={() => setExplaining(false)}
                />
            )}
            {menuFor && (
                <PersonMenu
                    person={{ userId: menuFor.id, nickname: menuFor.name }}
                    safety={props.safety}
                    onClose={() => showMenu(null)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({ race: { flexGrow: 1, gap: 10 } });
