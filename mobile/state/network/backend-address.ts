/** Null in a build without a backend, which has forecasts but no radar or alerts. */
export const BACKEND_URL: string | null =
  process.env.EXPO_PUBLIC_BACKEND_URL?.trim().replace(/\/+$/, '') || null;

/** A phone app stands alone: its forecasts must not wait for the backend. */
export const IS_SERVED_BY_BACKEND: boolean = false;
