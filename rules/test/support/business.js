import { BLANK_ITEM } from "../../items.js";

export const stocked = fields => ({
    ...BLANK_ITEM,
    title: "Lamp",
    currency: "USD",
    cost: 1000,
    purchaseDate: "2027-01-01",
    ...fields,
});

/** Unless told otherwise, it made 30.00 on a cost of 10.00. */
export const sold = fields =>
    stocked({
        status: "sold",
        soldPrice: 4000,
        soldDate: "2027-01-05",
        ...fields,
    });
