import { expect, it } from '@jest/globals';
import { instantAt, weekEndsAt } from '@study-timer-friends/rules';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

import { ZONE } from '@/native-test/phone';

const EIGHT_IN_SYDNEY = Date.parse('2027-01-06T08:00+11:00');

it('runs under a model that misleads dayjs as an iPhone does', () => {
    dayjs.extend(timezone);
    // eslint-disable-next-line no-restricted-syntax -- shows why it is banned
    const misled = dayjs.tz('2027-01-06 08:00', ZONE).valueOf();
    expect(misled).not.toBe(EIGHT_IN_SYDNEY);
});

it('finds wall times and the week’s end all the same', () => {
    expect(instantAt('2027-01-06', '08:00', ZONE)).toBe(EIGHT_IN_SYDNEY);
    expect(weekEndsAt('2027-06-16', 'Australia/Adelaide')).toBe(
        Date.parse('2027-06-21T00:00+09:30')
    );
});
