import { FlashList } from "@shopify/flash-list";
import { isInStock } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Pills from "../../Components/Pills";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import { useAccount } from "../../stores/account";
import { useItems } from "../../stores/inventory";
import LinkSheet from "./LinkSheet";
import PreviewRow from "./PreviewRow";

const NONE = [];

// Deletions and updates come first, because they are the ones to check.
const ACTIONS = {
    delete: "to delete",
    update: "to update",
    add: "to add",
    expense: "in expenses",
    repeat: "counted before",
    skip: "to skip",
    unchanged: "already in",
};

/** The file's rows, by what will happen to them. Its children go above the list. */
const PreviewList = ({ summary, choices, onChoose, children }) => {
    const { currency } = useAccount();
    const { items } = useItems();
    const [linking, setLinking] = useState({ row: null, isOpen: false });
    const { rows } = summary;
    const counts = {
        ...summary.counts,
        expense: summary.expenseCount,
        repeat: summary.repeatCount,
        delete: summary.deletedCount,
    };
    const [chosenAction, setChosenAction] = useState(null);
    const actions = Object.keys(ACTIONS).filter(action => counts[action] > 0);
    const shownAction = actions.includes(chosenAction)
        ? chosenAction
        : actions[0];
    const shownRows = rows.filter(row => row.action === shownAction);
    const unlisted = counts[shownAction] - shownRows.length;

    const {
        newLines = NONE,
        soldDates = NONE,
        links = NONE,
        keptIds = NONE,
    } = choices;
    const stock = useMemo(
        () =>
            items.filter(
                item =>
                    isInStock(item) &&
                    item.currency === currency &&
                    !links.some(({ itemId }) => itemId === item.id),
            ),
        [items, currency, links],
    );

    function actionsFor(row) {
        const { line, action, changes, looksLike, wasDeleted, recordId } = row;
        const addAsNew = () => onChoose({ newLines: [...newLines, line] });
        const otherLinks = links.filter(link => link.line !== line);
        const isLinked = otherLinks.length < links.length;

        return [
            wasDeleted && { label: "Add it again", onPress: addAsNew },
            recordId && {
                label: "Keep it",
                onPress: () => onChoose({ keptIds: [...keptIds, recordId] }),
            },
            action === "repeat" &&
                line && { label: "Count it as well", onPress: addAsNew },
            looksLike && {
                label: "Not the same item",
                onPress: isLinked
                    ? () => onChoose({ links: otherLinks })
                    : addAsNew,
            },
            newLines.includes(line) && {
                label: "Don't add as new",
                onPress: () =>
                    onChoose({
                        newLines: newLines.filter(other => other !== line),
                    }),
            },
            action === "add" &&
                changes.status === "sold" &&
                stock.length > 0 && {
                    label: "Link to an item in stock",
                    variant: "link",
                    style: styles.link,
                    onPress: () => setLinking({ row, isOpen: true }),
                },
        ].filter(Boolean);
    }

    return (
        <>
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
                                label: `${counts[value].toLocaleString("en-US")} ${ACTIONS[value]}`,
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
                        actions={actionsFor(row)}
                        onSoldDate={date =>
                            onChoose({
                                soldDates: [
                                    ...soldDates,
                                    { line: row.line, date },
                                ],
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
            {linking.row && (
                <LinkSheet
                    key={linking.row.line}
                    row={linking.row}
                    stock={stock}
                    visible={linking.isOpen}
                    onSelect={itemId =>
                        onChoose({
                            links: [
                                ...links,
                                { line: linking.row.line, itemId },
                            ],
                        })
                    }
                    onClose={() => setLinking({ ...linking, isOpen: false })}
                />
            )}
        </>
    );
};

export default PreviewList;

const styles = StyleSheet.create({
    content: { padding: space.lg },
    header: { gap: space.md },
    link: { marginBottom: -space.sm },
    more: { marginTop: space.lg },
});
