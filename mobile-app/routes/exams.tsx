import { useLayoutEffect } from 'react';

import { AddPapersScreen } from '@/components/exams/AddPapersScreen';
import { CalendarSheet } from '@/components/exams/CalendarSheet';
import { ExamsScreen } from '@/components/exams/ExamsScreen';
import { SubjectList } from '@/components/exams/SubjectList';
import {
    SubjectScreen,
    UntakenSubjectScreen,
} from '@/components/exams/SubjectScreen';
import { useFileData } from '@/screenData/account/export';
import { useAddPapersData } from '@/screenData/exams/addPapers';
import { useExamsData, useSubjectListData } from '@/screenData/exams/exams';
import { useSubjectData, useTakenSubject } from '@/screenData/exams/subject';
import type { SubjectTag } from '@/viewModels';

import { type AppRoute, yearParams } from './params';

function SubjectListRoute({ navigation }: AppRoute<'Exams'>) {
    return (
        <SubjectList
            {...useSubjectListData()}
            onOpenSubject={(subjectId) =>
                navigation.navigate('Subject', { subjectId })
            }
        />
    );
}

function CalendarRoute({ onClose }: { onClose(): void }) {
    return <CalendarSheet file={useFileData('exams')} onClose={onClose} />;
}

export function ExamsRoute(props: AppRoute<'Exams'>) {
    const { navigation } = props;
    return (
        <ExamsScreen
            {...useExamsData()}
            subjects={<SubjectListRoute {...props} />}
            calendar={(onClose) => <CalendarRoute onClose={onClose} />}
            onAddPapers={() => navigation.navigate('AddPapers', {})}
            onOpenYear={(year) => navigation.navigate('Year', yearParams(year))}
        />
    );
}

export function AddPapersRoute({ navigation, route }: AppRoute<'AddPapers'>) {
    return (
        <AddPapersScreen
            {...useAddPapersData(route.params.subjectId)}
            onDone={navigation.goBack}
        />
    );
}

function TakenSubjectRoute({
    subject,
    navigation,
    route,
}: AppRoute<'Subject'> & { subject: SubjectTag }) {
    return (
        <SubjectScreen
            {...useSubjectData(subject)}
            onAddDate={() => navigation.navigate('AddPapers', route.params)}
        />
    );
}

export function SubjectRoute(props: AppRoute<'Subject'>) {
    const { navigation, route } = props;
    const subject = useTakenSubject(route.params.subjectId);
    const title = subject?.name ?? 'Subject';
    useLayoutEffect(
        () => navigation.setOptions({ title }),
        [navigation, title]
    );
    return subject ? (
        <TakenSubjectRoute {...props} subject={subject} />
    ) : (
        <UntakenSubjectScreen />
    );
}
