import { focusLength } from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import { withWaitingSettings } from '@/api/resources/account/writes';
import { haptic } from '@/device/haptics';
import { choiceOf } from '@/screenData/sessions/sessionLines';
import type { Topic } from '@/timer/topics';
import { toast } from '@/toast';
import type { SubjectTag } from '@/viewModels';

/** Start, from wherever it is tapped. It takes the user's remembered length unless told. */
export function startTimerOn(
    { timer, status, profile, ledger }: Account,
    subject: SubjectTag,
    details: Partial<Topic> = {}
) {
    const { lengthMin, breakMin } = withWaitingSettings(
        profile.getState().me!,
        ledger.getState().queue
    );
    const length = lengthMin === null ? null : focusLength(lengthMin, breakMin);
    if (timer.start({ ...choiceOf(subject), length, ...details }))
        return haptic('start');
    // With the timer on screen already, this was a second tap.
    if (status.getState().minimisedSittingId === null) return;
    timer.show();
    toast('Finish this timer first.', 'error');
}
