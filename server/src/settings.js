// The environment variables that each kind of process reads. docs/server.md explains them.
import { isIP } from "node:net";
import * as yup from "yup";
import { layoutSchema } from "./marketData/files/layout.js";

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i;
const NAMED_RANGES = ["loopback", "linklocal", "uniquelocal"];

const required = () => yup.string().required("${path} is not set");

const address = (...protocols) =>
    required().test({
        message: `\${path} must start with ${protocols.map(protocol => `${protocol}://`).join(" or ")}`,
        test: value =>
            !value ||
            protocols.includes(URL.parse(value)?.protocol.slice(0, -1)),
    });

const ipRange = yup.string().test({
    message: "${path} must be an IP address or a range, such as 10.0.0.0/8",
    test: value =>
        NAMED_RANGES.includes(value) || isIP(value.split("/")[0]) !== 0,
});

const commaList = entry =>
    yup
        .array(entry)
        .transform((_, typed) => typed.split(/[\s,]+/).filter(Boolean))
        .default([]);

export const databaseSettings = yup.object({
    DATABASE_URL: address("postgres", "postgresql"),
});

const commonSettings = databaseSettings.shape({
    LOG_LEVEL: yup
        .string()
        .oneOf(["debug", "info", "warn", "error"])
        .default("info"),
    APP_ID: yup.string().default("com.tagworth.app"),
    APPLE_ROOT_CERT_FILE: yup.string(),
    GOOGLE_SERVICE_ACCOUNT_FILE: yup.string(),
});

export const apiSettings = commonSettings.shape({
    HOST: yup.string().default("0.0.0.0"),
    PORT: yup
        .number()
        .typeError("PORT must be a number")
        .integer()
        .min(0)
        .max(65535)
        .default(3000),
    PUBLIC_URL: address("https"),
    // HTTPS needs a proxy, and everyone behind one that is not trusted shares the sign-in limits.
    TRUSTED_PROXIES: commaList(ipRange).default(["loopback", "uniquelocal"]),
    CODE_SECRET: required().min(32),
    SMTP_URL: address("smtp", "smtps"),
    MAIL_FROM: required(),
    OPERATOR_NAME: required(),
    SUPPORT_EMAIL: required().email(),
    APPLE_TEAM_ID: yup.string(),
    ANDROID_CERT_SHA256: commaList(
        yup
            .string()
            .matches(
                FINGERPRINT,
                "${path} must be 32 pairs of hex digits, joined by colons",
            ),
    ),
});

export const workerSettings = commonSettings.shape({
    WORKER_CONCURRENCY: yup
        .number()
        .typeError("WORKER_CONCURRENCY must be a number")
        .integer()
        .min(1)
        .default(2),
    OCR_MODEL_DIR: required(),
    IMAGE_MODEL_SOURCE: yup.string(),
    MODEL_CACHE_DIR: yup.string().default(".cache/models"),
    COMPS_FEEDS: yup
        .array(
            layoutSchema
                .shape({
                    url: address("https", "http"),
                    authorization: yup.string(),
                })
                .exact(),
        )
        .json()
        .typeError('COMPS_FEEDS must be JSON like [{"url": "https://…"}]')
        .default([]),
});

/** Reads the settings, or throws one error that names everything wrong with them. */
export function readSettings(schema, environment) {
    const given = Object.keys(schema.fields).map(name => [
        name,
        environment[name] || undefined,
    ]);
    try {
        return schema.validateSync(Object.fromEntries(given), {
            abortEarly: false,
        });
    } catch (error) {
        throw new Error(`Fix these settings:\n- ${error.errors.join("\n- ")}`);
    }
}
