import { setImmediate as nextTurn } from 'node:timers/promises';

import { afterEach } from 'vitest';

// Vitest fails a run whose worker hasn't read its messages for a minute, as in a file of long sums.
afterEach(() => nextTurn());
