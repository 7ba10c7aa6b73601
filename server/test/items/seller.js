export * from "../support/seller.js";
