import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import type { Load, WeekResult } from '@/viewModels';

import { TierBadge } from './TierBadge';

interface Props {
    weeks: {
        result: WeekResult;
        title: string;
        summary: string;
        closing: string | null;
    }[];
    load: Load;
    hasMore: boolean;
    onLoadMore(): void;
    onOpen(result: WeekResult): void;
}

export function PastWeeksScreen({ weeks, load, ...props }: Props) {
    return (
        <Page>
            <Loaded load={load}>
                {weeks.length === 0 ? (
                    <EmptyState
                        icon="history"
                        title="No finished weeks yet"
                        description="Time a session this week, and its result will be here on Monday."
                    />
                ) : (
                    <Group>
                        {weeks.map(({ result, title, summary, closing }) => (
                            <Row
                                key={result.weekKey}
                                lead={
                                    <TierBadge tier={result.tier} size={36} />
                                }
                                title={title}
                                detail={summary}
                                onPress={() => props.onOpen(result)}
                            >
                                {closing && (
                                    <Text size="footnote" tone="quiet">
                                        {closing}
                                    </Text>
                                )}
                                {result.personalBest && (
                                    <Text size="footnote" tone="positive">
                                        Personal best
                                    </Text>
                                )}
                            </Row>
                        ))}
                    </Group>
                )}
                {props.hasMore && (
                    <Button
                        kind="secondary"
                        title="Earlier weeks"
                        busy={load.busy}
                        onPress={props.onLoadMore}
                    />
                )}
            </Loaded>
        </Page>
    );
}
