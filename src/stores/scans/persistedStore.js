import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

/** A small store that is kept in one row of an account's storage. `persist.rehydrate()` reads it. */
export const createPersistedStore = (storage, name, initialState) =>
    createStore(
        persist(() => initialState, {
            name,
            storage: createJSONStorage(() => storage),
            skipHydration: true,
        }),
    );
