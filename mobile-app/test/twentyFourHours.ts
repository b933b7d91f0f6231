// Whatever this machine's locale, tests run on a 24-hour device unless they say.
import { beforeEach, vi } from 'vitest';

import { uses24Hours } from '@/device/hourCycle';

vi.mock('@/device/hourCycle', () => ({ uses24Hours: vi.fn() }));
beforeEach(() => void vi.mocked(uses24Hours).mockReturnValue(true));
