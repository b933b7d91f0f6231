import { HOUR_MS, MINUTE_MS, SECOND_MS } from './duration';

export const LIMITS = {
    discardWithinMs: 60 * SECOND_MS,
    longSessionWarningMs: 3 * HOUR_MS,
    lastCallMs: 5 * HOUR_MS + 45 * MINUTE_MS,
    timerLifeMs: 6 * HOUR_MS,
    clockToleranceMs: 2 * MINUTE_MS,
    minCountedMin: 5,
    maxCountedMin: 360,
    maxAddedMin: 600,
    pausesPerSession: 200,
    subjectsPerUser: 30,
    unitsPerStudent: 12,
    tasksPerDay: 200,
    squadsPerUser: 50,
    squadMembers: 50,
    divisionSeats: 30,
    boardRows: 50,
    boardOpensAt: 3,
    signInCodeLength: 6,
    codeWindowMin: 60,
} as const;
