const MAX_SQL_VARIABLE_COUNT = 999;

/** Throws where SQLite does on Android 11 and earlier. */
function checkBatchSize(items) {
  if (items.length > MAX_SQL_VARIABLE_COUNT) {
    throw new Error(`too many SQL variables: ${items.length}`);
  }
  return items;
}

export function createMemoryStorage() {
  const valueByKey = new Map();
  return {
    valueByKey,
    getItem: async key => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async key => void valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
    getMany: async keys =>
      Object.fromEntries(
        checkBatchSize(keys).map(key => [key, valueByKey.get(key) ?? null]),
      ),
    setMany: async entries =>
      checkBatchSize(Object.entries(entries)).forEach(([key, value]) =>
        valueByKey.set(key, value),
      ),
    removeMany: async keys =>
      checkBatchSize(keys).forEach(key => valueByKey.delete(key)),
  };
}
