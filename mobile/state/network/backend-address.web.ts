export const BACKEND_URL: string | null = window.location.origin;

export const IS_SERVED_BY_BACKEND: boolean = true;
