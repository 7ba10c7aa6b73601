// Searches on a scan that has ended. They need no recognition, so the API runs them itself.
import { foldText } from "@tagworth/rules/text";
import { decideByBarcode } from "../recognition/decide/byBarcode.js";
import { forgetCorrection, rememberCorrection } from "./corrections.js";
import { carryOverSales } from "./markedSales.js";
import { payForSearch } from "./payment.js";
import { priceChoices, priceItem } from "./price.js";
import { scopeOf } from "./scope.js";
import { refuseIfPending, refuseUnlessDone } from "./status.js";
import { editScan, rememberCondition } from "./store.js";

/** Searches under a title that the user typed or chose. A typed one is kept for the scan's barcode. */
export function retitleScan(services, scan, title) {
    if (title === scan.title) {
        const isConfirmed = scan.titleSource === "uncertain";
        const titleSource = isConfirmed ? "typed" : scan.titleSource;
        return searchAgain(services, scan, { titleSource });
    }

    // Several products can share a barcode, so a choice among them says nothing of the next scan.
    const isOffered = isChoice(scan, title) || scan.candidates.includes(title);
    const isRemembered =
        scan.barcode && !isOffered && title !== scan.suggestedTitle;
    const titleSource = isRemembered ? "remembered" : "typed";
    return searchAgain(services, scan, { title, titleSource });
}

/** Forgets the account's title for the scan's barcode, and goes back to the store's if it has one. */
export async function forgetTitle(services, scan) {
    const { db } = services;
    if (scan.titleSource !== "remembered") return scan;

    await forgetCorrection(db, scan.userId, scan.barcode);
    const { certain: product } = await decideByBarcode(db, {
        scanned: [scan.barcode],
    });
    if (!product)
        return editScan(db, scan.userId, scan.id, () => ({
            titleSource: "typed",
        }));
    return searchAgain(services, scan, {
        title: product.name,
        titleSource: "recognised",
    });
}

/** Prices the same item as of today, in a condition that the account's next scans will have too. */
export function repriceScan(services, scan, condition) {
    refuseUnlessDone(scan);
    return searchAgain(services, scan, { condition });
}

const isChoice = (scan, title) =>
    scan.choices.some(choice => choice.title === title);

/** The scan's own title in any letter case, one of its choices, or the product that the store knows by its barcode. */
const isSameItem = (scan, { title, titleSource }) =>
    foldText(title) === foldText(scan.title ?? "") ||
    isChoice(scan, title) ||
    titleSource === "recognised";

async function searchAgain({ db, clock }, before, changes) {
    // The search comes first, so that the account is not locked while it runs.
    const found = await search({ db, clock }, before, changes);

    return editScan(db, before.userId, before.id, async (scan, locked) => {
        refuseIfPending(scan);
        const payment = await payForSearch(
            scan,
            {
                isSameItem: isSameItem(scan, found),
                hasSales: found.comps.length > 0,
            },
            { ...locked, now: clock.now() },
        );
        await rememberForLaterScans(locked.tx, scan, changes);
        return {
            ...found,
            ...carryOverSales(scan, found),
            ...payment,
            status: "done",
            failure: null,
        };
    });
}

async function rememberForLaterScans(
    tx,
    scan,
    { title, titleSource, condition },
) {
    if (title && titleSource === "remembered")
        await rememberCorrection(tx, scan.userId, scan.barcode, title);
    if (condition && condition !== scan.condition)
        await rememberCondition(tx, scan.userId, condition);
}

async function search({ db, clock }, scan, changes) {
    const { title, titleSource, condition } = { ...scan, ...changes };
    const item = {
        ...(title !== scan.title && withoutPhotoClues(scan)),
        title,
        titleSource,
        condition,
    };
    const asked = { ...scan, ...item };
    const scope = scopeOf({ db, clock }, asked);
    const priced = await priceItem(db, asked, scope);

    return {
        ...item,
        ...priced,
        category: priced.category ?? asked.category,
        choices: await choicesAfter(db, scan, { ...priced, title }, scope),
    };
}

/** A choice brings no choices of its own, or a chain of them could reach any product for free. */
async function choicesAfter(db, scan, found, scope) {
    const isSameTitle = found.title === scan.title;
    if (isSameTitle && scan.choices.length > 0)
        return priceChoices(db, scan.choices, scope);
    if (isChoice(scan, found.title)) return scan.choices;
    return priceChoices(db, found.choices, scope);
}

/** Another title outdates what the photo suggested. A failed scan's category came from no title, and stays. */
function withoutPhotoClues(scan) {
    return {
        suggestedTitle: null,
        candidates: [],
        lookAlikes: [],
        nextPhoto: null,
        category: scan.status === "failed" ? scan.category : null,
    };
}
