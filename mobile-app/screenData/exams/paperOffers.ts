import {
    addDays,
    type ExamKind,
    kindName,
    type Schooling,
} from '@study-timer-friends/rules';

import type { Exam } from '@/api/types';

import { capitalised, lengthText, nounOf } from './examWords';
import { kindsFor, type NewPaper } from './paperEditing';
import { paperKey } from './practiceLog';

const FIRST_SUGGESTION_DAYS = { assessment: 7, trial: 14, final: 14 };
const NO_LENGTH = { readingMin: null, workingMin: null };
const UNLISTED = { name: 'Exam', ...NO_LENGTH };

type Dated = Pick<Exam, 'kind' | 'name' | 'date'>;

interface Circumstances {
    schooling: Schooling;
    today: string;
    /** The subject's papers in the catalogue. */
    listed: Pick<Exam, 'name' | 'readingMin' | 'workingMin'>[];
    /** The subject's dates this year, sat or not, and any later. */
    dated: Dated[];
    /** Every subject's dates to come, soonest first. */
    ahead: Dated[];
}

/** Such as `SAC 4`, which follows `SAC 3` even if the first two were never added. */
function nextNumbered(noun: string, dated: Dated[]): string {
    const numbered = new RegExp(`^${noun} (\\d\\d?)\\b`, 'i');
    const numbers = dated.map(({ name }) =>
        Number(numbered.exec(name)?.[1] ?? 0)
    );
    return `${noun} ${Math.max(dated.length, ...numbers) + 1}`;
}

/** The dates that a subject may still need, each as its form begins. */
export function paperOffers({
    schooling,
    today,
    listed,
    dated,
    ahead,
}: Circumstances) {
    const ofKind = (exams: Dated[], wanted: ExamKind) =>
        exams.filter(({ kind }) => kind === wanted);
    const undated = (kind: ExamKind) =>
        listed.filter(
            ({ name }) =>
                !ofKind(dated, kind).some(
                    (exam) => paperKey(exam.name) === paperKey(name)
                )
        );

    function offer(
        kind: ExamKind,
        paper: Circumstances['listed'][number],
        title = kindName(kind, schooling),
        detail?: string
    ) {
        // Exams come in a block, so the last one is a good place to start.
        const last =
            kind === 'assessment' ? undefined : ofKind(ahead, kind).at(-1);
        const date = last?.date ?? addDays(today, FIRST_SUGGESTION_DAYS[kind]);
        return {
            title,
            detail,
            paper: { ...paper, kind, date, startTime: null } satisfies NewPaper,
        };
    }

    const name = nextNumbered(
        capitalised(nounOf('assessment', schooling)),
        ofKind(dated, 'assessment')
    );
    const finals = undated('final').map((paper) =>
        offer('final', paper, paper.name, `Final · ${lengthText(paper)}`)
    );
    return [
        offer('assessment', { name, ...NO_LENGTH }),
        ...(kindsFor(schooling).includes('trial')
            ? [offer('trial', undated('trial')[0] ?? listed[0] ?? UNLISTED)]
            : []),
        ...(listed.length > 0
            ? finals
            : [offer('final', UNLISTED, 'Final exam')]),
    ];
}
