import { isSold, nextStatuses } from "@tagworth/rules/itemStatus";
import { isRemoved } from "@tagworth/rules/removals";
import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import ButtonPair from "../../../Components/ButtonPair";
import IconButton from "../../../Components/IconButton";
import { space } from "../../../Config/theme";

/**
 * A button for each move that an item can make, with its next step filled. `onOpen` gets the name
 * of the move's sheet.
 */
const MoveButtons = ({ item, onOpen, onUndoSale, onUndoRemoval }) => {
    const button = (label, move) => ({ label, onPress: () => onOpen(move) });

    if (isRemoved(item))
        return (
            <Button
                icon="rotate-ccw"
                variant="outline"
                label="Undo removal"
                onPress={onUndoRemoval}
            />
        );
    if (isSold(item)) {
        return (
            <ButtonPair
                lesser={{
                    icon: "rotate-ccw",
                    label: "Undo sale",
                    onPress: onUndoSale,
                }}
                main={{
                    icon: "corner-up-left",
                    variant: "outline",
                    ...button("Return", "return"),
                }}
            />
        );
    }

    const advised = item.status === "listed" ? "sold" : "listed";
    const [first, second] = nextStatuses(item).map(status => ({
        ...button(`Mark ${status}`, status),
        variant: status === advised ? "filled" : "outline",
    }));
    return (
        <View style={styles.line}>
            <View style={styles.pair}>
                <ButtonPair lesser={first} main={second} />
            </View>
            <IconButton
                icon="more-vertical"
                color="primary"
                {...button("More actions", "more")}
            />
        </View>
    );
};

export default MoveButtons;

const styles = StyleSheet.create({
    line: { flexDirection: "row", marginRight: -space.lg },
    pair: { flex: 1 },
});
