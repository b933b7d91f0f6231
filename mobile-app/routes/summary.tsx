import type { ComponentProps } from 'react';

import { Achievements } from '@/components/sessions/Achievements';
import { SessionSummary } from '@/components/sessions/SessionSummaryScreen';
import { useAchievementsData } from '@/screenData/sessions/achievements';
import { useSessionSummaryData } from '@/screenData/sessions/sessionSummary';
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
