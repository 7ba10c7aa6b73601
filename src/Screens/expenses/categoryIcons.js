export const CATEGORY_ICONS = {
    supplies: "box",
    postage: "mail",
    mileage: "navigation",
    travel: "map-pin",
    fees: "credit-card",
    advertising: "volume-2",
    storage: "archive",
    equipment: "printer",
    other: "more-horizontal",
};
