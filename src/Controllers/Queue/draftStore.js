import { createPersistentValue } from './persistentValue';

/** An account's unfinished uploads and reports, by name. A draft's `pages` keeps those page files on disk. */
export const createDraftStore = storage => {
  const drafts = createPersistentValue({
    storage,
    name: 'drafts',
    restore: storedDrafts => storedDrafts ?? {},
  });
  return {
    load: drafts.load,
    subscribe: drafts.subscribe,
    /** Returns undefined until the drafts are loaded. */
    getAll: drafts.get,
    /** Resolves to whether the draft was stored. */
    save: (name, draft) =>
      drafts.apply(current => ({ ...current, [name]: draft })),
    /** Resolves to whether the removal was stored. */
    remove: name =>
      drafts.apply(current =>
        Object.fromEntries(
          Object.entries(current).filter(([key]) => key !== name),
        ),
      ),
  };
};
