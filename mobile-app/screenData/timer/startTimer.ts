import { focusLength } from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import { haptic } from '@/device/haptics';
import { choiceOf } from '@/screenData/sessions/sessionLines';
import type { Topic } from '@/timer/topics';
import { toast } from '@/toast';
import type { SubjectTag } from '@/viewModels';

/** Start, from wherever it is tapped. It takes the user's remembered length unless told. */
export function startTimerOn(
    { timer, status, preferences }: Account,
    subject: SubjectTag,
    { takesOver, ...details }: Partial<Topic> & { takesOver?: boolean } = {}
) {
    const { lengthMin } = preferences.getState();
    const length = lengthMin === null ? null : focusLength(lengthMin);
    const start = takesOver ? timer.startInstead : timer.start;
    if (start({ ...choiceOf(subject), length, ...details }))
        return haptic('start');
    // With the timer on screen already, this was a second tap.
    if (status.getState().minimisedTimerId === null) return;
    timer.show();
    toast('Finish this timer first.', 'error');
}
