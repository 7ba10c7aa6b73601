import { useNavigation } from "@react-navigation/native";
import { countText } from "@tagworth/rules/text";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";
import { outcomesOf } from "./rowWording";

const ImportDone = ({ summary, onStartOver }) => {
    const navigation = useNavigation();
    const { counts } = summary;
    const outcomes = outcomesOf({
        ...summary,
        addedCount: counts.add,
        updatedCount: counts.update,
    });
    if (counts.skip > 0)
        outcomes.push(`${countText(counts.skip, "row")} skipped`);

    return (
        <Screen title="Import">
            <EmptyState
                icon="check"
                tone="gain"
                title="Your file is in"
                message={
                    outcomes.map(outcome => `${outcome}.`).join("\n") ||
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
