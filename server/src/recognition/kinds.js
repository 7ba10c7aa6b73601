import { BLUR, KINDS, NOT_FOR_SALE, NOT_WORTH_READING } from "./kindList.js";
import { splitWords, textOf } from "./print.js";
import { bestLikeness, likeness, meanOf } from "./vectors.js";

/** Everything that a photo could show. */
const SIGHTS = [...KINDS, ...NOT_FOR_SALE.map(name => ({ name }))];

/** The phrases for each sight. Resellers go close to a thing and turn it over to show its maker's mark. */
export const KIND_PHRASES = SIGHTS.map(({ name, knownBy }) =>
    ["brand", "model"].includes(knownBy)
        ? [
              `a photo of a ${name}.`,
              `a close-up of part of a ${name}.`,
              `the underside of a ${name}.`,
          ]
        : [`a photo of a ${name}.`],
);

// Under this, the likeliest kind is only the least wrong.
const MIN_LIKENESS = 0.01;
// To the model, this much more likeness means about three times the odds.
const EVERYDAY_BONUS = 0.01;
// A box often says what is in it, but a slogan can name anything.
const PRINTED_BONUS = 0.03;
// A sale's picture that is this alike nearly always shows the same kind of thing.
const SAME_KIND = 0.75;
// The model sees some kind of thing in any smear. Sharp photos score under this as a blur.
const MAX_BLUR = 0.055;
// Things in these categories are their cover: the same title and art mean the same product.
const COVER_CATEGORIES = [
    "Books",
    "Music and film",
    "Video games",
    "Board games",
];
// A cover can look a little more like what it depicts than like a cover.
const MAX_COVER_BEHIND = 0.02;

const byLikeness = (a, b) => b.likeness - a.likeness;

/** Every sight with its `likeness` to the views, the likeliest first. */
function rankSights(look, views) {
    return SIGHTS.map((sight, place) => ({
        likeness: bestLikeness(views, look.kindVectors[place]),
        ...sight,
    })).sort(byLikeness);
}

export const isWorthReading = (look, vector) =>
    !NOT_WORTH_READING.includes(rankSights(look, [{ vector }])[0].name);

/** The sights by their likeness to the item itself, leaving out any view of its label or barcode. */
export const sightsOfItem = (look, views) =>
    rankSights(
        look,
        views.filter(view => showsThingForSale(look, view)),
    );

/** The kind of thing in the clearest view of an item, or null if none shows a thing for sale. */
export function kindIn(look, views) {
    const printed = splitWords(textOf(views.flatMap(view => view.print)));
    const isPrinted = ({ name }) =>
        splitWords(name).every(word => printed.includes(word));
    const withBonuses = kind => ({
        ...kind,
        likeness:
            kind.likeness +
            (kind.isEveryday ? EVERYDAY_BONUS : 0) +
            (isPrinted(kind) ? PRINTED_BONUS : 0),
    });

    const [kind = null] = views
        .filter(view => showsThingForSale(look, view))
        .flatMap(view => rankSights(look, [withNearestPicture(view)]))
        .filter(sight => sight.category)
        .map(withBonuses)
        .sort(byLikeness);
    return kind;
}

function showsThingForSale(look, view) {
    if (!view.vector) return false;
    const sights = rankSights(look, [view]);
    const [likeliest] = sights;
    return (
        Boolean(likeliest.category) &&
        likeliest.likeness >= MIN_LIKENESS &&
        sights.find(({ name }) => name === BLUR).likeness < MAX_BLUR
    );
}

// A seller's picture may show the whole of a thing that the photo shows part of. It counts half as much.
function withNearestPicture({ vector, lookAlikes }) {
    const [nearest] = lookAlikes
        .map(picture => ({
            vector: picture.vector,
            likeness: likeness(picture.vector, vector),
        }))
        .sort(byLikeness);
    return nearest?.likeness >= SAME_KIND
        ? { vector: meanOf([vector, vector, nearest.vector]) }
        : { vector };
}

export function isCover(sights) {
    const cover = sights.find(
        sight =>
            sight.knownBy === "title" &&
            COVER_CATEGORIES.includes(sight.category),
    );
    return sights[0].likeness - cover.likeness <= MAX_COVER_BEHIND;
}

export const isPack = sights => sights[0].category === "Groceries";
