import { AboutYouScreen } from '@/components/studies/AboutYouScreen';
import { FindSchoolScreen } from '@/components/studies/FindSchoolScreen';
import { FindUniversityScreen } from '@/components/studies/FindUniversityScreen';
import { NameUnitsScreen } from '@/components/studies/NameUnitsScreen';
import { PickSubjectsScreen } from '@/components/studies/PickSubjectsScreen';
import { usePickSubjectsData } from '@/screenData/studies/pickSubjects';
import type { Exits } from '@/screenData/studies/studiesDraft';
import {
    useAboutYouData,
    useFindSchoolData,
    useFindUniversityData,
    useNameUnitsData,
} from '@/screenData/studies/studiesSteps';

import type { AppParams, AppRoute } from './params';

function exitsOf({ navigation }: AppRoute<keyof AppParams>): Exits {
    return {
        // Onboarding needs no step here: a finished profile replaces its screens.
        onSaved() {
            const { routes } = navigation.getState();
            if (routes.some(({ name }) => name === 'Settings'))
                navigation.popTo('Settings');
        },
        onNicknameRefused: () => navigation.popTo('AboutYou'),
    };
}

export function AboutYouRoute(props: AppRoute<'AboutYou'>) {
    const next = {
        highschool: () => props.navigation.navigate('FindSchool'),
        university: () => props.navigation.navigate('FindUniversity'),
    };
    return <AboutYouScreen {...useAboutYouData(next, exitsOf(props))} />;
}

export function FindSchoolRoute({ navigation }: AppRoute<'FindSchool'>) {
    const data = useFindSchoolData(() => navigation.navigate('PickSubjects'));
    return <FindSchoolScreen {...data} />;
}

export function PickSubjectsRoute(props: AppRoute<'PickSubjects'>) {
    return <PickSubjectsScreen {...usePickSubjectsData(exitsOf(props))} />;
}

export function FindUniversityRoute({
    navigation,
}: AppRoute<'FindUniversity'>) {
    const data = useFindUniversityData(() => navigation.navigate('NameUnits'));
    return <FindUniversityScreen {...data} />;
}

export function NameUnitsRoute(props: AppRoute<'NameUnits'>) {
    return <NameUnitsScreen {...useNameUnitsData(exitsOf(props))} />;
}
