// Whatever this machine's locale, tests run on a 24-hour device unless they say.
import { beforeEach, vi } from 'vitest';

import * as hourCycle from '@/device/hourCycle';

beforeEach(() => void vi.spyOn(hourCycle, 'uses24Hours').mockReturnValue(true));
