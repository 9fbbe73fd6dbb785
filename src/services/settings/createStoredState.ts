import type { KeyValuePort } from 'src/types/platform';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

export interface StoredShape<State> {
  key: string;
  defaults: State;
  accepts: { [Field in keyof State]: (value: unknown) => boolean };
}

export const oneOf =
  (choices: readonly unknown[]) =>
  (value: unknown): boolean =>
    choices.includes(value);

/** A store that is filled before its first read. A bad field falls back to its default alone. */
export const createStoredState = <State extends object>(
  keyValue: KeyValuePort,
  { key, defaults, accepts }: StoredShape<State>,
): StoreApi<State> => {
  const soundFieldsOf = (stored: unknown): State => {
    const found: Partial<State> = Object(stored);
    const state = { ...defaults };
    for (const field of Object.keys(defaults) as (keyof State)[]) {
      if (accepts[field](found[field]))
        state[field] = found[field] as State[keyof State];
    }
    return state;
  };

  return createStore<State>()(
    persist(() => defaults, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => ({
        getItem: keyValue.get,
        setItem: keyValue.set,
        removeItem: keyValue.remove,
      })),
      migrate: soundFieldsOf,
      merge: soundFieldsOf,
    }),
  );
};
