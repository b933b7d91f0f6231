import { Blank } from '@/components/kit/Blank';
import { Button } from '@/components/kit/Button';
import { Completeness } from '@/components/kit/Completeness';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { DayCard } from '@/components/sessions/DayCard';
import type { Load, SessionLink, StudyDay } from '@/viewModels';

interface Props {
    day: StudyDay | undefined;
    load: Load;
    onOpenSession(session: SessionLink): void;
    onAddPastStudy(): void;
}

export function DayDetail({ day, load, ...props }: Props) {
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
                    <Completeness what="This day" load={load} />
                    <DayCard day={day} onOpen={props.onOpenSession} />
                </>
            ) : (
                <Loaded load={load}>
                    <Blank
                        icon="calendar-blank-outline"
                        title="No study on this day"
                        description="Forgot to time it? Add it below."
                    />
                </Loaded>
            )}
        </Page>
    );
}
