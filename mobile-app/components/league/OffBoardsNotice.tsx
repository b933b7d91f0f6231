import type { OffBoardsReason } from '@study-timer-friends/rules';

import { Notice } from '@/components/kit/Notice';
import { LONGEST_DAY } from '@/wording';

const WHY: Record<OffBoardsReason, string> = {
    long_day: `One day has over ${LONGEST_DAY}, which can happen when a timer is left running. Correct its sessions to go back on.`,
    moderator: 'A moderator has left it off. Next week starts afresh.',
};

export function OffBoardsNotice(props: {
    reason: OffBoardsReason;
    onPress(): void;
}) {
    return (
        <Notice
            icon="eye-off-outline"
            title="This week is off the boards"
            detail={`${WHY[props.reason]} Your points and tier are safe.`}
            onPress={props.onPress}
        />
    );
}
