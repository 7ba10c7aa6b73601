import assert from "node:assert/strict";
import { test } from "node:test";
import { currencyOfLocale } from "../regions.js";

for (const [locale, currency] of [
    ["sv-SE", "SEK"],
    ["en-DE", "EUR"],
    ["zh-Hant-CA", "CAD"],
    ["en-GB-u-ca-gregory", "GBP"],
    ["ja-JP", "USD"],
    ["en", "USD"],
]) {
    test(`a phone set to ${locale} starts in ${currency}`, () => {
        assert.equal(currencyOfLocale(locale), currency);
    });
}
