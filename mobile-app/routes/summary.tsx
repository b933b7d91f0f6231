import type { ComponentProps } from 'react';

import { SessionSummary } from '@/components/screens/SessionSummary';
import { Achievements } from '@/components/sessions/Achievements';
import { useAchievementsData } from '@/screenData/achievements';
import { useSessionSummaryData } from '@/screenData/sessionSummary';
import type { SessionLink } from '@/viewModels';

interface Props {
    session: SessionLink;
}

type Exits = Pick<
    ComponentProps<typeof SessionSummary>,
    'onShareSticker' | 'onDone' | 'carryOn'
>;

function AchievementsRoute({ session }: Props) {
    return <Achievements {...useAchievementsData(session)} />;
}

/** A session's summary, just after it ends or opened from history. */
export function Summary({ session, ...exits }: Props & Exits) {
    return (
        <SessionSummary {...useSessionSummaryData(session)} {...exits}>
            <AchievementsRoute session={session} />
        </SessionSummary>
    );
}
