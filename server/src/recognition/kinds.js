import { BLUR, KINDS, NOT_FOR_SALE, NOT_WORTH_READING } from "./kindList.js";
import { splitWords, textOf } from "./print.js";
import { likeness, meanOf } from "./vectors.js";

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

/** Every sight with its `likeness` to a picture's vector, the likeliest first. */
export function rankSights(look, vector) {
    return SIGHTS.map((sight, place) => ({
        likeness: likeness(vector, look.kindVectors[place]),
        ...sight,
    })).sort(byLikeness);
}

export const isWorthReading = ({ sights }) =>
    !NOT_WORTH_READING.includes(sights[0].name);

/** The sights of every view of the item itself, and not of its label or barcode, the likeliest first. */
export const sightsOfItem = views =>
    views
        .filter(showsThingForSale)
        .flatMap(view => view.sights)
        .sort(byLikeness);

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
        .filter(showsThingForSale)
        .flatMap(view => sightsWithNearestPicture(look, view))
        .filter(sight => sight.category)
        .map(withBonuses)
        .sort(byLikeness);
    return kind;
}

function showsThingForSale({ sights }) {
    if (!sights) return false;
    const [likeliest] = sights;
    return (
        Boolean(likeliest.category) &&
        likeliest.likeness >= MIN_LIKENESS &&
        sights.find(({ name }) => name === BLUR).likeness < MAX_BLUR
    );
}

// A seller's picture may show the whole of a thing that the photo shows part of. It counts half as much.
function sightsWithNearestPicture(look, { vector, sights, lookAlikes }) {
    const [nearest] = lookAlikes
        .map(picture => ({
            vector: picture.vector,
            likeness: likeness(picture.vector, vector),
        }))
        .sort(byLikeness);
    return nearest?.likeness >= SAME_KIND
        ? rankSights(look, meanOf([vector, vector, nearest.vector]))
        : sights;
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
