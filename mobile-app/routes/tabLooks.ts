import type { IconName } from '@/components/kit/Appearance';

import type { TabParams } from './params';

export type TabName = keyof TabParams;

const ICONS: Record<TabName, [idle: IconName, chosen: IconName]> = {
    Focus: ['timer-outline', 'timer'],
    Plan: ['checkbox-marked-circle-outline', 'checkbox-marked-circle'],
    Progress: ['calendar-month-outline', 'calendar-month'],
    Squads: ['account-group-outline', 'account-group'],
    League: ['trophy-outline', 'trophy'],
};

export const TAB_NAMES = Object.keys(ICONS) as TabName[];

export const tabIcon = (name: TabName, chosen: boolean) =>
    ICONS[name][chosen ? 1 : 0];

export const tabLabel = (name: TabName, waiting: number) =>
    waiting > 0 ? `${name}, ${waiting} waiting` : name;
