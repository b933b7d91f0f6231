import type { Account } from '@/account/account';
import type { NoteData } from '@/components/sessions/NoteField';
import { toast } from '@/toast';

export function noteDataOf(
    { notes }: Account,
    { id, note }: { id: string; note: string }
): NoteData {
    return {
        saved: note,
        readDraft: () => notes.draftOf(id),
        onType: (text, before) => notes.keep(id, text, before),
        onPause: () => void notes.save(id, note),
        onLeave() {
            const problem = notes.save(id, note);
            if (!problem) return;
            toast(
                `Your note isn’t saved yet. ${problem} Open the session to finish it.`,
                'error'
            );
        },
    };
}
