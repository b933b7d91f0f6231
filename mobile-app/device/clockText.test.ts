import { expect, test, vi } from 'vitest';

import { at, SYDNEY } from '../../testing/clock';
import { timesText, wallTimeText } from './clockText';
import { uses24Hours } from './hourCycle';

const between = (from: string, to: string) =>
    timesText(at(`2027-01-05 ${from}`), at(`2027-01-05 ${to}`), SYDNEY);

test('a 12-hour device reads am and pm', () => {
    vi.mocked(uses24Hours).mockReturnValue(false);
    expect(['00:05', '09:50', '12:00', '22:00'].map(wallTimeText)).toEqual([
        '12:05 am',
        '9:50 am',
        '12 pm',
        '10 pm',
    ]);
    expect(between('16:00', '16:30')).toBe('4:00–4:30 pm');
    expect(between('11:30', '12:10')).toBe('11:30 am–12:10 pm');
});

test('a 24-hour device reads the same times its own way', () => {
    expect(wallTimeText('22:00')).toBe('22:00');
    expect(between('11:30', '12:10')).toBe('11:30–12:10');
});
