import { createSerialRunner } from '../../Utils/serialRunner';

/**
 * One item of an account's storage, mirrored in memory. Writes run in order, and none runs before a
 * successful read, so a failed read never overwrites what is stored.
 *
 * @param {object} options
 * @param {import('../Session/accountStorage').AccountStorage} options.storage
 * @param {(storedValue: any) => any} options.restore Maps the stored value, or null, to the first value.
 */
export const createPersistentValue = ({ storage, name, restore }) => {
  const listeners = new Set();
  let value;
  const runSerially = createSerialRunner();

  const setValue = nextValue => {
    value = nextValue;
    listeners.forEach(listener => listener());
  };

  const readOnce = async () => {
    if (value === undefined) {
      setValue(restore(await storage.getItem(name)));
    }
  };

  const load = () => runSerially(readOnce);

  return {
    load,

    /** Returns undefined until the value is loaded. */
    get: () => value,

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Stores the result of update, then applies it. If the write fails, nothing changes. update must be pure. */
    commit: update =>
      runSerially(async () => {
        await readOnce();
        await storage.setItem(name, update(value));
        setValue(update(value));
      }),

    /** Applies update at once, then stores it. Resolves to whether it was stored. */
    apply: async update => {
      try {
        if (value === undefined) {
          await load();
        }
        setValue(update(value));
        await runSerially(() => storage.setItem(name, value));
        return true;
      } catch {
        return false;
      }
    },
  };
};
