export function createMemoryStorage() {
  const valueByKey = new Map();
  return {
    valueByKey,
    getItem: async key => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async key => void valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, valueByKey.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) =>
        valueByKey.set(key, value),
      ),
    removeMany: async keys => keys.forEach(key => valueByKey.delete(key)),
  };
}
