/** On a phone, `Modal` hears the Back button by itself. */
export function useCloseOnBack(_onClose: () => void): void {}
