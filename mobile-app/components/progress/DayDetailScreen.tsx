import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { DayCard } from '@/components/sessions/DayCard';
import type { Load, SessionLink, StudyDay } from '@/viewModels';

interface Props {
    day: StudyDay | undefined;
    load: Load;
    onOpenSession(session: SessionLink): void;
    onAddPastStudy(): void;
}

export function DayDetailScreen({ day, load, ...props }: Props) {
    return (
        <Page
            footer={
                <Button
                    kind="secondary"
                    title="Add past study"
                    onPress={props.onAddPastStudy}
                />
            }
        >
            {day ? (
                <>
                    <UnloadedNotice what="This day" load={load} />
                    <DayCard day={day} onOpen={props.onOpenSession} />
                </>
            ) : (
                <Loaded load={load}>
                    <EmptyState
                        icon="calendar-blank-outline"
                        title="No study on this day"
                        description="Forgot to time it? Add it below."
                    />
                </Loaded>
            )}
        </Page>
    );
}
