/** Writes the types of the app's routes, without which the compiler accepts any address. */

import { expo } from './expo';

expo(['customize', 'tsconfig.json']);
