import { StyleSheet, View } from "react-native";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import AddFromScanButton from "../../inventory/AddFromScanButton";
import DiscardButton from "./DiscardButton";
import { useDiscardAndLeave } from "./useDiscardAndLeave";

const ResultActions = ({ scan, judgement }) => {
    const discardAndLeave = useDiscardAndLeave(scan.id);
    return (
        <>
            <View style={styles.buttons}>
                <DiscardButton
                    message="It leaves your history but still counts as a scan. An item made from it stays in your inventory."
                    {...discardAndLeave}
                />
                <AddFromScanButton
                    scan={scan}
                    askingPrice={scan.askingPrice}
                    platformId={judgement.platform.id}
                    suggestedList={judgement.suggestedList}
                    style={styles.add}
                />
            </View>
            <Text
                variant="caption"
                color="muted"
                align="center"
                maxFontSizeMultiplier={1.3}
            >
                {scan.isGuess && "Confirm the item to add it.\n"}Figures are
                estimates, not financial advice.
            </Text>
        </>
    );
};

export default ResultActions;

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", gap: space.md },
    add: { flex: 1 },
});
