export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const secrets = new Map<string, string>();

export const getItemAsync = jest.fn(async (key: string) => secrets.get(key) ?? null);
export const setItemAsync = jest.fn(
  async (key: string, text: string) => void secrets.set(key, text),
);
