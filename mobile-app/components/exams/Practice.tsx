import { useState } from 'react';

import { Group } from '@/components/kit/Group';
import { MoreRow } from '@/components/kit/MoreRow';
import { Row } from '@/components/kit/Row';
import { UnloadedRow } from '@/components/kit/UnloadedNotice';
import type { More } from '@/hooks/useShortList';
import type { Load } from '@/viewModels';

import { type PracticeForm, PracticeSheet } from './PracticeSheet';
import { type ResultLine, ResultRow } from './ResultRow';
import { type Trend, TrendChart } from './TrendChart';

export interface PracticeData {
    load: Load;
    colour: number | null;
    /** The papers that one tap starts timing. */
    runs: { title: string; detail?: string; onStart(): void }[];
    trends: Trend[];
    count: number;
    /** Unmarked first, and then newest first. */
    log: (ResultLine & { openForm(): PracticeForm })[];
    more: More | null;
    openNewForm(): PracticeForm;
}

/** A subject's past papers: ways to add one, the trend of each kind, and the log. */
export function Practice({
    runs,
    trends,
    log,
    more,
    load,
    ...props
}: PracticeData) {
    const [form, setForm] = useState<PracticeForm | null>(null);
    return (
        <>
            <Group
                title="Past papers"
                aside={props.count > 0 ? `${props.count} done` : undefined}
            >
                {runs.map(({ title, detail, onStart }) => (
                    <Row
                        key={title}
                        icon="file-clock-outline"
                        tone="link"
                        title={title}
                        detail={detail}
                        onPress={onStart}
                    />
                ))}
                <Row
                    icon="plus"
                    tone="link"
                    title="Add a paper I sat"
                    onPress={() => setForm(props.openNewForm())}
                />
                {!load.hasData && load.failure && (
                    <UnloadedRow what="Your log" load={load} />
                )}
            </Group>
            {trends.length > 0 && (
                <Group>
                    {trends.map((trend) => (
                        <TrendChart
                            key={trend.title}
                            {...trend}
                            colour={props.colour}
                        />
                    ))}
                </Group>
            )}
            {log.length > 0 && (
                <Group footnote="Only you see your marks.">
                    {log.map((paper) => (
                        <ResultRow
                            key={paper.id}
                            {...paper}
                            onPress={() => setForm(paper.openForm())}
                        />
                    ))}
                    {more && <MoreRow what="papers" {...more} />}
                </Group>
            )}
            {form && <PracticeSheet {...form} onClose={() => setForm(null)} />}
        </>
    );
}
