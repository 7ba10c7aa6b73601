import { brandedTitle } from "./brandedTitle.js";
import { clearByPicture, clearByPrint, shortlist } from "./certainty.js";
import { closeUp } from "./closeUp.js";
import { kindOf } from "./kinds.js";
import { leadsFrom, viewOf } from "./leads.js";

/** What the views show, as `{title, category, kind, candidates}`. `title` is null unless sure. */
export async function identify(tools, photoViews) {
    const kind = tools.look && kindOf(tools.look, photoViews);
    let { product, open } = weigh(photoViews);
    if (!product && open.length > 0) {
        const [{ picture, print }] = photoViews;
        ({ product, open } = weigh([
            ...photoViews,
            await viewOf(tools, await closeUp(picture, print)),
        ]));
    }
    const title =
        product?.title ??
        (kind &&
            (await brandedTitle(
                tools.db,
                kind,
                photoViews.flatMap(view => view.print),
            )));
    return {
        title: title ?? null,
        category: product?.category ?? kind?.category ?? null,
        kind: kind?.name ?? null,
        candidates: title ? [] : open.map(lead => lead.title),
    };
}

function weigh(views) {
    const leads = leadsFrom(views);
    return {
        product: clearByPicture(leads) ?? clearByPrint(leads),
        open: shortlist(leads),
    };
}
