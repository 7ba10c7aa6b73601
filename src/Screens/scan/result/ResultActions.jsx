import { StyleSheet, View } from "react-native";
import { isOutOfScans } from "../../../Api/failures";
import Button from "../../../Components/Button";
import { space } from "../../../Config/theme";
import { useItemOfScan } from "../../../stores/inventory";
import AddFromScanButton from "../../inventory/AddFromScanButton";
import { useScanAnother } from "../useScanAnother";
import ListItButton from "./ListItButton";

/** Keep the item, or go on to the next. The filled button is the one that the result advises. */
const ResultActions = ({ scan, judgement }) => {
    const scanAnother = useScanAnother();
    const canList = scan.isOwned && judgement?.figures.compCount > 0;
    const isKept = useItemOfScan(scan) !== undefined;
    const advisesKeeping = !isKept && (canList || judgement?.verdict === "BUY");
    // "No sales found" and "Get more scans" each have a main action of their own.
    const hasOwnAction =
        judgement?.figures.compCount === 0 || isOutOfScans(scan.refusal);
    const advisesMovingOn = !advisesKeeping && !hasOwnAction;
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
