// The recogniser's one flow: gather evidence, find candidates, decide.
import { memoize } from "../core/memoize.js";
import { NOTHING_SEEN } from "./answer.js";
import { listingsByPicture, lookAlikesOf } from "./candidates/byPicture.js";
import { listingsByText } from "./candidates/byText.js";
import { distinctListings } from "./candidates/listings.js";
import { scoreProducts } from "./candidates/scores.js";
import { bestNameOf } from "./decide/bestName.js";
import { decideByBarcode } from "./decide/byBarcode.js";
import { brandAndModelIn } from "./decide/byBrand.js";
import { decideByText } from "./decide/byText.js";
import { barcodesIn } from "./evidence/barcodes.js";
import { appearanceOf } from "./evidence/kind.js";
import { retriesOf } from "./evidence/retries.js";
import { linesOf, viewOf } from "./evidence/views.js";
import { decodePicture } from "./pixels.js";

/**
 * What the photos of one item show. `correctedTitle(barcode)` looks up the account's own title for a barcode.
 *
 * @returns {Promise<Recognition>}
 */
export async function recognise(tools, { photos, correctedTitle }) {
    const pictures = await Promise.all(photos.map(decodePicture));

    // Bars take a tenth of the time that the models do, so they go first.
    const scanned = (await Promise.all(pictures.map(barcodesIn))).flat();
    const byBars = await decideByBarcode(tools.db, { scanned, correctedTitle });
    if (byBars.certain) return answerOf(byBars);

    const views = await Promise.all(
        pictures.map(picture => viewOf(tools, picture)),
    );
    const appearance = appearanceOf(views);
    const embedText = tools.imageModel && memoize(tools.imageModel.embedText);
    const evidence = { scanned, correctedTitle, views, appearance, embedText };
    // Before the retries, whose crops of a cover look like any other cover.
    const lookAlikes = lookAlikesOf(views, appearance, tools.imageModel);

    const decision = await decideWithRetries(tools, evidence);
    return answerOf({ ...evidence, ...decision, lookAlikes });
}

async function decideWithRetries(tools, evidence) {
    const { views, appearance } = evidence;
    const isSettled = ({ certain, maker }) =>
        certain || (maker && !appearance.isCover);

    let decision = await decide(tools, evidence);
    if (isSettled(decision)) return decision;
    for await (const view of retriesOf(tools, evidence)) {
        views.push(view);
        decision = await decide(tools, evidence);
        if (isSettled(decision)) break;
    }
    return decision;
}

async function decide({ db }, evidence) {
    const { views, appearance } = evidence;
    const [byBarcode, byText] = await Promise.all([
        decideByBarcode(db, { ...evidence, lines: linesOf(views) }),
        listingsByText(db, views),
    ]);
    if (byBarcode.certain) return byBarcode;

    const listings =
        byBarcode.sharing.length > 0
            ? byBarcode.sharing.flatMap(product => product.listings)
            : distinctListings([...listingsByPicture(views), ...byText]);
    const { certain, likely } = await decideByText(
        scoreProducts(listings, views, appearance),
        evidence,
    );
    const maker = certain ? null : await brandAndModelIn(db, views, byText);
    return { ...byBarcode, certain, likely, maker };
}

function answerOf(decision) {
    const { certain, appearance, lookAlikes = [], barcode } = decision;
    return {
        ...NOTHING_SEEN,
        ...(certain
            ? { title: certain.name, isCertain: true }
            : bestNameOf(decision)),
        lookAlikes: lookAlikes.map(({ title }) => title),
        category: certain?.category ?? appearance?.kind?.category ?? null,
        kind: appearance?.kind?.name ?? null,
        barcode,
    };
}
