import { NOTHING_SEEN } from "./answer.js";
import { brandedTitle } from "./brandedTitle.js";
import {
    guessPack,
    guessThing,
    isCloseCall,
    isNearlyPrinted,
} from "./certainty.js";
import { closeUp, quarterTurned, RESHAPINGS } from "./closerLooks.js";
import { isCover, isPack, kindIn, sightsOfItem } from "./kinds.js";
import { viewOf } from "./leads.js";
import { isWording, shareExplained, textOf } from "./print.js";
import { weighByPrint, weigherWith } from "./weigh.js";

// Print that reads this much the same in two views was read right, and is just not a stored title.
const SAME_READING = 0.95;

/** What an item's views show, in the shape of NOTHING_SEEN. */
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
    if (!kind) return NOTHING_SEEN;

    const item = await examine(views, weigherWith(look));
    const sights = sightsOfItem(views);
    if (isCover(sights)) await studyCover(tools, item);
    else if (isPack(sights)) await studyPack(tools, item);
    else await studyThing(tools, item);
    if (item.product || item.guess) return answerOf(item, kind);

    const print = item.views.flatMap(view => view.print);
    const title = await brandedTitle(db, kind, print);
    return answerOf(title ? { product: { title }, open: [] } : item, kind);
}

// A closer look costs as much as the photo did, so a model runs again only if it could end the doubt.
async function studyThing(tools, item) {
    if (item.open.some(isNearlyPrinted))
        await item.lookCloser(tools, closeUp, item.front);
    item.guess = guessThing(item.open);
}

async function studyPack(tools, item) {
    if (isCloseCall(item.open))
        await item.lookCloser({ ...tools, text: null }, closeUp, item.front);
    item.guess = guessPack(item.open);
    if (!item.guess) await studyThing(tools, item);
}

async function studyCover(tools, item) {
    const { front } = item;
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
    // People photograph an item's front first.
    const item = { views: [...views], front: views[0], lookCloser };

    async function reweigh() {
        const { product = null, open } = await weigh(item.views);
        Object.assign(item, { product, open: product ? [] : open });
    }

    /** Adds and gives a view of `pictureFrom(view)`, unless the product is already known. */
    async function lookCloser(tools, pictureFrom, view) {
        if (item.product) return null;
        const closer = await viewOf(tools, await pictureFrom(view));
        item.views.push(closer);
        await reweigh();
        return closer;
    }

    await reweigh();
    return item;
}

const lettersIn = view => textOf(view.print.filter(isWording)).length;

function readTheSame(first, second) {
    return (
        shareExplained(first.print, textOf(second.print)) >= SAME_READING &&
        shareExplained(second.print, textOf(first.print)) >= SAME_READING
    );
}

function answerOf({ product, guess, open }, kind) {
    const named = product ?? guess;
    const others = open.filter(lead => lead !== guess);
    return {
        ...NOTHING_SEEN,
        title: named?.title ?? null,
        isGuess: Boolean(guess),
        category: named?.category ?? kind?.category ?? null,
        kind: kind?.name ?? null,
        candidates: others.map(lead => lead.title),
    };
}
