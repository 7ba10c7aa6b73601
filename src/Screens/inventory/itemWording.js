import { binText } from "@tagworth/rules/bins";
import { factsText } from "../../Components/wording";

export const STATUS_TONES = {
    sourced: "neutral",
    listed: "info",
    sold: "gain",
    unsold: "caution",
    removed: "neutral",
};

/** "Bin A1 · TW-0042", or "" for an item with neither. */
export const placeText = ({ bin, sku }) =>
    factsText([bin && binText(bin), sku]);

/** "eBay, Depop and Etsy". */
export const namesText = names =>
    [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
