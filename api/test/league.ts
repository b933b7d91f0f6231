import { times } from './client';
import type { Api, Student } from './harness';

/** One student for each length, who studied that long on Tuesday morning. */
export async function studentsWith(api: Api, ...minutes: number[]) {
    const students: Student[] = [];
    // Only the sessions race: a busy machine would time out 300 sign-ins at once.
    while (students.length < minutes.length) students.push(await api.student());
    await times(minutes.length, (index) =>
        students[index]!.study('Tue 08:00', minutes[index]!)
    );
    return students as [Student, Student, Student, Student, ...Student[]];
}

/** Each university's line on its board, as `rank name minutes/students`. */
export async function universityLines(viewer: Student) {
    const { items } = await viewer.call('getUniversityBoard');
    return items.map(
        (row) => `${row.rank} ${row.name} ${row.minutes}/${row.activeStudents}`
    );
}
