import { FlashList } from "@shopify/flash-list";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../Api/account";
import Pills from "../../Components/Pills";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import PreviewRow from "./PreviewRow";

// Updates come first, because they are the ones to check.
const ACTIONS = {
    update: "Update",
    add: "Add",
    skip: "Skip",
    unchanged: "Already in",
};

/** The file's rows, by what will happen to them. Its children go above the list. */
const PreviewList = ({
    summary: { counts, rows },
    choices,
    onChoose,
    children,
}) => {
    const { currency } = useAccount();
    const [chosenAction, setChosenAction] = useState(null);
    const actions = Object.keys(ACTIONS).filter(action => counts[action] > 0);
    const shownAction = actions.includes(chosenAction)
        ? chosenAction
        : actions[0];
    const shownRows = rows.filter(row => row.action === shownAction);
    const unlisted = counts[shownAction] - shownRows.length;

    const { newLines = [], soldDates = [] } = choices;
    const toggleNew = line =>
        onChoose({
            newLines: newLines.includes(line)
                ? newLines.filter(other => other !== line)
                : [...newLines, line],
        });

    return (
        <FlashList
            data={shownRows}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
                <View style={styles.header}>
                    {children}
                    <Pills
                        label="Rows"
                        options={actions.map(value => ({
                            value,
                            label: `${ACTIONS[value]} ${counts[value].toLocaleString("en-US")}`,
                        }))}
                        selected={shownAction}
                        onSelect={setChosenAction}
                    />
                </View>
            }
            renderItem={({ item: row }) => (
                <PreviewRow
                    row={row}
                    currency={currency}
                    isAddedAsNew={newLines.includes(row.line)}
                    onToggleNew={() => toggleNew(row.line)}
                    onSoldDate={date =>
                        onChoose({
                            soldDates: [...soldDates, { line: row.line, date }],
                        })
                    }
                />
            )}
            ListFooterComponent={
                unlisted > 0 ? (
                    <Text color="muted" align="center" style={styles.more}>
                        And {countText(unlisted, "more row")}
                    </Text>
                ) : null
            }
        />
    );
};

export default PreviewList;

const styles = StyleSheet.create({
    content: { padding: space.lg },
    header: { gap: space.md },
    more: { marginTop: space.lg },
});
