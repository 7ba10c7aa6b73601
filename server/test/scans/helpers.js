export * from "../support/scans.js";
export * from "../support/until.js";
export * from "../support/usage.js";
