import { useCallback, useState, useSyncExternalStore } from 'react';
import { useUserStorage } from './useUserStorage.js';

const storesByStorage = new WeakMap();
const acceptAnyValue = () => true;

/** An in-memory copy of one stored value: `undefined` until read, `null` when there is none. */
function createStore(storage, key) {
  const listeners = new Set();
  let value;

  function publishValue(nextValue) {
    value = nextValue;
    listeners.forEach((listener) => listener());
  }

  async function loadValue() {
    const storedValue = await storage.getItem(key);
    if (value === undefined) publishValue(storedValue);
  }

  return {
    getValue: () => value,
    setValue(nextValue) {
      publishValue(nextValue ?? null);
      return storage.setItem(key, nextValue);
    },
    subscribe(listener) {
      listeners.add(listener);
      if (value === undefined) loadValue();
      return () => listeners.delete(listener);
    },
  };
}

function getStore(storage, key) {
  if (!storesByStorage.has(storage)) storesByStorage.set(storage, new Map());
  const stores = storesByStorage.get(storage);
  if (!stores.has(key)) stores.set(key, createStore(storage, key));
  return stores.get(key);
}

function resolveValue(storedValue, { initialValue, isValid }) {
  const value = storedValue ?? initialValue;
  return isValid(value) ? value : initialValue;
}

/**
 * `useState` that survives a restart. Components that use one `key` share its value.
 * @template T
 * @param {string} key
 * @param {T} initialValue Read on mount; used while nothing is stored, and after setting `null`.
 * @param {(value: unknown) => boolean} [isValid] Read on mount. A value that fails it counts as missing.
 * @returns {[T, (update: T | ((value: T) => T)) => void, boolean]} The value, its setter, and
 *   whether the storage has been read.
 */
export function useStoredState(key, initialValue, isValid = acceptAnyValue) {
  const store = getStore(useUserStorage(), key);
  const [options] = useState({ initialValue, isValid });
  const value = useSyncExternalStore(store.subscribe, store.getValue);
  const setValue = useCallback(
    (update) => {
      const currentValue = resolveValue(store.getValue(), options);
      store.setValue(typeof update === 'function' ? update(currentValue) : update);
    },
    [store, options],
  );
  return [resolveValue(value, options), setValue, value !== undefined];
}
