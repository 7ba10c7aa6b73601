import { targetsIn } from "./account.js";
import { scanFigures } from "./compFigures.js";
import {
    feesOn,
    isLocalSale,
    netOf,
    platformFor,
    presetsIn,
} from "./platforms.js";
import { postageFor, postageOfSize } from "./postage.js";
import { foldText } from "./text.js";
import { judge } from "./verdict.js";

/** The item's postage on one platform, and that platform with it in place of its usual shipping. */
function postedOn(usual, scan, settings) {
    const { size, amount } = isLocalSale(usual)
        ? postageOfSize("platform")
        : postageFor(scan, settings);
    const shippingDefault = amount ?? usual.shippingDefault;
    return {
        postage: { size, amount: shippingDefault },
        platform: { ...usual, shippingDefault },
    };
}

/** A scan's figures, platform, postage and verdict under today's settings. `platforms` are in its currency. */
export function judgeScan(scan, settings, platforms) {
    const { askingPrice, currency, doubt, isOwned } = scan;
    // A scan from a list has its figures but not its comps.
    const figures = scan.comps ? scanFigures(scan) : scan;
    const { platform, postage } = postedOn(
        platformFor(platforms, scan.platformId, settings.defaultPlatformId),
        scan,
        settings,
    );
    const judged = judge({
        figures,
        askingPrice: isOwned ? null : askingPrice,
        platform,
        targets: targetsIn(settings, currency),
        currency,
        doubt,
    });
    const { suggestedList } = judged;

    return {
        ...judged,
        figures,
        platform,
        postage,
        fees: suggestedList === null ? null : feesOn(suggestedList, platform),
        // Nobody buys what they own.
        ...(isOwned && { verdict: null, reason: null, maxBuy: null }),
    };
}

/**
 * What a sale at `price` would leave on each platform, as `{ platform, fees, postage, net }`. The
 * account's own come first, then the presets that it lacks.
 */
export function proceedsByPlatform(price, scan, settings, platforms) {
    const names = platforms.map(({ name }) => foldText(name));
    const own = platforms.filter(platform => !platform.archived);
    const others = presetsIn(scan.currency).filter(
        ({ name }) => !names.includes(foldText(name)),
    );

    return [...own, ...others].map(usual => {
        const { platform, postage } = postedOn(usual, scan, settings);
        return {
            platform: usual,
            fees: feesOn(price, platform),
            postage: postage.amount,
            net: netOf(price, platform),
        };
    });
}
