import { AboutYou } from '@/components/screens/AboutYou';
import { FindSchool } from '@/components/screens/FindSchool';
import { FindUniversity } from '@/components/screens/FindUniversity';
import { NameUnits } from '@/components/screens/NameUnits';
import { PickSubjects } from '@/components/screens/PickSubjects';
import { usePickSubjectsData } from '@/screenData/pickSubjects';
import {
    useAboutYouData,
    useFindSchoolData,
    useFindUniversityData,
    useNameUnitsData,
} from '@/screenData/studiesSteps';

import type { AppParams, AppRoute } from './params';

/** Onboarding needs no step here: a finished profile replaces its screens. */
function backToSettings({ navigation }: AppRoute<keyof AppParams>) {
    const { routes } = navigation.getState();
    if (routes.some(({ name }) => name === 'Settings'))
        navigation.popTo('Settings');
}

export function AboutYouRoute(props: AppRoute<'AboutYou'>) {
    const data = useAboutYouData({
        highschool: () => props.navigation.navigate('FindSchool'),
        university: () => props.navigation.navigate('FindUniversity'),
        friends: () => backToSettings(props),
    });
    return <AboutYou {...data} />;
}

export function FindSchoolRoute({ navigation }: AppRoute<'FindSchool'>) {
    const data = useFindSchoolData(() => navigation.navigate('PickSubjects'));
    return <FindSchool {...data} />;
}

export function PickSubjectsRoute(props: AppRoute<'PickSubjects'>) {
    return (
        <PickSubjects {...usePickSubjectsData(() => backToSettings(props))} />
    );
}

export function FindUniversityRoute({
    navigation,
}: AppRoute<'FindUniversity'>) {
    const data = useFindUniversityData(() => navigation.navigate('NameUnits'));
    return <FindUniversity {...data} />;
}

export function NameUnitsRoute(props: AppRoute<'NameUnits'>) {
    return <NameUnits {...useNameUnitsData(() => backToSettings(props))} />;
}
