import { useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "../Config/theme";
import Button from "./Button";

const ROWS_PER_TAP = 20;

/** In a card, the first `count` rows of a list and a button for more. `label` names that button. */
const ShortList = ({ rows, count, label, renderRow }) => {
    const [shownCount, setShownCount] = useState(count);
    // One last row takes no more room than the button that would hide it.
    const isCut = rows.length > shownCount + 1;

    return (
        <>
            {(isCut ? rows.slice(0, shownCount) : rows).map(renderRow)}
            {isCut && (
                <Button
                    label="Show more"
                    aria-label={`Show more: ${label}`}
                    variant="link"
                    style={styles.more}
                    onPress={() => setShownCount(shownCount + ROWS_PER_TAP)}
                />
            )}
        </>
    );
};

export default ShortList;

const styles = StyleSheet.create({
    more: { marginVertical: -space.sm },
});
