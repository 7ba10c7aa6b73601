import { brandedTitle } from "./brandedTitle.js";
import { closeUp, quarterTurned } from "./closerLooks.js";
import { isCover, kindIn, rankSights } from "./kinds.js";
import { viewOf } from "./leads.js";
import { isWording } from "./print.js";
import { weighByPrint, weigherWith } from "./weigh.js";

/** What an item's views show, as `{title, category, kind, candidates}`. `title` is null unless sure. */
export function identify(tools, views) {
    return tools.look
        ? identifyWithLook(tools, views)
        : identifyByPrint(tools, views);
}

async function identifyByPrint(tools, views) {
    const closerLooks = hasPrint(views) ? [closeUp, quarterTurned] : [];
    return answerOf(
        await lookUntilSure(tools, views, weighByPrint, closerLooks),
    );
}

async function identifyWithLook(tools, views) {
    const { db, look } = tools;
    const kind = kindIn(look, views);
    if (!kind) return answerOf({ open: [] });

    let closerLooks = [];
    if (isCover(rankSights(look, views)))
        closerLooks = [closeUp, quarterTurned];
    else if (hasPrint(views)) closerLooks = [closeUp];

    const { product, open, print } = await lookUntilSure(
        tools,
        views,
        weigherWith(look),
        closerLooks,
    );
    if (product) return answerOf({ product, kind });

    const title = await brandedTitle(db, kind, print);
    return answerOf({ product: title && { title }, open, kind });
}

/** Each closer look costs as much as a photo, so it is taken only while the evidence falls short. */
async function lookUntilSure(tools, photoViews, weigh, closerLooks) {
    const views = [...photoViews];
    // People photograph an item's front first.
    const [front] = views;

    let outcome = await weigh(views);
    for (const lookCloser of closerLooks) {
        if (outcome.product) break;
        views.push(
            await viewOf(tools, await lookCloser(front.picture, front.print)),
        );
        outcome = await weigh(views);
    }
    return { ...outcome, print: views.flatMap(view => view.print) };
}

function hasPrint(views) {
    return views.some(view => view.print.some(isWording));
}

function answerOf({ product, open, kind }) {
    return {
        title: product?.title ?? null,
        category: product?.category ?? kind?.category ?? null,
        kind: kind?.name ?? null,
        candidates: product ? [] : open.map(lead => lead.title),
    };
}
