/** Every answer of the API has this header, and no proxy's or Wi-Fi portal's page does. */
export const API_HEADER = "tagworth-api";

/** A phone names its account in this header, to learn of its deletion however long after. */
export const ACCOUNT_HEADER = "tagworth-account";
