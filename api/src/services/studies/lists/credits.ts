export interface Credit {
    title: string;
    text: string;
}

const IMPORTED_SCHOOLS =
    'School data © Australian Curriculum, Assessment and Reporting Authority (ACARA), Australian Schools List (asl.acara.edu.au), licensed under CC BY 4.0. Filtered and modified. ACARA does not endorse this product.';
const STARTER_SCHOOLS =
    'This server has a short, model-written starter list of well-known schools. If yours is missing, type its name instead.';

export function creditsFor(schoolsImported: boolean): Credit[] {
    return [
        {
            title: 'Schools',
            text: schoolsImported ? IMPORTED_SCHOOLS : STARTER_SCHOOLS,
        },
        {
            title: 'Subjects',
            text: 'Subject names follow NESA, VCAA, QCAA, SCSA, the SACE Board, TASC, ACT BSSS, ACARA and the IB. None of them endorses this product.',
        },
        {
            title: 'Exam papers',
            text: 'Names and lengths were read second-hand from public timetables and syllabuses, and about half are model-written. Check them against your own timetable.',
        },
        {
            title: 'Universities',
            text: 'Based on the Hipo university domains list, © 2014-2025 Hipo, under the MIT licence.',
        },
    ];
}
