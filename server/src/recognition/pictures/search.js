import { similarity } from "../embeddings.js";
import { bitsOf, createHammingIndex } from "./hammingIndex.js";
import { bitsAfter, findPictures } from "./store.js";

/**
 * A sale's picture, with its similarity to the one searched for.
 * @typedef {{id: number, titleId: number, title: string, category: ?string, embedding: Embedding, similarity: number}} NearPicture
 */

const RESULTS = 30;
// Hamming distance only approximates similarity, so more than that are compared exactly.
const SHORTLIST = 100;
const PICTURES_PER_PAGE = 5000;

const emptyIndex = () => ({ ...createHammingIndex(), lastSerial: 0 });

/** Searches the sales' pictures. Their 1-bit embeddings are kept in memory. */
export function createPictureSearch(db) {
    let current = emptyIndex();

    /** Adds the pictures that any worker has indexed since the last call. */
    async function catchUp(index = current) {
        const page = await bitsAfter(db, index.lastSerial, PICTURES_PER_PAGE);
        for (const { pictureId, bits, serial } of page) {
            // Another scan may have fetched the same page meanwhile.
            if (serial <= index.lastSerial) continue;
            index.add(pictureId, bits);
            index.lastSerial = serial;
        }
        if (page.length === PICTURES_PER_PAGE) return catchUp(index);
    }

    /** @returns {Promise<NearPicture[]>} The most similar first. */
    async function nearest(embedding) {
        const index = current;
        await catchUp(index);
        const ids = index.nearest(bitsOf(embedding), SHORTLIST);
        const pictures = await findPictures(db, ids);

        // Pruned pictures stay in the index until they crowd a shortlist.
        if (pictures.length < ids.length / 2) {
            if (index === current) current = emptyIndex();
            return nearest(embedding);
        }
        return pictures
            .map(picture => ({
                ...picture,
                similarity: similarity(embedding, picture.embedding),
            }))
            .sort((a, b) => b.similarity - a.similarity)
            .slice(0, RESULTS);
    }

    return { catchUp, nearest };
}
