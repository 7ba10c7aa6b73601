import { moneyText } from "@tagworth/rules/money";

/** An amount of money, or a dash for null. */
export const amountText = (cents, currency) =>
    cents === null ? "–" : moneyText(cents, currency);

/** "eBay · Jan 4 · Used", without the facts that are missing. */
export const factsText = facts => facts.filter(Boolean).join(" · ");

/** Keeps a short phrase on one line. */
export const unbroken = phrase => phrase.replaceAll(" ", "\u00a0");
