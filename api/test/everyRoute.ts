import { toIso } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import { FIXED_CODE } from '../../testing/students';
import type { Input, Operation } from './client';
import { type Api, squadOf } from './harness';

/** A student with one of everything, and a sound input for each operation. */
export async function furnishedStudent(api: Api) {
    const [student, mate, stranger] = [
        await api.student({ units: ['Private Latin'] }),
        await api.student(),
        await api.student(),
    ];
    const { subjectId, email } = student;
    const { id, inviteCode } = await squadOf(student, mate);
    const date = '2031-11-17';
    const task = { id: randomUUID(), title: 'Private task', subjectId, date };
    await student.call('createTask', task);
    const note = 'Private note';
    const session = await student.study('Tue 16:00', 30, { note });
    const exam = {
        id: randomUUID(),
        subjectId,
        name: 'Private paper',
        date,
        startTime: '09:50',
        readingMin: 10,
        workingMin: 90,
        kind: 'trial',
        sat: false,
        mark: { score: 78.25, outOf: 80 },
    };
    await student.call('createExam', exam);
    const practice = { id: session.id, mark: { score: 78.25, outOf: 100 } };
    await student.call('savePracticePaper', practice);
    const logged = {
        id: randomUUID(),
        subjectId,
        name: 'Private mock',
        paper: 'Private part',
        date,
        minutes: 90,
        mark: practice.mark,
    };
    await student.call('logPracticePaper', logged);
    const timer = await student.start();
    await mate.start();
    const schools = await student.call('searchSchools', { q: 'sydney' });
    const schoolId = schools.items[0]!.id;

    const tap = { id: timer.id, at: toIso(api.now) };
    const courses = { yearGroup: 12, ib: false, senior: false };
    const profile = {
        segment: 'highschool',
        nickname: student.nickname,
        timezone: student.me.timezone,
        schoolId,
        yearGroup: 12,
        subjectIds: [subjectId],
        units: ['Private Latin'],
    };
    const inputs: Record<Operation, Input> = {
        getHealth: {},
        getContact: {},
        requestCode: { email, deviceId: 'phone' },
        verifyCode: { email, deviceId: 'phone', code: FIXED_CODE },
        signOut: {},
        signOutOthers: {},
        searchSchools: { q: 'high' },
        searchUniversities: { q: 'monash' },
        listSchoolSubjects: { id: schoolId, ...courses },
        listSubjects: { state: 'NSW', ...courses },
        getCredits: {},
        getMe: {},
        completeOnboarding: profile,
        updateMe: {
            ...profile,
            theme: 'dark',
            shareTotals: true,
        },
        deleteMe: {},
        checkNickname: { nickname: 'Anyone' },
        postSession: student.session('Tue 18:00', 30, {
            note,
            taskId: task.id,
            pauses: [{ from: api.iso('Tue 18:10'), to: api.iso('Tue 18:12') }],
        }),
        listSessions: {
            limit: 10,
            from: '2020-01-01',
            to: '2090-01-01',
            cursor: `${api.now}_${session.id}`,
        },
        markRecapSeen: { weekKey: session.weekKey },
        updateSession: {
            id: session.id,
            subjectId,
            note,
            endedAt: session.endedAt,
        },
        deleteSession: { id: session.id },
        listSessionCheers: { id: timer.id },
        getTimer: { id: session.id },
        startTimer: student.timer({ id: timer.id }),
        takeOverTimer: student.timer(tap),
        pauseTimer: tap,
        resumeTimer: tap,
        finishTimer: tap,
        finishTimerElsewhere: {
            ...tap,
            deviceId: 'tablet',
            sittingId: timer.id,
        },
        discardTimer: tap,
        listTasks: { date },
        createTask: { ...task, id: randomUUID() },
        updateTask: { ...task, done: true },
        reorderTasks: { date, ids: [task.id] },
        deleteTask: { id: task.id },
        listPapers: { id: subjectId },
        listExams: {},
        createExam: { ...exam, id: randomUUID() },
        updateExam: { ...exam, name: 'Private trial' },
        deleteExam: { id: exam.id },
        listPracticePapers: {},
        savePracticePaper: {
            ...practice,
            name: 'Private name',
            paper: 'Private part',
        },
        logPracticePaper: { ...logged, id: randomUUID() },
        updateLoggedPaper: logged,
        deletePracticePaper: { id: logged.id },
        getStudyYear: { year: new Date(api.now).getUTCFullYear() },
        exportSessions: {},
        exportMarks: {},
        exportAccount: {},
        exportExams: {},
        getDivision: {},
        getSubjectBoard: { subjectId },
        getUniversityBoard: {},
        getLastWeek: {},
        listWeeks: { cursor: '2090-W01' },
        listSquads: {},
        createSquad: { name: 'Another' },
        previewInvite: { inviteCode },
        joinSquad: { inviteCode },
        getSquad: { id },
        renameSquad: { id, name: 'Renamed' },
        addSquadMember: { id, nickname: stranger.nickname },
        removeSquadMember: { id, userId: mate.id },
        removeBlockedMembers: { id },
        makeSquadAdmin: { id, userId: mate.id },
        demoteSquadAdmin: { id, userId: mate.id },
        listSquadsRunBy: { userId: mate.id },
        listAdders: {},
        stayInSquad: { id },
        sendCheer: { squadId: id, toUserId: mate.id },
        listBlocks: {},
        blockUser: { userId: stranger.id },
        unblockUser: { userId: stranger.id },
        reportUser: { userId: stranger.id, reason: 'spam', text: 'Adverts' },
    };
    return { student, mate, stranger, session, timer, task, inputs };
}
