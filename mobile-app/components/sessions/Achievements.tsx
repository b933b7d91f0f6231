import { formatMinutes } from '@study-timer-friends/rules';
import { View } from 'react-native';

import { type MarkData, MarkRow } from '@/components/exams/MarkRow';
import { usePalette } from '@/components/kit/Appearance';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Meter } from '@/components/kit/Meter';
import { Row } from '@/components/kit/Row';
import { RankChange } from '@/components/league/RankChange';
import { TierProgress } from '@/components/league/TierProgress';
import type { Climb } from '@/viewModels';
import { goalWords } from '@/wording';

interface Standing {
    dayTitle: string;
    dayMinutes: number;
    goalMin: number | null;
    week: Climb;
    weekIsOver: boolean;
}

interface Props {
    /** Null until the session's week has loaded. */
    standing: Standing | null;
    task: { title: string; done: boolean; onTick(): void } | null;
    /** Given for a practice paper. */
    practice: MarkData | null;
    cheeredBy: string[];
    rankChange: string | null;
}

function DayRow({ dayTitle, dayMinutes, goalMin }: Standing) {
    const { positive } = usePalette();
    return (
        <Row
            wideLead
            icon={
                goalMin && dayMinutes >= goalMin
                    ? 'flag-checkered'
                    : 'calendar-today-outline'
            }
            title={`${dayTitle}: ${formatMinutes(dayMinutes)}`}
            detail={goalMin ? goalWords(dayMinutes, goalMin) : undefined}
        >
            {goalMin && (
                <View style={layout.underText}>
                    <Meter fraction={dayMinutes / goalMin} colour={positive} />
                </View>
            )}
        </Row>
    );
}

/** What a session did for the user's day, their week and their plan. */
export function Achievements({
    standing,
    task,
    practice,
    cheeredBy,
    rankChange,
}: Props) {
    return (
        <Group>
            {practice && <MarkRow {...practice} />}
            {standing && <DayRow {...standing} />}
            {standing && (
                <TierProgress week={standing.week} past={standing.weekIsOver}>
                    <RankChange text={rankChange} />
                </TierProgress>
            )}
            {task && (
                <Row
                    wideLead
                    icon="format-list-checks"
                    title={task.title}
                    choice={{ role: 'checkbox', checked: task.done }}
                    onPress={task.onTick}
                />
            )}
            {cheeredBy.length > 0 && (
                <Row
                    wideLead
                    icon="hand-clap"
                    title={`Cheered on by ${cheeredBy.join(', ')}`}
                />
            )}
        </Group>
    );
}
