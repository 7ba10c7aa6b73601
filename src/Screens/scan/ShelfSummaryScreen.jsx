import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ConfirmDialog from "../../Components/ConfirmDialog";
import EmptyState from "../../Components/EmptyState";
import FormProblem from "../../Components/form/FormProblem";
import IconButton from "../../Components/IconButton";
import Notice from "../../Components/Notice";
import Rows from "../../Components/Rows";
import Screen from "../../Components/Screen";
import { useToast } from "../../Config/contexts";
import { space } from "../../Config/theme";
import { useShelf } from "../../stores/scans";
import SuggestingField from "../../Components/form/SuggestingField";
import Disclaimer from "./result/Disclaimer";
import KeptRow from "./shelf/KeptRow";
import ShelfTotals from "./shelf/ShelfTotals";
import { useShelfHaul } from "./shelf/useShelfHaul";

/** What was kept from a shelf, ready to be added as a haul. */
const ShelfSummaryScreen = ({ navigation }) => {
    const toast = useToast();
    const shelf = useShelf();
    const [isAskingToEnd, setIsAskingToEnd] = useState(false);
    // The items stay on this screen while it slides away from the emptied shelf.
    const [lastKept, setLastKept] = useState(null);

    function end() {
        setLastKept(shelf.kept);
        shelf.clear();
        navigation.popToTop();
    }
    const { form, currency, rows, totals, stockedCount } = useShelfHaul(
        lastKept ?? shelf.kept,
        count => {
            toast(`Added ${countText(count, "item")} to your inventory.`);
            end();
        },
    );
    const stocked = stockedCount > 0 && (
        <Notice
            tone="gain"
            message={`${countText(stockedCount, "kept item is", "kept items are")} already in your inventory.`}
        />
    );

    if (rows.length === 0) {
        return (
            <Screen title="Kept items">
                {stocked}
                <EmptyState
                    icon="shopping-bag"
                    title="Nothing to add"
                    message="Tap Keep beside a verdict, and the item shows here."
                >
                    <Button
                        label="Keep scanning"
                        icon="camera"
                        onPress={() => navigation.popTo("Shelf")}
                    />
                    <Button
                        label="End this shelf"
                        variant="link"
                        onPress={end}
                    />
                </EmptyState>
            </Screen>
        );
    }

    return (
        <Screen
            title="Kept items"
            trailing={
                <IconButton
                    icon="trash-2"
                    label="End without adding"
                    color="inverse"
                    onPress={() => setIsAskingToEnd(true)}
                />
            }
            footer={
                <>
                    <FormProblem form={form} />
                    <Button
                        label={`Add ${countText(rows.length, "item")} as a haul`}
                        busy={form.isSubmitting}
                        disabled={lastKept !== null}
                        onPress={form.submitForm}
                    />
                </>
            }
        >
            <ShelfTotals
                totals={totals}
                itemCount={rows.length}
                currency={currency}
            />
            {stocked}
            <Card style={styles.list}>
                <Rows>
                    {rows.map(row => (
                        <KeptRow
                            key={row.scan.id}
                            row={row}
                            form={form}
                            currency={currency}
                            onPutBack={() => shelf.setKept(row.scan.id, false)}
                        />
                    ))}
                </Rows>
            </Card>
            <Card>
                <SuggestingField form={form} name="source" />
            </Card>
            <Disclaimer />
            <ConfirmDialog
                visible={isAskingToEnd}
                title="End this shelf?"
                message="Nothing is added to your inventory. The scans stay in your history."
                confirmLabel="End shelf"
                isDestructive
                onConfirm={end}
                onClose={() => setIsAskingToEnd(false)}
            />
        </Screen>
    );
};

export default ShelfSummaryScreen;

const styles = StyleSheet.create({ list: { paddingVertical: space.xs } });
