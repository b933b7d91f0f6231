import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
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
            <Loaded
                load={{ ...load, hasData: load.hasData || day !== undefined }}
            >
                {day ? (
                    <DayCard day={day} onOpen={props.onOpenSession} />
                ) : (
                    <Blank
                        icon="calendar-blank-outline"
                        title="No study on this day"
                        description="Forgot to time it? Add it below."
                    />
                )}
            </Loaded>
        </Page>
    );
}
