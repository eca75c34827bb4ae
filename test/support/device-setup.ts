import fc from 'fast-check';

import { device } from '@/test/stand-ins/device';

fc.configureGlobal({ seed: 1048, numRuns: 200 });

beforeEach(() => device.reset());
afterAll(() => device.reset());
