import {
    formatMinutes,
    LIMITS,
    sitsFinalExams,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile } from '@/api/resources/account/queries';
import { useCataloguePapers, useExams } from '@/api/resources/exams/queries';
import type { MinutesChoice } from '@/components/kit/MinutesSheet';
import type { StarterData } from '@/components/timer/Starter';
import { haptic } from '@/device/haptics';
import { lengthText, practiceOf } from '@/screenData/exams/examWords';
import { withShortNames } from '@/screenData/studies/shortNames';
import { requireMinutes } from '@/screenData/typedMinutes';

import { startTimerOn } from './startTimer';

const USUAL_LENGTHS = [25, 50];
const USUAL_GOALS = [60, 120, 180, 240];

function optionsOf(usual: number[], own: number | null) {
    const all = new Set(own === null ? usual : [...usual, own]);
    return [...all].map((minutes) => ({
        minutes,
        title: formatMinutes(minutes),
    }));
}

export function useDailyGoal(): MinutesChoice {
    const { preferences } = useAccount();
    const chosen = useStore(preferences, (state) => state.dailyGoalMin);
    const onChoose = (dailyGoalMin: number | null) =>
        preferences.setState({ dailyGoalMin });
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

export function useStarterData(takesOver: boolean): StarterData {
    const account = useAccount();
    const { preferences } = account;
    const { subjects, yearGroup } = useProfile();
    const { subjectId, lengthMin, ownLengthMin } = useStore(preferences);
    const chosen = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
    const { exams } = useExams();
    const { papers: listed } = useCataloguePapers(
        chosen && sitsFinalExams(yearGroup) ? [chosen.id] : []
    );
    // The user's own lengths come last, and so replace the catalogue's.
    const papers = new Map(
        [
            ...listed.flat(),
            ...exams.filter(
                ({ subjectId: id, workingMin }) =>
                    id === chosen?.id && workingMin
            ),
        ].map((paper) => [paper.name, paper])
    );
    return {
        papers: [...papers.values()].map((paper) => ({
            name: paper.name,
            detail: lengthText(paper),
            onStart: () =>
                chosen &&
                startTimerOn(account, chosen, {
                    ...practiceOf(paper),
                    takesOver,
                }),
        })),
        subjects: withShortNames(subjects),
        chosenId: chosen?.id ?? null,
        takesOver,
        length: {
            chosen: lengthMin,
            options: [
                {
                    minutes: null,
                    title: 'Open',
                    detail: 'Counts up until you finish.',
                },
                ...optionsOf(USUAL_LENGTHS, ownLengthMin),
            ],
            onChoose: (minutes) => preferences.setState({ lengthMin: minutes }),
            onType(text) {
                const minutes = requireMinutes(text, 1, LIMITS.maxLengthMin);
                preferences.setState({
                    lengthMin: minutes,
                    ownLengthMin: minutes,
                });
            },
        },
        onChoose({ id }) {
            haptic('tap');
            preferences.setState({ subjectId: id });
        },
        onStart: () => chosen && startTimerOn(account, chosen, { takesOver }),
    };
}
