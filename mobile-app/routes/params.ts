import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
    CompositeScreenProps,
    NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SessionLink } from '@/viewModels';

export type SignInParams = {
    Welcome: undefined;
    Privacy: undefined;
    SignInCode: undefined;
};

export type TabParams = {
    Focus: undefined;
    Plan: undefined;
    Progress: { month?: string } | undefined;
    Squads: undefined;
    League: undefined;
};

export type AppParams = {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    AboutYou: undefined;
    FindSchool: undefined;
    PickSubjects: undefined;
    FindUniversity: undefined;
    NameUnits: undefined;
    SessionSummary: SessionLink;
    ShareSticker: SessionLink;
    Exams: undefined;
    AddPapers: { subjectId?: string };
    Subject: { subjectId: string };
    Year: { year: string };
    YearSticker: { year: string };
    WeekPoints: { weekKey?: string };
    PastWeeks: undefined;
    WeekRecap: { weekKey: string };
    DayDetail: { date: string };
    AddPastStudy: { date?: string };
    SquadDetail: { id: string };
    Settings: undefined;
    Blocked: undefined;
    Privacy: undefined;
    Sync: undefined;
    Log: undefined;
    Credits: undefined;
};

/** A list's line has the user's note too, which is no part of an address. */
export const sessionParams = ({ id, localDate }: SessionLink) => ({
    id,
    localDate,
});

export const yearParams = (year: number) => ({ year: String(year) });

export type AppRoute<Name extends keyof AppParams> = NativeStackScreenProps<
    AppParams,
    Name
>;

export type TabRoute<Name extends keyof TabParams> = CompositeScreenProps<
    BottomTabScreenProps<TabParams, Name>,
    NativeStackScreenProps<AppParams>
>;
