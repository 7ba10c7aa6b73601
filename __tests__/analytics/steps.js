import { addMonths, dateIn } from "@tagworth/rules/dates";
import { screen } from "@testing-library/react-native";
import { phoneTimeZone } from "../../src/Api/account";
import { openApp, tap } from "../support/app";

export const TODAY = dateIn(phoneTimeZone(), new Date());
export const A_MONTH_AGO = addMonths(TODAY, -1);

/** The fields of an item that cost 10.00 and sold today, unless `fields` say otherwise. */
export const saleMaking = (profit, fields) => ({
    cost: 10_00,
    purchaseDate: A_MONTH_AGO,
    status: "sold",
    soldPrice: 10_00 + profit,
    soldDate: TODAY,
    ...fields,
});

export async function openAnalytics(user) {
    await openApp(user);
    await tap(/^Analytics/);
}

export const figure = label => screen.findByLabelText(label);
