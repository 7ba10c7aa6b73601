// A lead is a stored title that the item could be, with the evidence for it.
import { traitsOf } from "../comps/traits.js";
import { rankSights } from "./kinds.js";
import { printOn, shareExplained, textOf } from "./print.js";
import { fitOf } from "./titleFit.js";
import { titlesLike } from "./titleSearch.js";
import { bestLikeness } from "./vectors.js";

/** What the look model makes of a picture: its `vector`, and the `sights` that it could show. */
export async function glanceAt(look, picture) {
    const vector = await look.embedPicture(picture);
    return { vector, sights: rankSights(look, vector) };
}

/**
 * A view of the item: one picture's `print` and glance, and the stored `titles` and
 * `lookAlikes` that they bring up. The two run side by side, and either model may be null.
 */
export async function viewOf(tools, picture, knownGlance) {
    const { db, text, look, pictureSearch } = tools;
    async function byPrint() {
        if (!text) return { print: [], titles: [] };
        const print = printOn(picture, await text.read(picture));
        return { print, titles: await titlesLike(db, print) };
    }
    async function byLook() {
        if (!look) return { lookAlikes: [] };
        const { vector, sights } =
            knownGlance ?? (await glanceAt(look, picture));
        return {
            vector,
            sights,
            lookAlikes: await pictureSearch.picturesNear(look.name, vector),
        };
    }
    return Object.assign(
        { picture },
        ...(await Promise.all([byPrint(), byLook()])),
    );
}

/**
 * Every title that the views bring up, with its fit to their print. One that has a picture also
 * has that picture's `likeness` to the item, and the `agreement` of their print from 0 to 1.
 */
export function leadsFrom(views) {
    const prints = views.map(view => view.print);
    const titles = views
        .flatMap(view => view.titles)
        .map(title => ({ ...title, likeness: 0, agreement: 0 }));
    const pictures = views
        .flatMap(view => view.lookAlikes)
        .map(picture => compare(picture, views));

    // The last entry for a title wins, which is its most alike picture.
    const all = [
        ...titles,
        ...pictures.sort((a, b) => a.likeness - b.likeness),
    ];
    return [...new Map(all.map(lead => [lead.title, lead])).values()]
        .map(lead => ({ ...lead, ...fitOf(lead.title, prints) }))
        .filter(lead => lead.read === 1 || isOneOrdinaryItem(lead.title));
}

function compare({ title, category, vector, print }, views) {
    const itemInPicture = Math.max(
        ...views.map(view =>
            shareExplained(view.print, `${textOf(print)} ${title}`),
        ),
    );
    const pictureInItem = shareExplained(
        print,
        textOf(views.flatMap(view => view.print)),
    );
    return {
        title,
        category,
        likeness: bestLikeness(views, vector),
        agreement: (itemInPicture + pictureInItem) / 2,
    };
}

// Unless the item itself says so, it must not be priced as a lot or a broken, empty or graded one.
function isOneOrdinaryItem(title) {
    const { isBroken, isEmpty, isGraded, isLot, isPickOne } = traitsOf(title);
    return !(isBroken || isEmpty || isGraded || isLot || isPickOne);
}
