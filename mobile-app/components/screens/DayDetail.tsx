import type { Load, SessionLink, StudyDay } from '@/viewModels';

import { Blank } from '../Blank';
import { Button } from '../Button';
import { Loaded } from '../Loaded';
import { Page } from '../Page';
import { DayCard } from '../sessions/DayCard';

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
