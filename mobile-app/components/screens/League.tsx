import type { Tier } from '@study-timer-friends/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { layout } from '@/components/layout';
import { Board, BoardRow } from '@/components/league/Board';
import { PointsExplained } from '@/components/league/PointsExplained';
import {
    StandingCard,
    type StandingData,
} from '@/components/league/StandingCard';
import { TierBadge } from '@/components/league/TierBadge';
import { Loaded, Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PersonMenu } from '@/components/people/PersonMenu';
import { Row } from '@/components/Row';
import { Segments } from '@/components/Segments';
import { SubjectChips } from '@/components/SubjectChips';
import { IconTap } from '@/components/Tap';
import { Text } from '@/components/Text';
import type { BoardLine, Load, SafetyActions, SubjectTag } from '@/viewModels';

const TABS = [
    { value: 'division', title: 'Division' },
    { value: 'subjects', title: 'Subjects' },
    { value: 'universities', title: 'Universities' },
] as const;
type Tab = (typeof TABS)[number]['value'];

interface BoardData {
    load: Load;
    lines: BoardLine[];
    /** Her own row, when it is not among the lines. */
    ownLine: BoardLine | null;
    /** Why there are no lines. */
    empty: { title: string; description: string };
    footnote: string | null;
}

interface Props {
    standing: StandingData | null;
    lastWeek: { tier: Tier; summary: string; unseen: boolean } | null;
    hidden: boolean;
    tab: Tab;
    board: BoardData;
    subjects: SubjectTag[];
    subjectId: string;
    safety: SafetyActions;
    onTab(tab: Tab): void;
    onSubject(subject: SubjectTag): void;
    onLastWeekSeen(): void;
    onOpenFocus(): void;
    onOpenSettings(): void;
}

export function League({ lastWeek, tab, board, ...props }: Props) {
    const [explaining, setExplaining] = useState(false);
    const [menuFor, setMenuFor] = useState<BoardLine | null>(null);
    const onMenu = tab === 'universities' ? undefined : setMenuFor;
    const lastWeekRow = lastWeek && (
        <Row
            lead={
                <TierBadge
                    tier={lastWeek.tier}
                    size={lastWeek.unseen ? 48 : 24}
                />
            }
            title={`Last week: ${lastWeek.tier}`}
            detail={lastWeek.summary}
            tail={
                lastWeek.unseen && (
                    <IconTap
                        icon="close"
                        label="Dismiss last week"
                        onPress={props.onLastWeekSeen}
                    />
                )
            }
        />
    );
    return (
        <Page inTab>
            {lastWeek?.unseen && <Group>{lastWeekRow}</Group>}
            {props.standing ? (
                <StandingCard {...props.standing} />
            ) : (
                <Spinner />
            )}
            <Segments
                tabs
                label="Board"
                options={TABS}
                value={tab}
                onChange={props.onTab}
            />
            {props.hidden && (
                <Notice
                    icon="eye-off-outline"
                    title="You’re hidden from boards"
                    detail="You still earn your tier. Change this in Settings."
                    onPress={props.onOpenSettings}
                />
            )}
            {tab === 'subjects' && (
                <SubjectChips
                    oneLine
                    subjects={props.subjects}
                    chosenId={props.subjectId}
                    onChoose={props.onSubject}
                />
            )}
            <Loaded load={board.load}>
                {board.lines.length === 0 ? (
                    <Blank icon="podium" {...board.empty}>
                        {tab === 'division' && (
                            <Button
                                kind="secondary"
                                title="Go to Focus"
                                onPress={props.onOpenFocus}
                            />
                        )}
                    </Blank>
                ) : (
                    <View style={layout.stack}>
                        <Board lines={board.lines} onMenu={onMenu} />
                        {board.ownLine && (
                            <BoardRow line={board.ownLine} onMenu={onMenu} />
                        )}
                        {board.footnote && (
                            <Text size="footnote" tone="quiet" centred>
                                {board.footnote}
                            </Text>
                        )}
                    </View>
                )}
            </Loaded>
            <Group>
                {!lastWeek?.unseen && lastWeekRow}
                <Row
                    icon="help-circle-outline"
                    title="How points work"
                    onPress={() => setExplaining(true)}
                />
            </Group>
            {explaining && (
                <PointsExplained onClose={() => setExplaining(false)} />
            )}
            {menuFor && (
                <PersonMenu
                    person={{ userId: menuFor.id, nickname: menuFor.name }}
                    safety={props.safety}
                    onClose={() => setMenuFor(null)}
                />
            )}
        </Page>
    );
}
