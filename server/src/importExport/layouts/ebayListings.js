import { sumOf } from "@tagworth/rules/lists";
import {
    amount,
    count,
    currency,
    date,
    label,
    required,
    text,
} from "../reading/columns.js";
import { item, skipped } from "../reading/entries.js";
import { SKU } from "./ebay.js";

// The older File Exchange download has the second name of each.
const LISTING = /^item_(number|id)$/;
const QUANTITY = /^(available_quantity|quantity_available)$/;

export const ebayListings = {
    name: "eBay active listings report",
    platform: "eBay",
    signature: [LISTING, QUANTITY, SKU],
    columns: {
        listing: label(LISTING),
        title: required(text("title", "item_title")),
        category: label("ebay_category_1_name", "category_leaf_name"),
        sku: label(SKU),
        variation: label("variation_details", "relationship_details"),
        quantity: count(QUANTITY),
        unitsSold: count("sold_quantity", "purchases"),
        price: required(amount("current_price", "start_price", "price")),
        startPrice: amount("start_price"),
        listedDate: date("start_date"),
        currency: currency("currency"),
    },
    // Excel shortens a long number to 1.1E+11, which many listings then share.
    orderOf: row =>
        /^\d+$/.test(row.listing) ? `listing ${row.listing}` : null,

    readOrder([listing, ...others]) {
        // A listing with variations has a row that sums them up, and then a row for each.
        const variations = others.filter(row => row.variation);
        const offers = variations.length > 0 ? variations : [listing];
        const unitsOf = row => row.quantity ?? 1;
        const priceOf = row => row.price || row.startPrice || listing.price;

        const quantity = sumOf(offers, unitsOf);
        if (quantity === 0) return [skipped(listing, "Out of stock")];
        const fields = {
            status: "listed",
            title: listing.title,
            sku: listing.sku,
            category: listing.category,
            listedDate: listing.listedDate,
            listPrice:
                sumOf(offers, row => priceOf(row) * unitsOf(row)) || null,
        };
        return [
            {
                ...item({ line: listing.line, quantity }, fields),
                unitsSold: sumOf(offers, row => row.unitsSold ?? 0),
            },
        ];
    },
};
