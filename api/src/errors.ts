import { LIMITS } from '@study-timer-friends/rules';

/** Every refusal that the API gives: its status, and words for a student. */
export const REFUSALS = {
    invalid_input: [400, 'That request could not be read.'],
    wrong_code: [400, 'That code is not right. Check it and try again.'],
    code_expired: [400, 'That code no longer works. Ask for a new one.'],
    address_rejected: [
        400,
        'That address does not take e-mail. Check its spelling.',
    ],
    unknown_school: [400, 'That school is not in the list.'],
    unknown_university: [400, 'That university is not in the list.'],
    unknown_subject: [400, 'That subject could not be found.'],
    too_many_subjects: [
        400,
        `You can have at most ${LIMITS.subjectsPerUser} subjects.`,
    ],
    too_many_units: [
        400,
        `You can have at most ${LIMITS.unitsPerStudent} units.`,
    ],
    name_not_allowed: [400, 'That name is not allowed here. Try another.'],
    unauthorized: [401, 'Sign in again to carry on.'],
    account_deleted: [401, 'This account was deleted.'],
    onboarding_required: [403, 'Finish setting up your account first.'],
    account_suspended: [403, 'A moderator has suspended this account.'],
    address_not_allowed: [403, 'Use the address that your school has listed.'],
    not_a_member: [403, 'You are not in this squad.'],
    not_an_admin: [403, 'Only a squad admin can do that.'],
    earlier_admin: [
        403,
        'They were an admin before you, so you cannot do that.',
    ],
    blocked: [403, 'You cannot do that with this person.'],
    left_squad: [
        403,
        'They left this squad, and can come back only with its invite code.',
    ],
    not_found: [404, 'That could not be found.'],
    session_not_found: [404, 'That session could not be found.'],
    exam_not_found: [404, 'That exam could not be found.'],
    paper_not_found: [404, 'That paper could not be found.'],
    task_not_found: [404, 'That task could not be found.'],
    user_not_found: [404, 'That person could not be found.'],
    member_not_found: [404, 'That person is not in this squad.'],
    invite_not_found: [404, 'No squad has that invite code.'],
    nickname_taken: [409, 'That nickname is taken. Try another.'],
    timer_running: [409, 'A timer is already running on another device.'],
    timer_ended: [409, 'That timer has already ended.'],
    note_changed: [
        409,
        'Another device changed this note, and the two are too long to join.',
    ],
    too_many_sessions: [
        409,
        `A week holds at most ${LIMITS.sessionsPerWeek} sessions.`,
    ],
    too_many_exams: [
        409,
        `You can keep at most ${LIMITS.examsPerUser} exams. Delete an old one first.`,
    ],
    too_many_papers: [
        409,
        `You can add at most ${LIMITS.loggedPapersPerUser} papers. Delete an old one first.`,
    ],
    too_many_tasks: [409, `A day holds at most ${LIMITS.tasksPerDay} tasks.`],
    too_many_squads: [
        409,
        `Nobody can be in more than ${LIMITS.squadsPerUser} squads.`,
    ],
    too_many_adds: [
        409,
        'They have too many squads waiting for an answer. Send them the invite code.',
    ],
    squad_full: [
        409,
        `This squad is full: it has ${LIMITS.squadMembers} members.`,
    ],
    squad_id_taken: [409, 'That squad could not be created. Try again.'],
    already_member: [409, 'They are already in this squad.'],
    not_stayed: [409, 'They have not chosen to stay in this squad yet.'],
    last_admin: [409, 'Make someone else an admin before you leave.'],
    already_reported: [
        409,
        'A moderator already has your report, and it is full.',
    ],
    not_studying: [409, 'They are not studying right now.'],
    session_deleted: [410, 'That session was deleted.'],
    body_too_large: [413, 'That is too much to send at once.'],
    not_json: [415, 'Send the request as JSON.'],
    too_many_codes: [
        429,
        `Too many codes went to that address. Enter one that you asked for, or the long code in any of those e-mails.`,
    ],
    too_many_requests: [429, 'Too many requests. Try again in a few minutes.'],
    internal: [500, 'Something went wrong on our side. Try again.'],
    mail_unavailable: [503, 'We could not send the e-mail. Try again soon.'],
    storage_full: [
        503,
        'The server has no room to save that. Try again later.',
    ],
    database_unavailable: [503, 'The server is busy. Try again in a moment.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export class Refusal extends Error {
    readonly code: RefusalCode;
    readonly status: number;

    constructor(code: RefusalCode, message?: string, options?: ErrorOptions) {
        const [status, standardMessage] = REFUSALS[code];
        super(message ?? standardMessage, options);
        this.name = 'Refusal';
        this.code = code;
        this.status = status;
    }

    toBody() {
        return { error: { code: this.code, message: this.message } };
    }
}

/** Refuses the input if one of the rules found a problem with it. */
export function refuseProblem(problem: string | null): void {
    if (problem) throw new Refusal('invalid_input', problem);
}

/**
 * What may be logged of an error. Messages are left out: the database's quote
 * query parameters, and the mail server's quote addresses.
 */
export function loggable(error: unknown): object {
    if (!(error instanceof Error)) return { type: typeof error };
    const stack = error.stack ?? '';
    const frames = stack.slice(
        stack.indexOf(error.message) + error.message.length
    );
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        frames: frames.match(/(?<=^ {4}at ).+/gm),
        cause: error.cause === undefined ? undefined : loggable(error.cause),
    };
}
