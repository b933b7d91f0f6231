import { subjectNameKey } from '@study-timer-friends/rules';

import type { Me, UserSubject } from '@/api/types';
import { curriculumName } from '@/wording';

function labelled(subject: UserSubject, others: UserSubject[]): UserSubject {
    const key = subjectNameKey(subject.name);
    const shared = others.some(
        ({ id, name }) => id !== subject.id && subjectNameKey(name) === key
    );
    const label = subject.own ? 'my own' : curriculumName(subject.curriculum);
    return shared && label
        ? { ...subject, name: `${subject.name} (${label})` }
        : subject;
}

/**
 * Tells apart subjects that share a name. One that the user takes keeps its plain
 * name when its only twin is dropped.
 */
export function withSubjectLabels(me: Me): Me {
    const all = [...me.subjects, ...me.droppedSubjects];
    return {
        ...me,
        subjects: me.subjects.map((one) => labelled(one, me.subjects)),
        droppedSubjects: me.droppedSubjects.map((one) => labelled(one, all)),
    };
}
