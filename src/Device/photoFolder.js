import ImageResizer from "@bam.tech/react-native-image-resizer";
import {
    DocumentDirectoryPath,
    exists,
    mkdir,
    moveFile,
    unlink,
} from "@dr.pogodin/react-native-fs";
import { FULL_PHOTO } from "../Config/photos";
import { withFailureMessage } from "./failure";

const NOT_KEPT =
    "Couldn't save that photo. Try another, or free some space on your phone.";

/**
 * An account's waiting and recently uploaded photos. They live among the documents, since the system
 * purges caches. That folder's path changes when iOS updates the app, so store a photo's id, never its uri.
 */
export function photoFolder(accountId) {
    const folder = `${DocumentDirectoryPath}/photos/v1/${accountId}`;
    const pathOf = id => `${folder}/${id}.jpg`;
    const uriOf = async id =>
        (await exists(pathOf(id))) ? `file://${pathOf(id)}` : null;

    return {
        keep: (id, uri, size = FULL_PHOTO) =>
            withFailureMessage(NOT_KEPT, async () => {
                const shrunk = await shrink(uri, size);
                await mkdir(folder);
                // iOS will not move a file onto another.
                await removeIfThere(pathOf(id));
                await moveFile(shrunk.path, pathOf(id));
            }),

        uriOf,

        async uploadPart(id) {
            const uri = await uriOf(id);
            return uri && { uri, name: `${id}.jpg`, type: "image/jpeg" };
        },

        remove: id => removeIfThere(pathOf(id)),
        clear: () => removeIfThere(folder),
    };
}

/** Gives an upright JPEG without the original's metadata, which holds the user's location. */
function shrink(uri, { longSide, quality }) {
    return ImageResizer.createResizedImage(
        uri,
        longSide,
        longSide,
        "JPEG",
        quality,
        0, // rotation
        null, // outputPath: the cache
        false, // keepMeta
        { onlyScaleDown: true },
    );
}

async function removeIfThere(path) {
    if (await exists(path)) await unlink(path);
}
