import * as yup from "yup";
import { isTimeZone } from "./dates.js";
import { cents, currencyCode, id, percent, text } from "./fields.js";

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const EMAIL_MESSAGE = "Enter an email address like you@example.com";
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code`;

const email = text(254)
    .lowercase()
    .required("Enter your email address")
    .email(EMAIL_MESSAGE)
    .matches(/@.+\./, { message: EMAIL_MESSAGE, excludeEmptyString: true });

export const timeZone = text(64).test({
    message: "Unknown time zone",
    skipAbsent: true,
    test: isTimeZone,
});

export const codeRequestSchema = yup.object({ email });

export const codeAnswerSchema = yup.object({
    email,
    code: text(CODE_LENGTH)
        .required(CODE_MESSAGE)
        .length(CODE_LENGTH, CODE_MESSAGE)
        .matches(/^\d+$/, CODE_MESSAGE),
    timeZone,
});

export const targetsSchema = yup.object({
    roiTargetPct: percent(1000).required("Enter your ROI target"),
    minProfit: cents().required("Enter your minimum profit"),
});

export const accountChangesSchema = targetsSchema
    .shape({
        currency: currencyCode(),
        defaultPlatformId: id().nullable(),
        timeZone,
    })
    .partial();
