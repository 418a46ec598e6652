export const Accuracy = { Balanced: 3 };
export const PermissionStatus = { DENIED: 'denied' };
export const getForegroundPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const getCurrentPositionAsync = jest.fn();
