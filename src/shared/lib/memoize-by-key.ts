/** Returns a function that creates one value per key, such as one store per firm. */
export function memoizeByKey<Value>(createValue: (key: string) => Value): (key: string) => Value {
  const valuesByKey = new Map<string, Value>();

  return (key) => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
