import { brandedTitle } from "./brandedTitle.js";
import { isNearlyPictured, isNearlyPrinted } from "./certainty.js";
import { closeUp, quarterTurned, RESHAPINGS } from "./closerLooks.js";
import { isCover, isPack, kindIn, rankSights } from "./kinds.js";
import { viewOf } from "./leads.js";
import { isWording, shareExplained, textOf } from "./print.js";
import { weighByPrint, weigherWith } from "./weigh.js";

// Print that reads this much the same in two views was read right, and is just not a stored title.
const SAME_READING = 0.95;

/** What an item's views show, as `{title, category, kind, candidates}`. `title` is null unless sure. */
export function identify(tools, views) {
    return tools.look
        ? identifyWithLook(tools, views)
        : identifyByPrint(tools, views);
}

async function identifyByPrint(tools, views) {
    const item = await examine(views, weighByPrint);
    await studyCover(tools, item);
    return answerOf(item);
}

async function identifyWithLook(tools, views) {
    const { db, look } = tools;
    const kind = kindIn(look, views);
    if (!kind) return answerOf({ open: [] });

    const item = await examine(views, weigherWith(look));
    if (!item.product) await study(tools, item);
    if (item.product) return answerOf(item, kind);

    const print = item.views.flatMap(view => view.print);
    const title = await brandedTitle(db, kind, print);
    return answerOf({ product: title && { title }, open: item.open }, kind);
}

// A closer look costs as much as the photo did, so a model runs again only if it could end the doubt.
async function study(tools, item) {
    // People photograph an item's front first.
    const [front] = item.views;
    const sights = rankSights(tools.look, item.views);

    if (isCover(sights)) await studyCover(tools, item);
    else if (isPack(sights) && item.open.some(isNearlyPictured))
        await item.lookCloser({ ...tools, text: null }, closeUp, front);
    else if (item.open.some(isNearlyPrinted))
        await item.lookCloser(tools, closeUp, front);
}

async function studyCover(tools, item) {
    const [front] = item.views;
    const close = await item.lookCloser(tools, closeUp, front);
    const turned = await item.lookCloser(tools, quarterTurned, front);
    if (item.product || readTheSame(close, turned)) return;

    const clearest = lettersIn(turned) > lettersIn(close) ? turned : front;
    if (lettersIn(clearest) === 0) return;
    for (const reshaped of RESHAPINGS)
        await item.lookCloser({ ...tools, look: null }, reshaped, clearest);
}

/** An item's `views` with what they weigh up to: a `product`, or the leads still `open`. */
async function examine(views, weigh) {
    const item = { views: [...views], ...(await weigh(views)), lookCloser };

    /** Adds and gives a view of `pictureFrom(view)`, unless the product is already known. */
    async function lookCloser(tools, pictureFrom, view) {
        if (item.product) return null;
        const closer = await viewOf(tools, await pictureFrom(view));
        item.views.push(closer);
        Object.assign(item, await weigh(item.views));
        return closer;
    }
    return item;
}

const lettersIn = view => textOf(view.print.filter(isWording)).length;

function readTheSame(first, second) {
    return (
        shareExplained(first.print, textOf(second.print)) >= SAME_READING &&
        shareExplained(second.print, textOf(first.print)) >= SAME_READING
    );
}

function answerOf({ product, open }, kind) {
    return {
        title: product?.title ?? null,
        category: product?.category ?? kind?.category ?? null,
        kind: kind?.name ?? null,
        candidates: product ? [] : open.map(lead => lead.title),
    };
}
