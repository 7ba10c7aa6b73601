/** A question that was understood but has no honest answer. Its message is the reply. */
export class CannotAnswer extends Error {}

export const says = (asked, ...cues) =>
    cues.some(cue => asked.cues.includes(cue));

export const wanted = filters => filters.filter(filter => !filter.isExcluded);

export const namesA = (asked, field) =>
    wanted(asked.names).some(name => name.field === field);

/** True when particular items are meant, by their title or by pointing back at them. */
export const namesItems = asked =>
    namesA(asked, "title") || asked.itemIds !== undefined;

/** Names of one family are alternatives ("Lego or shoes"). Names of different ones narrow each other. */
export const familyOf = ({ field }) => (field === "title" ? "category" : field);

export const namesBuyingAndSelling = asked =>
    says(asked, "pay", "buy") && says(asked, "make", "sell");
