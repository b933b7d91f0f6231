import { type PropsWithChildren, useState } from 'react';

import { Group } from '@/components/kit/Group';
import { MoreRow } from '@/components/kit/MoreRow';
import type { More } from '@/hooks/useShortList';

import { type PaperLine, PaperRow } from './PaperRow';
import { type PaperForm, PaperSheet } from './PaperSheet';
import { type ResultLine, ResultRow } from './ResultRow';

type Editable = { openForm(): PaperForm };

export interface PaperListsData {
    ahead: (PaperLine & Editable)[];
    /** Latest first. */
    results: (ResultLine & Editable)[];
    moreResults: More | null;
}

/** Dates to come, and results. Its child is a last row for the dates. */
export function PaperLists({
    ahead,
    results,
    moreResults,
    children,
}: PropsWithChildren<PaperListsData>) {
    const [form, setForm] = useState<PaperForm | null>(null);
    const canPractise = ahead.some(({ onPractise }) => onPractise);
    return (
        <>
            {(ahead.length > 0 || children) && (
                <Group
                    title="Coming up"
                    footnote={
                        canPractise
                            ? 'The button beside a paper times a practice run of it.'
                            : undefined
                    }
                >
                    {ahead.map((paper) => (
                        <PaperRow
                            key={paper.id}
                            paper={paper}
                            onPress={() => setForm(paper.openForm())}
                        />
                    ))}
                    {children}
                </Group>
            )}
            {results.length > 0 && (
                <Group title="Results">
                    {results.map((result) => (
                        <ResultRow
                            key={result.id}
                            {...result}
                            onPress={() => setForm(result.openForm())}
                        />
                    ))}
                    {moreResults && <MoreRow what="results" {...moreResults} />}
                </Group>
            )}
            {form && <PaperSheet {...form} onClose={() => setForm(null)} />}
        </>
    );
}
