// Every screen by route name, and for each of its views the steps from Home and a text that it shows.
// A step is the name of a button to tap, or a function of the page.
import { chooseCsv, pointCameraAt } from "./preview.js";

const aimAt = sample => page => pointCameraAt(page, sample);
const chooseAllTime = page =>
    page.getByRole("radio", { name: "All time" }).click();
const switchDeepScanOn = page =>
    page.getByRole("switch", { name: "Deep Scan" }).click();
const chooseSheet = page =>
    chooseCsv(page, "Item,Paid,Sold for,Date sold\nChair,,40,2026-03-23");

const CAMERA = [/Scan an item/];
const RESULT = [...CAMERA, "Take photo"];
const INVENTORY = [/^Inventory/];
const ITEM = [...INVENTORY, /^Brass lamp/];
const BOOKS = [...INVENTORY, "Import or export"];
const SETTINGS = [/^Settings, You buy/];

export const VIEWS = {
    Analytics: [
        { steps: [/^Analytics/, chooseAllTime], shows: "Where the money went" },
    ],
    Assistant: [
        { steps: [/^Assistant/], shows: "Ask in your own words" },
        { steps: [/^Assistant/, "Most profitable platform?"], shows: "eBay" },
    ],
    Camera: [
        { steps: CAMERA, shows: "Show the label, model or barcode" },
        { steps: [...CAMERA, "Type it"], shows: "What is it?" },
        {
            steps: [...CAMERA, switchDeepScanOn, "Take photo"],
            shows: "Scan 1 photo",
        },
    ],
    DeleteAccount: [
        { steps: [...SETTINGS, "Delete account"], shows: "Keep your books" },
    ],
    Export: [{ steps: [...BOOKS, /^Export,/], shows: "Share CSV file" }],
    Goals: [
        { steps: [/^Goals/], shows: "Earlier months" },
        { steps: [/^Goals/, "Edit goals"], shows: "Save goals" },
    ],
    Home: [
        { steps: [], shows: "Recent scans" },
        { steps: ["Menu"], shows: "Everything you checked" },
    ],
    Import: [
        { steps: [...BOOKS, /^Import,/], shows: "Files that work" },
        { steps: [...BOOKS, /^Import,/, chooseSheet], shows: "Import 1 item" },
    ],
    Inventory: [
        { steps: INVENTORY, shows: "Stock value" },
        { steps: [...INVENTORY, /^Sort/], shows: "Sort by" },
        { steps: BOOKS, shows: "Your books" },
    ],
    Item: [
        { steps: ITEM, shows: "Estimated profit" },
        { steps: [...ITEM, "Mark listed"], shows: "Save listing" },
        { steps: [...ITEM, "Mark sold"], shows: "Save sale" },
        { steps: [...ITEM, "Delete item"], shows: "Delete this item?" },
    ],
    NewItem: [
        { steps: [...INVENTORY, "Add an item"], shows: "Optional details" },
    ],
    Passkeys: [{ steps: [...SETTINGS, /^Passkeys/], shows: "No passkeys yet" }],
    Paywall: [{ steps: ["Menu", "Upgrade"], shows: "Credit packs" }],
    Platforms: [
        { steps: [...SETTINGS, /^Platforms/], shows: "Where you sell" },
        {
            steps: [...SETTINGS, /^Platforms/, /^Depop/],
            shows: "Edit platform",
        },
    ],
    ScanHistory: [{ steps: ["See all"], shows: "Nintendo Wii Sports Game" }],
    ScanResult: [
        { steps: RESULT, shows: "BUY" },
        { steps: [...CAMERA, aimAt("Bowl"), "Take photo"], shows: "WAIT" },
        { steps: [...CAMERA, aimAt("Tape"), "Take photo"], shows: "PASS" },
        {
            steps: [...CAMERA, aimAt("Wall"), "Take photo"],
            shows: "Couldn't recognise this item",
        },
        {
            steps: [...RESULT, "Add a sale you saw", "Add sale"],
            shows: "Enter what it sold for",
        },
    ],
    Settings: [
        { steps: SETTINGS, shows: "Plan and credits" },
        { steps: [...SETTINGS, /^ROI target/], shows: "Buying targets" },
        { steps: [...SETTINGS, /^Currency/], shows: "Euro (EUR)" },
    ],
};
