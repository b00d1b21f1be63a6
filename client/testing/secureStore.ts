export const secureItems = new Map<string, string>();

/** The keychain refuses other keys, and so does this stand-in. */
function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

const getItem = (key: string) => secureItems.get(checked(key)) ?? null;
const setItem = (key: string, value: string) => void secureItems.set(checked(key), value);

export const secureStore = {
  getItem,
  setItem,
  getItemAsync: jest.fn(async (key: string) => getItem(key)),
  setItemAsync: jest.fn(async (key: string, value: string) => setItem(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => void secureItems.delete(checked(key))),
  isAvailableAsync: async () => true,
};
