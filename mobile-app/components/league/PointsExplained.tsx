import { LIMITS } from '@study-timer-friends/rules';

import type { IconName } from '@/components/kit/Appearance';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { LONGEST_DAY, MOST_COUNTED } from '@/wording';

import { Ladder } from './Ladder';

const FACTS: [IconName, string, string][] = [
    [
        'timer-outline',
        '10 points an hour',
        'One for every 6 minutes. Spare minutes carry to your next session.',
    ],
    [
        'timer-check-outline',
        'Timed sessions count',
        `From ${LIMITS.minCountedMin} minutes, up to ${MOST_COUNTED} each. Pauses and added study don’t.`,
    ],
    [
        'calendar-refresh-outline',
        'Monday starts afresh',
        'A session belongs to the week it started in.',
    ],
    [
        'cloud-upload-outline',
        'Offline study counts too',
        'Open the app online before Sunday midnight.',
    ],
    [
        'account-group-outline',
        `Up to ${LIMITS.divisionSeats} in a division`,
        'Your first counted session seats you with people near your tier of last week.',
    ],
    [
        'scale-balance',
        'Boards stay believable',
        `A day of over ${LONGEST_DAY} keeps its points, but leaves that week’s boards.`,
    ],
];

export function PointsExplained({
    points,
    onClose,
}: {
    points: number;
    onClose(): void;
}) {
    return (
        <Sheet title="How points work" closeTitle="Close" onClose={onClose}>
            <Group>
                <Ladder points={points} />
            </Group>
            <Group>
                {FACTS.map(([icon, title, detail]) => (
                    <Row key={title} {...{ icon, title, detail }} />
                ))}
            </Group>
        </Sheet>
    );
}
