import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Segments } from '@/components/kit/Segments';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import type { Load } from '@/viewModels';

import { type PaperLine, PaperRow } from './PaperRow';
import { type PaperForm, PaperSheet } from './PaperSheet';
import { type Suggestion, SuggestionRow } from './SuggestionRow';
import { type Track, TrackRow } from './TrackRow';

const VIEWS = [
    { value: 'timetable', title: 'Timetable' },
    { value: 'track', title: 'On track' },
] as const;

type Paper = PaperLine & { form: PaperForm };

interface Props {
    ahead: Paper[];
    /** Latest first. */
    done: Paper[];
    load: Load;
    suggestion: Suggestion | null;
    tracks: Track[];
    tracksLoad: Load;
    onAddPapers(): void;
}

function OnTrack({ suggestion, tracks, tracksLoad }: Props) {
    return (
        <Loaded load={tracksLoad}>
            {suggestion && (
                <Group>
                    <SuggestionRow {...suggestion} />
                </Group>
            )}
            <Group
                title="By next paper"
                footnote="Practice marks are drawn oldest first. Only you see them."
            >
                {tracks.map((track) => (
                    <TrackRow key={track.subject.id} {...track} />
                ))}
            </Group>
        </Loaded>
    );
}

function Timetable({ ahead, done, load }: Props) {
    const [form, setForm] = useState<PaperForm | null>(null);
    const rowsOf = (papers: Paper[], sat: boolean) =>
        papers.map((paper) => (
            <PaperRow
                key={paper.id}
                paper={paper}
                done={sat}
                onPress={() => setForm(paper.form)}
            />
        ));
    if (ahead.length + done.length === 0) {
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
            {ahead.length > 0 ? (
                <Group
                    title="Coming up"
                    footnote="The button beside a paper times a practice run of it."
                >
                    {rowsOf(ahead, false)}
                </Group>
            ) : (
                <EmptyState icon="party-popper" title="Your exams are done" />
            )}
            {done.length > 0 && (
                <Group title="Done">{rowsOf(done, true)}</Group>
            )}
            {form && <PaperSheet {...form} onClose={() => setForm(null)} />}
        </>
    );
}

export function ExamsScreen(props: Props) {
    const [view, setView] =
        useState<(typeof VIEWS)[number]['value']>('timetable');
    const hasPapers = props.ahead.length + props.done.length > 0;
    const tracking = view === 'track' && props.ahead.length > 0;
    return (
        <Page
            footer={
                !tracking && (
                    <Button
                        kind={hasPapers ? 'secondary' : 'primary'}
                        title="Add papers"
                        icon="plus"
                        onPress={props.onAddPapers}
                    />
                )
            }
        >
            {props.ahead.length > 0 && (
                <Segments
                    tabs
                    label="View"
                    options={VIEWS}
                    value={view}
                    onChange={setView}
                />
            )}
            {tracking ? <OnTrack {...props} /> : <Timetable {...props} />}
        </Page>
    );
}
