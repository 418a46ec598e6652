import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';

// Phones run Expo's versions of these. Node's own timeout would ignore Jest's clock.
Object.assign(AbortSignal, { timeout: undefined, any: undefined });
installAbortSignalPatch(AbortSignal);
