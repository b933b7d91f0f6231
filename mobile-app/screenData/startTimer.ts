import type { Account } from '@/account/account';
import { haptic } from '@/device/haptics';
import { toast } from '@/toast';
import type { SubjectTag } from '@/viewModels';

import { choiceOf } from './present/sessions';

export const showTimer = ({ status }: Account) =>
    status.setState({ minimisedTimerId: null });

/** Start, from wherever it is tapped: Focus, a task or an exam. */
export function startTimerOn(
    account: Account,
    subject: SubjectTag,
    task?: { id: string; title: string }
) {
    const { ledger, status } = account;
    const running = ledger.getState().timer;
    if (running) {
        if (status.getState().minimisedTimerId !== running.id) return;
        showTimer(account);
        return toast('Finish this timer first.', 'error');
    }
    account.timer.start(choiceOf(subject), task);
    haptic('start');
    if (account.preferences.getState().subjectId !== subject.id) {
        account.preferences.setState({ subjectId: subject.id });
    }
}
