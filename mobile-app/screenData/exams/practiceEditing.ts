import {
    type AustralianState,
    LIMITS,
    yearOf,
} from '@study-timer-friends/rules';
import { parse, v7 } from 'uuid';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import type {
    LoggedPaperFields,
    PaperDetails,
} from '@/api/resources/exams/practiceWrites';
import type { DatedPaper } from '@/api/resources/exams/queries';
import type {
    PracticeDraft,
    PracticeForm,
} from '@/components/exams/PracticeSheet';
import { changedFields } from '@/screenData/changedFields';
import { choiceOf } from '@/screenData/sessions/sessionLines';
import type { SubjectTag } from '@/viewModels';

import { earliestDate, useLastOutOf } from './paperEditing';
import { optionalMinutes, requirePaperName } from './paperForm';
import { readOptionalMark, typedMarkOf } from './typedMark';

const USUAL_OUT_OF = 100;

const SETTERS: Record<AustralianState, string> = {
    NSW: 'HSC',
    VIC: 'VCAA',
    QLD: 'QCAA',
    WA: 'WACE',
    SA: 'SACE',
    TAS: 'TASC',
    ACT: 'paper',
    NT: 'SACE',
};

type LoggedDetails = Omit<LoggedPaperFields, 'subjectId'>;

const optionalName = (typed: string) =>
    typed.trim() === '' ? null : requirePaperName(typed);

const readDetails = ({ name, paper, mark }: PracticeDraft): PaperDetails => ({
    name: optionalName(name),
    paper: optionalName(paper),
    mark: readOptionalMark(mark),
});

const readLogged = (draft: PracticeDraft) => ({
    ...readDetails(draft),
    name: requirePaperName(draft.name),
    date: draft.date,
    minutes: optionalMinutes(
        'time taken',
        draft.minutes,
        1,
        LIMITS.maxAddedMin
    ),
});

/** The forms for a subject's practice papers. `listed` are the catalogue's papers. */
export function usePracticeForms(papers: DatedPaper[], listed: string[]) {
    const { writes, newId, clock } = useAccount();
    const { schoolState } = useProfile();
    const today = useToday();
    const usualOutOf = useLastOutOf();

    function formOf(
        subject: SubjectTag,
        one: Pick<DatedPaper, keyof PaperDetails | 'date' | 'minutes'>
    ) {
        const outOfFor = (paper: string) =>
            usualOutOf(subject.id, paper) ?? USUAL_OUT_OF;
        const paper = one.paper ?? (listed.length === 1 ? listed[0]! : '');
        return {
            title: subject.name,
            initial: {
                name: one.name ?? '',
                paper,
                date: one.date,
                minutes: String(one.minutes ?? ''),
                mark: typedMarkOf(one.mark, outOfFor(paper)),
            },
            kinds:
                listed.length > 0
                    ? [...new Set([...listed, paper])].filter(Boolean)
                    : [],
            example: `${yearOf(today) - 1} ${schoolState ? SETTERS[schoolState] : 'paper'}`,
            outOfFor,
        };
    }
    const datesFrom = (date: string) => ({
        min: earliestDate(today, date),
        max: today,
    });

    const editTimed = (subject: SubjectTag, one: DatedPaper): PracticeForm => ({
        ...formOf(subject, one),
        onSave(draft) {
            const changes = changedFields(one, readDetails(draft));
            if (Object.keys(changes).length === 0) return;
            writes.add({
                kind: 'practice.save',
                id: one.id,
                ...choiceOf(subject),
                startedAt: Date.parse(one.startedAt),
                ...changes,
            });
        },
    });

    const editLogged = (
        subject: SubjectTag,
        one: DatedPaper
    ): PracticeForm => ({
        ...formOf(subject, one),
        dates: datesFrom(one.date),
        onSave(draft) {
            const changes = changedFields<LoggedDetails>(
                { ...one, name: one.name! },
                readLogged(draft)
            );
            if (Object.keys(changes).length > 0)
                writes.add({ kind: 'paper.edit', id: one.id, changes });
        },
    });

    return {
        edit: (subject: SubjectTag, one: DatedPaper): PracticeForm => ({
            ...(one.sessionId ? editTimed : editLogged)(subject, one),
            onDelete: () => writes.add({ kind: 'paper.delete', id: one.id }),
        }),
        add(subject: SubjectTag): PracticeForm {
            const last = papers.find(
                ({ subjectId }) => subjectId === subject.id
            );
            const paper = listed[0] ?? last?.paper ?? null;
            return {
                ...formOf(subject, {
                    name: null,
                    paper,
                    date: today,
                    minutes: null,
                    mark: null,
                }),
                dates: datesFrom(today),
                onSave(draft) {
                    const fields = {
                        ...readLogged(draft),
                        subjectId: subject.id,
                    };
                    // Papers of one date are listed by id, so it rises with time.
                    const id = v7({
                        msecs: clock.now(),
                        random: parse(newId()),
                    });
                    writes.add({ kind: 'paper.log', id, fields });
                },
            };
        },
    };
}
