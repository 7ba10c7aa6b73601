import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import { space } from "../../../Config/theme";
import AddFromScanButton from "../../inventory/AddFromScanButton";
import { useScanAnother } from "../useScanAnother";
import ListItButton from "./ListItButton";

/** Keep the item, or go on to the next. The filled button is the one that the result advises. */
const ResultActions = ({ scan, judgement }) => {
    const scanAnother = useScanAnother();
    const canList = scan.isOwned && judgement?.figures.compCount > 0;
    const advisesKeeping = canList || judgement?.verdict === "BUY";
    // "No sales found" has a main action of its own.
    const advisesMovingOn =
        !advisesKeeping && judgement?.figures.compCount !== 0;
    const KeepButton = canList ? ListItButton : AddFromScanButton;

    return (
        <View style={styles.buttons}>
            <KeepButton
                scan={scan}
                judgement={judgement}
                variant={advisesKeeping ? "filled" : "outline"}
                style={styles.button}
            />
            <Button
                label="Scan another"
                variant={advisesMovingOn ? "filled" : "outline"}
                style={styles.button}
                onPress={() => scanAnother()}
            />
        </View>
    );
};

export default ResultActions;

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1, minWidth: "40%", paddingHorizontal: space.sm },
});
