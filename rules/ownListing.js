// Listing something that the user already owns, straight from its scan.
import * as yup from "yup";
import { cents, text } from "./fields.js";
import { ITEMS } from "./items.js";
import { listedOnOnly } from "./listings.js";
import {
    isLocalSale,
    MAX_PLATFORM_NAME,
    presetEdits,
    presetsIn,
} from "./platforms.js";
import { addition } from "./records/edits.js";
import { itemFieldsOf } from "./scannedItems.js";

export const ownListingSchema = yup.object({
    listPrice: cents().required("Enter the list price"),
    cost: cents().required("Enter what you paid, or 0"),
    platformName: text(MAX_PLATFORM_NAME).required(
        "Choose where you'll list it",
    ),
});

/** The edits that add the listed item, after its platform if that is a preset which the account lacks. */
export function ownListingEdits(
    scan,
    judgement,
    { itemId, listPrice, cost, platformName },
    { settings, platforms, today },
) {
    const isChosen = ({ name }) => name === platformName;
    const own = platforms.find(isChosen);
    const platformEdits = own
        ? []
        : presetEdits(
              presetsIn(settings.currency).filter(isChosen),
              platforms,
              settings,
          );
    const platformId = own?.id ?? platformEdits[0].recordId;

    const item = {
        ...itemFieldsOf(scan, judgement),
        ...listedOnOnly(ITEMS.blank, [platformId]),
        ...(isLocalSale({ name: platformName }) && { shipping: 0 }),
        status: "listed",
        currency: scan.currency,
        cost,
        listPrice,
        purchaseDate: today,
        listedDate: today,
    };
    return [...platformEdits, addition(ITEMS, itemId, item)];
}
