// Weighing an item's views gives the `product`, if the evidence is enough, or else the few
// leads that stay `open`.
import {
    coverScore,
    isReadInFull,
    looksLikeAnotherPack,
    shortlist,
    sureByArtwork,
    sureByCover,
    sureByPicture,
    sureByPrint,
} from "./certainty.js";
import { isWrongFormat } from "./formats.js";
import { isCover, isPack, sightsOfItem } from "./kinds.js";
import { leadsFrom } from "./leads.js";
import { bestLikeness } from "./vectors.js";

// A title less like the item than this may be of something else, such as the film on a T-shirt.
const MIN_TITLE_LIKENESS = 0.08;

export function weighByPrint(views) {
    const leads = leadsFrom(views);
    return { product: sureByPrint(leads), open: shortlist(leads) };
}

/** Weighs with the look model too. Make one for each item: it keeps the titles that it has embedded. */
export function weigherWith(look) {
    const titleVectors = new Map();

    // Each title costs a third as much as a photo, so this is kept for the last few leads.
    async function withTitleLikeness(lead, views) {
        if (!titleVectors.has(lead.title))
            titleVectors.set(lead.title, await look.embedPhrase(lead.title));
        return {
            ...lead,
            titleLikeness: bestLikeness(views, titleVectors.get(lead.title)),
        };
    }

    async function weighCover(leads, views) {
        const named = sureByArtwork(leads) ?? sureByPrint(leads);
        if (named) return { product: named };

        const open = await Promise.all(
            shortlist(leads).map(lead => withTitleLikeness(lead, views)),
        );
        return {
            product: sureByCover(open),
            open: open
                .filter(lead => coverScore(lead) >= MIN_TITLE_LIKENESS)
                .sort((a, b) => coverScore(b) - coverScore(a)),
        };
    }

    async function weighThing(leads, views) {
        const named = sureByPrint(leads);
        if (!named || !isReadInFull(named)) return { open: shortlist(leads) };

        const { titleLikeness } = await withTitleLikeness(named, views);
        return titleLikeness >= MIN_TITLE_LIKENESS
            ? { product: named }
            : { open: [named] };
    }

    async function weighPack(leads, views) {
        const weighed = await weighThing(leads, views);
        return weighed.product && looksLikeAnotherPack(weighed.product, leads)
            ? { open: shortlist(leads) }
            : weighed;
    }

    return function weigh(views) {
        const sights = sightsOfItem(views);
        const print = views.flatMap(view => view.print);
        const leads = leadsFrom(views).filter(
            lead => !isWrongFormat(lead.title, sights, print),
        );

        const pictured = sureByPicture(leads);
        if (pictured) return { product: pictured };
        if (isCover(sights)) return weighCover(leads, views);
        return isPack(sights)
            ? weighPack(leads, views)
            : weighThing(leads, views);
    };
}
