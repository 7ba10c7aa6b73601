import { sumOf } from "@tagworth/rules/lists";
import { CONSOLE } from "../../catalogue/gameSystems.js";
import { termOf } from "../../catalogue/lexicon.js";
import { similarity } from "../embeddings.js";
import { listedKindOf } from "../evidence/kind.js";
import { classifyImage } from "../evidence/labels.js";
import { itemViews } from "../evidence/views.js";
import { UNRELATED_ARTWORK } from "./groups.js";
import { distinctListings, foundListing } from "./listings.js";

// The store has something comparable if a picture reaches this similarity. One of another kind may
// share only a table or a carpet with the photo, so it needs more, by how far that kind is behind.
const COMPARABLE = { similarity: 0.57, kindWeight: 4 };
// Any book or film is that near to any other, so theirs must be nearer than unrelated artwork is.
const PRICED_BY_ARTWORK = ["Books", "Music and film"];
// A cluttered picture is near to everything (a "hub"), so each loses this share of its mean similarity to the rest.
const HUB_WEIGHT = 0.4;
// Pictures this far behind the best are of something else.
const MAX_BEHIND = 0.1;
// Consoles and controllers are pictured with their games, so each prices only what may well be one.
const GAME_HARDWARE = [CONSOLE, termOf("game controller")];
const MAX_HARDWARE_BEHIND = 0.01;

/** The listings whose pictures are nearest to the item's, each with its `similarity`, the nearest first. */
export function listingsByPicture(views) {
    const pictures = itemViews(views)
        .flatMap(view => view.nearest)
        .sort((a, b) => b.similarity - a.similarity);
    return distinctListings(pictures).map(picture =>
        foundListing({ ...picture, weight: 1 }),
    );
}

/** The listings whose pictures can price the item, best first, or none if the store has nothing like it. */
export function lookAlikesOf(views, appearance, imageModel) {
    const usable = listingsByPicture(views).filter(
        ({ condition, product }) =>
            condition !== "broken" &&
            product.forms.every(form => form === "lot") &&
            (!GAME_HARDWARE.includes(product.kind) ||
                appearance.scoreBehind(product.kind) <= MAX_HARDWARE_BEHIND),
    );
    const needed = PRICED_BY_ARTWORK.includes(appearance.kind?.category)
        ? UNRELATED_ARTWORK
        : COMPARABLE.similarity;
    function isComparable({ product, embedding, similarity: toPhoto }) {
        if (toPhoto < needed) return false;
        const kind =
            product.kind ??
            listedKindOf(classifyImage(imageModel, embedding)[0]);
        return (
            toPhoto - COMPARABLE.kindWeight * appearance.scoreBehind(kind) >=
            needed
        );
    }
    if (!usable.some(isComparable)) return [];

    const hubnessOf = ({ embedding }) =>
        sumOf(usable, other => similarity(embedding, other.embedding)) /
        usable.length;
    const ranked = usable
        .map(listing => ({
            ...listing,
            score: listing.similarity - HUB_WEIGHT * hubnessOf(listing),
        }))
        .sort((a, b) => b.score - a.score);
    return ranked.filter(({ score }) => ranked[0].score - score <= MAX_BEHIND);
}
