export const getLocales = jest.fn(() => [
  {
    languageTag: 'en-IE',
    languageCode: 'en',
    regionCode: 'IE',
    temperatureUnit: 'celsius',
    measurementSystem: 'metric',
  },
]);
