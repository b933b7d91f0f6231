import {
    breakMinutes,
    focusLength,
    formatMinutes,
    LIMITS,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile } from '@/api/resources/account/queries';
import type { MinutesChoice } from '@/components/kit/MinutesSheet';
import type { StarterData } from '@/components/timer/Starter';
import { haptic } from '@/device/haptics';
import { useSuggestion } from '@/screenData/exams/suggestion';
import type { Timetable } from '@/screenData/exams/timetable';
import { withShortNames } from '@/screenData/studies/shortNames';
import { requireMinutes } from '@/screenData/typedMinutes';

import { startTimerOn } from './startTimer';
import { subjectToStart } from './subjectToStart';

const USUAL_LENGTHS = [25, 50];
const USUAL_BREAKS = [5, 10, 15];
const USUAL_GOALS = [60, 120, 180, 240];

function optionsOf(usual: number[], ...own: (number | null)[]) {
    const all = new Set([
        ...usual,
        ...own.filter((minutes) => minutes !== null),
    ]);
    return [...all].map((minutes) => ({
        minutes,
        title: formatMinutes(minutes),
    }));
}

export function useDailyGoal(): MinutesChoice {
    const { writes } = useAccount();
    const chosen = useProfile().dailyGoalMin;
    const onChoose = (dailyGoalMin: number | null) =>
        writes.add({ kind: 'settings.edit', changes: { dailyGoalMin } });
    return {
        chosen,
        options: [
            { minutes: null, title: 'No goal' },
            ...optionsOf(USUAL_GOALS, chosen),
        ],
        onChoose,
        onType: (text) => onChoose(requireMinutes(text, 1, LIMITS.maxGoalMin)),
    };
}

function useLength(): MinutesChoice {
    const { preferences, writes } = useAccount();
    const chosen = useProfile().lengthMin;
    const own = useStore(preferences, (state) => state.ownLengthMin);
    const onChoose = (lengthMin: number | null) =>
        writes.add({ kind: 'settings.edit', changes: { lengthMin } });
    return {
        chosen,
        options: [
            {
                minutes: null,
                title: 'Open',
                detail: 'Counts up until you finish.',
            },
            ...optionsOf(USUAL_LENGTHS, own, chosen),
        ],
        onChoose,
        onType(text) {
            const ownLengthMin = requireMinutes(text, 1, LIMITS.maxLengthMin);
            preferences.setState({ ownLengthMin });
            onChoose(ownLengthMin);
        },
    };
}

function useBreak(): StarterData['rest'] {
    const { writes } = useAccount();
    const { lengthMin, breakMin: chosen } = useProfile();
    if (lengthMin === null) return null;
    const onChoose = (breakMin: number | null) =>
        writes.add({ kind: 'settings.edit', changes: { breakMin } });
    const fifth = formatMinutes(breakMinutes(focusLength(lengthMin), 1));
    return {
        chosen,
        text: chosen ? formatMinutes(chosen) : fifth,
        options: [
            { minutes: null, title: 'A fifth of the length', detail: fifth },
            ...optionsOf(USUAL_BREAKS, chosen),
        ],
        onChoose,
        onType: (text) => onChoose(requireMinutes(text, 1, LIMITS.maxBreakMin)),
    };
}

export function useStarterData(timetable: Timetable): StarterData {
    const account = useAccount();
    const { preferences } = account;
    const { subjects } = useProfile();
    const subjectId = useStore(preferences, (state) => state.subjectId);
    const pickedOn = useStore(preferences, (state) => state.pickedOn);
    const suggestion = useSuggestion(timetable.ahead);
    const { ordered, chosen } = subjectToStart(
        withShortNames(subjects),
        timetable,
        {
            subjectId,
            pickedOn,
            suggestedId: suggestion?.subject.id,
        }
    );
    const suggested = ordered.find(({ id }) => id === suggestion?.subject.id);
    return {
        subjects: ordered,
        suggestion:
            suggestion && suggested
                ? {
                      id: suggested.id,
                      title: `Study ${suggested.shortName} next`,
                      reason: suggestion.reason,
                  }
                : null,
        chosenId: chosen?.id ?? null,
        length: useLength(),
        rest: useBreak(),
        onChoose({ id }) {
            haptic('tap');
            preferences.setState({ subjectId: id, pickedOn: timetable.today });
        },
        onStart: () => chosen && startTimerOn(account, chosen),
    };
}
