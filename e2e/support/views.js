// Every screen by route name, and for each of its views the steps from Home and a text that it shows.
// A step is the name of a button to tap, or a function of the page.
import { addAuthenticator } from "./passkeys.js";
import { chooseCsv, pointCameraAt } from "./preview.js";

const aimAt = sample => page => pointCameraAt(page, sample);
const choose = name => page => page.getByRole("radio", { name }).click();
const tickAnother = page =>
    page.getByRole("checkbox", { checked: false }).first().click();
const switchDeepScanOn = page =>
    page.getByRole("switch", { name: "Deep Scan" }).click();
const chooseSheet = page =>
    chooseCsv(page, "Item,Paid,Sold for,Date sold\nChair,,40,2026-03-23");
const chooseVagueSheet = page =>
    chooseCsv(page, "Date,Item,Price\n2026-03-23,Stool,12");
const sayTheyWereBought = page =>
    page.getByRole("radio", { name: "Things I bought" }).click();
const type = (label, text) => page =>
    page.getByRole("textbox", { name: label }).fill(text);

const CAMERA = [/Scan an item/];
const RESULT = [...CAMERA, "Take photo"];
const OWNED = [...CAMERA, choose("I own this"), "Take photo"];
const SHELF = ["Shelf mode", type("Asking price", "2"), aimAt("Game")];
const resultOf = title => [
    ...CAMERA,
    "Type it",
    type("Title", title),
    "Search",
];
const asking = question => [
    /^Assistant/,
    type("Your question", question),
    "Send",
];
const NO_SALES = resultOf("Zorblax quantum teapot");
const LOOK_ALIKES = ["See all", /These only look like yours/];
const INVENTORY = [/^Inventory/];
const ITEM = [...INVENTORY, /^Brass lamp/];
const STALE = [...INVENTORY, "Filter", choose("Listed over 30 days")];
const SELECTED = [...STALE, /^Select all/];
const STALE_ITEM = [...STALE, /, Cost/];
const BOOKS = [...INVENTORY, "More options"];
const SOLD_ITEM = [
    ...INVENTORY,
    type("Search inventory", "gravy boat"),
    /^Fiestaware gravy/,
];
const HAUL = [
    ...BOOKS,
    /^Add a haul/,
    type("Next item", "Vase"),
    "Add to haul",
];
const ORDER = [...ITEM, "More actions", /^Sell together/];
const EXPENSES = ["Menu", /^Expenses/];
const IMPORT = [...BOOKS, /^Import,/];
const SETTINGS = [/^Settings, You buy/];

export const VIEWS = {
    AddPhoto: [
        {
            steps: [...LOOK_ALIKES, "Photograph the label"],
            shows: "This photo is free",
        },
    ],
    Analytics: [
        {
            steps: [/^Analytics/, choose("All time")],
            shows: "Where the money went",
        },
    ],
    Assistant: [
        { steps: [/^Assistant/], shows: "Ask in your own words" },
        { steps: [/^Assistant/, "Most profitable platform?"], shows: "eBay" },
        { steps: asking("median ROI"), shows: "Try one of these" },
        { steps: asking("my tax numbers"), shows: "It isn't tax advice" },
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
        { steps: [...SETTINGS, "Delete account"], shows: "Keep your records" },
    ],
    EditItem: [
        { steps: [...STALE_ITEM, "Edit item"], shows: "Listed on" },
        { steps: [...SOLD_ITEM, "Edit item"], shows: "Sold price" },
    ],
    Expense: [
        { steps: [...EXPENSES, "Add expense"], shows: "Add receipt" },
        { steps: [...EXPENSES, "Add trip", "Change"], shows: "Save rate" },
    ],
    Expenses: [{ steps: EXPENSES, shows: "Expenses in" }],
    Export: [{ steps: [...BOOKS, /^Export,/], shows: "Share CSV file" }],
    Goals: [
        { steps: [/^Goals/], shows: "Earlier months" },
        { steps: [/^Goals/, "Edit goals"], shows: "Save goals" },
    ],
    Haul: [
        {
            steps: [...HAUL, choose("By value")],
            shows: "Enter what each should sell for",
        },
        { steps: [...HAUL, "From scans"], shows: "Add from scans" },
    ],
    Home: [
        { steps: [], shows: "Recent scans" },
        { steps: ["Menu"], shows: "Everything you checked" },
    ],
    Import: [
        { steps: IMPORT, shows: "Files that work" },
        { steps: [...IMPORT, chooseSheet], shows: "Import 1 item" },
        {
            steps: [...IMPORT, chooseSheet, "Link to an item in stock"],
            shows: "Which item sold?",
        },
        { steps: [...IMPORT, chooseVagueSheet], shows: "What are these rows?" },
        {
            steps: [
                ...IMPORT,
                chooseVagueSheet,
                sayTheyWereBought,
                "Import 1 item",
                "Import another file",
                /^Undo this import/,
            ],
            shows: "Undo this import?",
        },
    ],
    Inventory: [
        { steps: INVENTORY, shows: "Portfolio value" },
        { steps: [...INVENTORY, /^Sort/], shows: "Sort by" },
        { steps: [...INVENTORY, "Filter"], shows: "Never listed" },
        { steps: STALE, shows: "Select all" },
        { steps: SELECTED, shows: "Move to bin" },
        {
            steps: [...SELECTED, "List", tickAnother],
            shows: "What will change",
        },
        { steps: [...SELECTED, "Drop price"], shows: "What will change" },
        {
            steps: [...SELECTED, "Move to bin", type("Bin", "D1"), /^Move \d+/],
            shows: "Undo",
        },
        {
            steps: [...SELECTED, "More", /^Remove from stock/],
            shows: "They were",
        },
        { steps: [...SELECTED, "More", /^Delete/], shows: "This takes" },
        { steps: BOOKS, shows: "Several items in one order" },
    ],
    Item: [
        { steps: ITEM, shows: "Estimated profit" },
        { steps: STALE_ITEM, shows: "The scan said" },
        { steps: [...ITEM, "Mark listed"], shows: "Save listing" },
        { steps: [...ITEM, "Mark sold"], shows: "Save sale" },
        { steps: [...ITEM, "Delete item"], shows: "Delete this item?" },
        { steps: [...ITEM, "More actions"], shows: "Donated, lost or kept" },
        {
            steps: [...ITEM, "More actions", /^Remove from stock/],
            shows: "Remove item",
        },
        { steps: SOLD_ITEM, shows: "Sold together with" },
        { steps: [...SOLD_ITEM, "Return"], shows: "Save return" },
        {
            steps: [
                ...SOLD_ITEM,
                "Return",
                choose("Not restocked"),
                "Save return",
                /^Refunded/,
            ],
            shows: "Undo return",
        },
    ],
    NewItem: [
        { steps: [...INVENTORY, "Add an item"], shows: "Optional details" },
    ],
    Notices: [
        { steps: ["Review"], shows: "Put it back" },
        { steps: ["Review", "Dismiss all"], shows: "Dismiss 2 changes?" },
    ],
    Passkeys: [
        { steps: [...SETTINGS, /^Passkeys/], shows: "No passkeys yet" },
        {
            steps: [
                ...SETTINGS,
                /^Passkeys/,
                addAuthenticator,
                "Create a passkey",
                /^Browser/,
            ],
            shows: "Edit passkey",
        },
    ],
    Paywall: [{ steps: ["Menu", "Upgrade"], shows: "Credit packs" }],
    Platforms: [
        { steps: [...SETTINGS, /^Platforms/], shows: "Where you sell" },
        {
            steps: [...SETTINGS, /^Platforms/, /^Depop/],
            shows: "Edit platform",
        },
    ],
    PriceCheck: [
        {
            steps: [...STALE_ITEM, /^Check the price/],
            shows: "Suggested list price",
        },
    ],
    ScanHistory: [
        { steps: ["See all"], shows: "Nintendo Wii Sports Game" },
        {
            steps: ["See all", type("Search scans", "zebra")],
            shows: "No scans match",
        },
    ],
    ScanResult: [
        { steps: RESULT, shows: "BUY" },
        { steps: [...CAMERA, aimAt("Bowl"), "Take photo"], shows: "WAIT" },
        { steps: [...CAMERA, aimAt("Tape"), "Take photo"], shows: "PASS" },
        {
            steps: [...CAMERA, aimAt("Wall"), "Take photo"],
            shows: "Couldn't recognise this item",
        },
        {
            steps: [...RESULT, "Add prices you saw", "Add prices"],
            shows: "Enter what it sold for",
        },
        { steps: resultOf("LEGO"), shows: "Which is yours?" },
        { steps: NO_SALES, shows: "No charge" },
        {
            steps: [
                ...NO_SALES,
                "Add prices you saw",
                type("Price 1", "30"),
                "Add prices",
                /^Edit the/,
            ],
            shows: "Remove price",
        },
        { steps: LOOK_ALIKES, shows: "Similar sales" },
        { steps: ["See all", /^978/], shows: "No sales under this barcode" },
        { steps: [...RESULT, /^Fees/], shows: "Shipping for this item" },
        // These come last, since "I own this" is remembered.
        { steps: OWNED, shows: "Title for your listing" },
        { steps: [...OWNED, "List it"], shows: "Save listing" },
    ],
    SellTogether: [
        { steps: ORDER, shows: "Tick two or more items" },
        { steps: [...ORDER, tickAnother, "Sell 2 items"], shows: "Save sale" },
    ],
    Settings: [
        { steps: [...SETTINGS, /^Tax year/], shows: "Save tax year" },
        { steps: SETTINGS, shows: "Plan and credits" },
        { steps: [...SETTINGS, /^ROI target/], shows: "Buying targets" },
        { steps: [...SETTINGS, /^Currency/], shows: "Euro (EUR)" },
    ],
    Shelf: [{ steps: SHELF, shows: /^Up to/ }],
    ShelfSummary: [
        { steps: ["Shelf mode", /Finish/], shows: "Nothing to add" },
        {
            steps: [...SHELF, tickAnother, /Finish/],
            shows: "Add 1 item as a haul",
        },
    ],
    YearReport: [
        { steps: [/^Analytics/, "Year's report"], shows: "Profit and loss" },
    ],
};
