/** Builds a value the first time that each owner asks, and keeps it while the owner lives. */
export const oncePer = <Owner extends object, Value>(
  build: (owner: Owner) => Value,
): ((owner: Owner) => Value) => {
  const built = new WeakMap<Owner, Value>();
  return owner => {
    if (!built.has(owner)) built.set(owner, build(owner));
    return built.get(owner) as Value;
  };
};
