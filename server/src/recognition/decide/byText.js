// When the text on an item, with the image model's help, is enough to name a product.
import { listedKind } from "../../catalogue/lexicon.js";
import { isNaming } from "../candidates/listings.js";
import { isSpecific } from "../candidates/products.js";
import { similarity } from "../embeddings.js";
import { isCoverKind } from "../evidence/kind.js";

// Names that merely share some words with the text seldom reach this.
const CERTAIN = { score: 0.4, margin: 0.1 };
// Under this a name may be only a cover's subtitle or blurb, so the image model has a say.
const CERTAIN_UNAIDED = 0.5;
// Weaker candidates are no better than chance.
const MIN_SCORE = 0.15;
// Off a cover, one unread word can be another colour or model.
const MIN_READ_OFF_COVER = 0.85;
// The image model scores a cover over `neutral` against its own name, and a similar name under it.
// Under `unrelated`, the name is of something else, such as the film on a T-shirt.
const NAME_SIMILARITY = { neutral: 0.135, weight: 10, unrelated: 0.08 };
// Each name costs the image model a third as much as a photo.
const SHORTLIST = 3;

/**
 * The `certain` product among the scored ones, or null, and the few that are `likely`.
 * `embedText` is null without the image model.
 *
 * @param {ScoredCandidate[]} products
 */
export async function decideByText(products, evidence) {
    const { appearance, embedText } = evidence;
    const likely = shortlistOf(withoutMerchandise(products, appearance));
    const [best] = likely;
    const isPlainlyRead = clearWinnerOf(likely) && isOpeningRead(best);
    if (!best || !embedText)
        return { certain: isPlainlyRead ? best : null, likely };

    const isCover =
        appearance.isCover &&
        (!best.kind || isCoverKind(listedKind(best.kind)));
    const isEnough = isCover
        ? best.score >= CERTAIN_UNAIDED
        : best.read >= MIN_READ_OFF_COVER;
    if (isPlainlyRead && isEnough && (await fitsPhoto(best, evidence)))
        return { certain: best, likely };
    if (!isCover) return { certain: null, likely: likely.filter(isStrong) };

    const ranked = shortlistOf(await rescoredByImage(likely, evidence));
    return { certain: clearWinnerOf(ranked), likely: ranked };
}

async function fitsPhoto(product, evidence) {
    const { kind, mayBe } = evidence.appearance;
    // A care label has a lot of text, and none that names a product.
    if (!kind) return false;
    if (product.kind && mayBe(product.kind)) return true;
    const toPhoto = await nameSimilarityOf(product, evidence);
    return toPhoto >= NAME_SIMILARITY.unrelated;
}

/** The image model knows many covers, and reads lettering that OCR can't. */
async function rescoredByImage(products, evidence) {
    const { weight, neutral } = NAME_SIMILARITY;
    const rescored = await Promise.all(
        products.map(async product => {
            const toPhoto = await nameSimilarityOf(product, evidence);
            const score = product.score + weight * (toPhoto - neutral);
            return { ...product, score };
        }),
    );
    return rescored.sort((a, b) => b.score - a.score);
}

async function nameSimilarityOf({ name }, { views, embedText }) {
    const embedding = await embedText(name);
    return Math.max(
        ...views
            .filter(view => view.embedding)
            .map(view => similarity(view.embedding, embedding)),
    );
}

export const isStrong = product => product.score >= CERTAIN.score;

/** A film's name is on its mugs and T-shirts too, which are no rivals to a disc that the text fits. */
function withoutMerchandise(products, { mayBe }) {
    const fitting = products.filter(({ kind }) => !kind || mayBe(kind));
    return fitting.some(product => product.kind && isStrong(product))
        ? fitting
        : products;
}

/** An author's books share the end of their names, so that alone is not enough. */
const isOpeningRead = ({ tokens }) =>
    tokens
        .filter(isNaming)
        .slice(0, 2)
        .every(({ read }) => read > 0);

function shortlistOf(products) {
    const distinct = [];
    for (const product of products.filter(({ score }) => score >= MIN_SCORE))
        if (distinct.every(better => areRivals(better, product)))
            distinct.push(product);
    return distinct.slice(0, SHORTLIST);
}

function clearWinnerOf([best, rival]) {
    const isClear =
        best &&
        isStrong(best) &&
        best.score - (rival?.score ?? 0) >= CERTAIN.margin &&
        !best.isVersionInDoubt &&
        isSpecific(best);
    return isClear ? best : null;
}

/** A fuller name for the same thing is no rival, and nor is one seller's odd wording. */
function areRivals(better, other) {
    const onlyIn = (product, { tokens }) =>
        product.tokens.filter(
            token =>
                isNaming(token) &&
                !tokens.some(
                    ({ term, letters }) =>
                        term === token.term || letters === token.letters,
                ),
        );
    const [dropped, added] = [onlyIn(better, other), onlyIn(other, better)];
    // OCR often misses the lone digit that marks a sequel.
    if (
        [...dropped, ...added].some(
            token => token.role === "variant" && token.read === 0,
        )
    )
        return true;
    if (
        other.weight === 1 &&
        better.weight > 1 &&
        added.every(token => token.read === 0)
    )
        return false;

    const areOtherKinds =
        better.kind && other.kind && better.kind !== other.kind;
    return areOtherKinds || (dropped.length > 0 && added.length > 0);
}
