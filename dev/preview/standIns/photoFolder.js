import { FULL_PHOTO } from "../../../src/Config/photos";

/** Keeps photos in the browser's Cache Storage, which outlasts a reload. */
export function photoFolder(accountId) {
    const name = `photos-${accountId}`;
    const find = async id =>
        (await caches.match(id, { cacheName: name }))?.blob();

    return {
        async keep(id, uri, size = FULL_PHOTO) {
            const cache = await caches.open(name);
            await cache.put(id, new Response(await shrink(uri, size)));
        },
        async uriOf(id) {
            const photo = await find(id);
            return photo ? URL.createObjectURL(photo) : null;
        },
        uploadPart: find,
        remove: async id => (await caches.open(name)).delete(id),
        clear: () => caches.delete(name),
    };
}

async function shrink(uri, { longSide, quality }) {
    const picture = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(
        1,
        longSide / Math.max(picture.width, picture.height),
    );
    const canvas = new OffscreenCanvas(
        picture.width * scale,
        picture.height * scale,
    );
    canvas
        .getContext("2d")
        .drawImage(picture, 0, 0, canvas.width, canvas.height);
    return canvas.convertToBlob({
        type: "image/jpeg",
        quality: quality / 100,
    });
}
