import { formatMinutes, RECENT_DAYS } from '@study-timer-friends/rules';

import { AfterFirstFrame } from '@/components/kit/AfterFirstFrame';
import { Button } from '@/components/kit/Button';
import { Column, Columns } from '@/components/kit/Columns';
import { EmptyState } from '@/components/kit/EmptyState';
import { Figures } from '@/components/kit/Figures';
import { Group } from '@/components/kit/Group';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import type { Load } from '@/viewModels';
import { hoursText } from '@/wording';

import { PaperLists, type PaperListsData } from './PaperLists';
import { Practice, type PracticeData } from './Practice';

interface Props {
    hours: {
        load: Load;
        yearMin: number;
        recentMin: number;
        lastStudied: string | null;
    };
    papers: PaperListsData;
    papersLoad: Load;
    practice: PracticeData;
    onAddDate(): void;
    onStart(): void;
}

function Hours({ load, yearMin, recentMin, lastStudied }: Props['hours']) {
    const known = (text: string) => (load.hasData || load.failure ? text : '…');
    return (
        <Group footnote={lastStudied ?? undefined}>
            <Figures
                figures={[
                    { value: known(hoursText(yearMin)), caption: 'this year' },
                    {
                        value: known(formatMinutes(recentMin)),
                        caption: `in the last ${RECENT_DAYS} days`,
                    },
                ]}
            />
        </Group>
    );
}

export function SubjectScreen({
    hours,
    papers,
    papersLoad,
    practice,
    ...props
}: Props) {
    return (
        <Page
            columns
            footer={
                <Button
                    title="Start studying"
                    icon="play"
                    onPress={props.onStart}
                />
            }
        >
            <Columns>
                <Column>
                    <UnloadedNotice what="Your year" load={hours.load} />
                    <Hours {...hours} />
                    {!papersLoad.hasData && (
                        <UnloadedNotice
                            what="Your timetable"
                            load={papersLoad}
                        />
                    )}
                    <PaperLists {...papers}>
                        <Row
                            wideLead={papers.ahead.length > 0}
                            icon="plus"
                            tone="link"
                            title="Add a date"
                            onPress={props.onAddDate}
                        />
                    </PaperLists>
                </Column>
                <Column>
                    <AfterFirstFrame>
                        <Practice {...practice} />
                    </AfterFirstFrame>
                </Column>
            </Columns>
        </Page>
    );
}

/** For an address whose subject has been dropped or moved. */
export function UntakenSubjectScreen() {
    return (
        <Page>
            <EmptyState
                icon="book-outline"
                title="You don’t take this subject"
                description="Choose your subjects in Settings."
            />
        </Page>
    );
}
