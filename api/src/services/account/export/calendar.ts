import {
    addDays,
    examEndsAt,
    examEveAt,
    type ExamSitting,
    examTitle,
    HOUR_MS,
    instantAt,
    kindName,
    SECOND_MS,
    splitExams,
} from '@study-timer-friends/rules';
import ical, { ICalAlarmType, type ICalEventData } from 'ical-generator';

import type { Account } from '@/services/account/accounts';
import * as profiles from '@/services/account/profiles';
import type { ServiceContext } from '@/services/context';
import * as exams from '@/services/exams/exams';

const APP = 'Study Timer Friends';

const alertBefore = (ms: number) => ({
    type: ICalAlarmType.display,
    triggerBefore: ms / SECOND_MS,
});

function timingOf(exam: ExamSitting, zone: string): ICalEventData {
    const { date, startTime, workingMin } = exam;
    const startsAt = instantAt(date, startTime ?? '00:00', zone);
    const eveAlert = alertBefore(startsAt - examEveAt(exam, zone));
    if (startTime === null) {
        return {
            allDay: true,
            start: new Date(date),
            end: new Date(addDays(date, 1)),
            alarms: [eveAlert],
        };
    }
    return {
        start: new Date(startsAt),
        end: workingMin === null ? null : new Date(examEndsAt(exam, zone)),
        alarms: [eveAlert, alertBefore(HOUR_MS)],
    };
}

/** The dates still to come in the subjects that the user takes. */
export async function examsCalendar(
    context: ServiceContext,
    { id, timezone, version }: Account
) {
    const now = context.clock();
    const me = await profiles.read(context, id);
    const { ahead } = splitExams(
        (await exams.list(context, id)).items,
        now,
        timezone
    );
    const events = ahead.flatMap((exam) => {
        const subject = me.subjects.find(({ id }) => id === exam.subjectId);
        if (!subject) return [];
        return {
            // A calendar replaces the event that has this id, if the sequence has risen.
            id: `${exam.id}@study-timer-friends`,
            sequence: version,
            stamp: new Date(now),
            summary: examTitle(subject.name, exam),
            description: kindName(exam.kind, me),
            ...timingOf(exam, timezone),
        };
    });
    const prodId = { company: APP, product: 'Exams' };
    return `${ical({ prodId, events }).toString()}\r\n`;
}
