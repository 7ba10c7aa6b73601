import { useNavigation } from "@react-navigation/native";
import { countText } from "@tagworth/rules/text";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";

const ImportDone = ({ counts, onStartOver }) => {
    const navigation = useNavigation();
    const outcomes = [
        counts.add > 0 && `${countText(counts.add, "item")} added.`,
        counts.update > 0 && `${countText(counts.update, "item")} updated.`,
        counts.skip > 0 && `${countText(counts.skip, "row")} skipped.`,
    ];
    return (
        <Screen title="Import">
            <EmptyState
                icon="check"
                tone="gain"
                title="Your books are in"
                message={
                    outcomes.filter(Boolean).join("\n") ||
                    "No item had to change."
                }
            >
                <Button
                    label="See inventory"
                    onPress={() => navigation.popTo("Inventory")}
                />
                <Button
                    label="Import another file"
                    variant="outline"
                    onPress={onStartOver}
                />
            </EmptyState>
        </Screen>
    );
};

export default ImportDone;
