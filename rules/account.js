import * as yup from "yup";
import { isTimeZone } from "./dates.js";
import {
    amountByCurrency,
    cents,
    currencyCode,
    flag,
    id,
    percent,
    text,
} from "./fields.js";
import { pick } from "./lists.js";
import { MAX_POSTAGE_KINDS, POSTAGE_SETTINGS } from "./postage.js";
import { recordKind } from "./records/kind.js";
import { newRecord } from "./records/merge.js";
import { NEW_YEARS_DAY, taxYearStartField } from "./taxYear.js";

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const EMAIL_MESSAGE = "Enter an email address like you@example.com";
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code`;

const email = text(254)
    .lowercase()
    .required("Enter your email address")
    .email(EMAIL_MESSAGE)
    .matches(/@.+\./, { message: EMAIL_MESSAGE, excludeEmptyString: true });

const timeZone = text(64).test({
    message: "Unknown time zone",
    skipAbsent: true,
    test: isTimeZone,
});

/** What a phone says of itself at sign-in. The currency counts only for a new account. */
export const phoneSettings = { timeZone, currency: currencyCode() };

export const codeRequestSchema = yup.object({ email });

export const codeAnswerSchema = yup.object({
    email,
    code: text(CODE_LENGTH)
        .required(CODE_MESSAGE)
        .length(CODE_LENGTH, CODE_MESSAGE)
        .matches(/^\d+$/, CODE_MESSAGE),
    ...phoneSettings,
});

const DEFAULT_MIN_PROFIT = 5_00;

export const SETTINGS_ID = "settings";

export const SETTINGS = recordKind({
    name: "settings",
    noun: "setting",
    id: text(20).oneOf([SETTINGS_ID]),
    isSingleton: true,
    isPermanent: true,
    loadsFirst: true,
    titleOf: () => "Settings",
    fields: {
        timeZone: { schema: timeZone },
        currency: { schema: currencyCode() },
        roiTargetPct: { schema: percent(1000) },
        minProfits: amountByCurrency(),
        defaultPlatformId: {
            schema: id().nullable(),
            blank: null,
            linksTo: "platforms",
        },
        taxYearStart: { schema: taxYearStartField(), blank: NEW_YEARS_DAY },
        scansOwnItems: { schema: flag(), blank: false },
        ...POSTAGE_SETTINGS,
    },
    rules: [
        {
            field: "postageByKind",
            message: "Shipping can't be remembered for any more kinds of item.",
            isBroken: ({ postageByKind }) =>
                Object.keys(postageByKind).length > MAX_POSTAGE_KINDS,
        },
    ],
});

/** The settings with `minProfit`, the minimum for a flip in `currency`. */
export function targetsIn(settings, currency) {
    const minProfit = settings.minProfits[currency] ?? DEFAULT_MIN_PROFIT;
    return { ...settings, minProfit };
}

/** The settings record that an answer of `GET /account` stands for. */
export function settingsOf(account) {
    const fields = pick(account, Object.keys(SETTINGS.fields));
    const minProfits = { [account.currency]: account.minProfit };
    return newRecord(
        SETTINGS,
        { ...fields, id: SETTINGS_ID, minProfits },
        account.createdAt,
    );
}

/** The edit that changes some settings. A minimum profit is in the currency that they end up with. */
export function settingsEdit({ minProfit, ...fields }, settings) {
    if (minProfit !== undefined)
        fields.minProfits = {
            [fields.currency ?? settings.currency]: minProfit,
        };
    return { kind: SETTINGS, action: "change", recordId: SETTINGS_ID, fields };
}

export const targetsSchema = yup.object({
    roiTargetPct: SETTINGS.schema.fields.roiTargetPct.required(
        "Enter your ROI target",
    ),
    minProfit: cents().required("Enter your minimum profit"),
});

export const accountChangesSchema = SETTINGS.schema
    .omit(["minProfits"])
    .concat(targetsSchema)
    .partial();
