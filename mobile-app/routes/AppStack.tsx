import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';

import {
    BlockedRoute,
    CreditsRoute,
    LogRoute,
    PrivacyRoute,
    SettingsRoute,
    SyncRoute,
} from './account';
import { BesideRail } from './BesideRail';
import { AddPapersRoute, ExamsRoute, SubjectRoute } from './exams';
import { PastWeeksRoute, WeekPointsRoute, WeekRecapRoute } from './league';
import { STACK_HEADER } from './NavigationRoot';
import type { AppParams } from './params';
import {
    AddPastStudyRoute,
    DayDetailRoute,
    YearRoute,
    YearStickerRoute,
} from './progress';
import { SessionSummaryRoute, ShareStickerRoute } from './sessions';
import { SquadDetailRoute } from './squads';
import {
    AboutYouRoute,
    FindSchoolRoute,
    FindUniversityRoute,
    NameUnitsRoute,
    PickSubjectsRoute,
} from './studies';
import { StudiesStepRoute } from './StudiesStepRoute';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<AppParams>();

const studiesStep: ComponentProps<typeof Group>['screenLayout'] = (props) => (
    <StudiesStepRoute {...(props as ComponentProps<typeof StudiesStepRoute>)} />
);

export function AppStack({ onboarded }: { onboarded: boolean }) {
    return (
        <Navigator
            screenOptions={STACK_HEADER}
            layout={
                onboarded ? (stack) => <BesideRail {...stack} /> : undefined
            }
        >
            {onboarded && (
                <Group>
                    <Screen
                        name="Tabs"
                        component={Tabs}
                        options={{ headerShown: false }}
                    />
                    <Screen
                        name="SessionSummary"
                        component={SessionSummaryRoute}
                        options={{ title: 'Session' }}
                    />
                    <Screen
                        name="ShareSticker"
                        component={ShareStickerRoute}
                        options={{ title: 'Sticker' }}
                    />
                    <Screen name="Exams" component={ExamsRoute} />
                    <Screen
                        name="AddPapers"
                        component={AddPapersRoute}
                        options={{ title: 'Add papers' }}
                    />
                    <Screen name="Subject" component={SubjectRoute} />
                    <Screen
                        name="Year"
                        component={YearRoute}
                        options={{ title: 'Your year' }}
                    />
                    <Screen
                        name="YearSticker"
                        component={YearStickerRoute}
                        options={{ title: 'Sticker' }}
                    />
                    <Screen
                        name="WeekPoints"
                        component={WeekPointsRoute}
                        options={{ title: 'Your points' }}
                    />
                    <Screen
                        name="PastWeeks"
                        component={PastWeeksRoute}
                        options={{ title: 'Past weeks' }}
                    />
                    <Screen
                        name="WeekRecap"
                        component={WeekRecapRoute}
                        options={{ title: 'Recap' }}
                    />
                    <Screen
                        name="DayDetail"
                        component={DayDetailRoute}
                        options={{ title: 'Day' }}
                    />
                    <Screen
                        name="AddPastStudy"
                        component={AddPastStudyRoute}
                        options={{ title: 'Add past study' }}
                    />
                    <Screen name="SquadDetail" component={SquadDetailRoute} />
                    <Screen name="Settings" component={SettingsRoute} />
                    <Screen
                        name="Blocked"
                        component={BlockedRoute}
                        options={{ title: 'Blocked people' }}
                    />
                    <Screen name="Privacy" component={PrivacyRoute} />
                    <Screen name="Sync" component={SyncRoute} />
                    <Screen name="Log" component={LogRoute} />
                    <Screen
                        name="Credits"
                        component={CreditsRoute}
                        options={{ title: 'Data credits' }}
                    />
                </Group>
            )}
            <Group screenLayout={studiesStep}>
                <Screen
                    name="AboutYou"
                    component={AboutYouRoute}
                    options={{ title: 'About you' }}
                />
                <Screen
                    name="FindSchool"
                    component={FindSchoolRoute}
                    options={{ title: 'Your school' }}
                />
                <Screen
                    name="PickSubjects"
                    component={PickSubjectsRoute}
                    options={{ title: 'Your subjects' }}
                />
                <Screen
                    name="FindUniversity"
                    component={FindUniversityRoute}
                    options={{ title: 'Your university' }}
                />
                <Screen
                    name="NameUnits"
                    component={NameUnitsRoute}
                    options={{ title: 'What you study' }}
                />
            </Group>
        </Navigator>
    );
}
