import { useEffect, useState } from "react";
import { v4 as newId } from "uuid";
import { useAccountScope } from "../../../Config/contexts";
import { useInventoryActions } from "../../../stores/inventory";

/**
 * Gives a function that moves a picked photo to lasting storage and gives its id. When the form
 * goes, so do the photos that no saved edit is waiting to upload.
 */
export function usePhotoKeeper() {
    const { photos } = useAccountScope();
    const { isPhotoWaiting } = useInventoryActions();
    const [keptIds] = useState(() => new Set());

    useEffect(() => {
        async function removeUnsaved() {
            for (const id of keptIds) {
                const isUnsaved =
                    !(await isPhotoWaiting(id)) && (await photos.uriOf(id));
                if (isUnsaved) await photos.remove(id);
            }
        }
        return () => {
            removeUnsaved();
        };
    }, [isPhotoWaiting, keptIds, photos]);

    return async uri => {
        const id = newId();
        await photos.keep(id, uri);
        keptIds.add(id);
        return id;
    };
}
