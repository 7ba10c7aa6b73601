import { useEffect, useState } from "react";
import { v4 as newId } from "uuid";
import { useAccountScope, useSync } from "../../Config/contexts";

/**
 * Gives a function that moves a picked photo to lasting storage and gives its id. When the form
 * goes, so do the photos that never reached the outbox.
 */
export function usePhotoKeeper() {
    const { photos } = useAccountScope();
    const { store } = useSync();
    const [unsavedIds] = useState(() => new Set());

    useEffect(() => {
        const stopWatching = store.subscribe(({ waiting }) => {
            for (const id of waiting.flatMap(entry => entry.photoIds ?? []))
                unsavedIds.delete(id);
        });
        return () => {
            stopWatching();
            for (const id of unsavedIds) photos.remove(id);
        };
    }, [store, unsavedIds, photos]);

    return async uri => {
        const id = newId();
        await photos.keep(id, uri);
        unsavedIds.add(id);
        return id;
    };
}
