// What is for sale. Both stores list these ids, and the prices are theirs.
export const PLANS = [
    { id: "plan_monthly", name: "Monthly", period: "month" },
    { id: "plan_yearly", name: "Yearly", period: "year" },
];

export const PACKS = [
    { id: "credits_10", name: "10 credits", credits: 10 },
    { id: "credits_30", name: "30 credits", credits: 30 },
    { id: "credits_100", name: "100 credits", credits: 100 },
];

export const PRODUCTS = [...PLANS, ...PACKS];

export const findProduct = id => PRODUCTS.find(product => product.id === id);

export const isPlan = id => PLANS.some(plan => plan.id === id);

/** The whole percent that a year saves on twelve months. It never rounds up. */
export function yearlySavingPct(monthlyPrice, yearlyPrice) {
    const twelveMonths = 12 * monthlyPrice;
    const saved = Math.max(twelveMonths - yearlyPrice, 0);
    return Math.floor((100 * saved) / twelveMonths);
}
