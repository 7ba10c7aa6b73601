import { dayText } from "@tagworth/rules/dates";
import { stockToLink } from "@tagworth/rules/importExport";
import { searchOver } from "@tagworth/rules/itemSearch";
import { moneyText } from "@tagworth/rules/money";
import { useMemo, useState } from "react";
import ChoiceSheet from "../../Components/ChoiceSheet";
import TextField from "../../Components/form/TextField";
import Text from "../../Components/Text";
import { factsText } from "../../Components/wording";

// Any other item is found by searching.
const MOST_OPTIONS = 20;

function optionFor({ id, title, cost, currency, purchaseDate }) {
    const detail = factsText([
        cost === null ? "Cost unknown" : `Cost ${moneyText(cost, currency)}`,
        purchaseDate && `Bought ${dayText(purchaseDate)}`,
    ]);
    return { value: id, label: title, detail };
}

/** Picks the item in `stock` that an imported sale was of. The likest titles come first. */
const LinkSheet = ({ row, stock, ...sheet }) => {
    const [query, setQuery] = useState("");
    const search = useMemo(
        () => searchOver(stockToLink(row.changes, stock)),
        [row, stock],
    );
    const found = search(query).slice(0, MOST_OPTIONS);

    return (
        <ChoiceSheet
            title="Which item sold?"
            options={found.map(optionFor)}
            {...sheet}
        >
            <Text color="muted">
                The sale of “{row.title}” will go to the item that you pick.
            </Text>
            <TextField
                label="Search your stock"
                icon="search"
                autoCorrect={false}
                value={query}
                onChangeText={setQuery}
            />
            {found.length === 0 && (
                <Text color="muted">
                    Nothing that was in stock on that day matches. Try other
                    words.
                </Text>
            )}
        </ChoiceSheet>
    );
};

export default LinkSheet;
