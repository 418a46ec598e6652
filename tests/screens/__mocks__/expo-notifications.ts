// The real module throws on import under the Android preset.
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
