import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import IconButton from "../../../Components/IconButton";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { space } from "../../../Config/theme";
import MoreOptions from "./MoreOptions";

const WordButton = ({ label, onPress }) => (
    <Touchable style={styles.word} onPress={onPress}>
        <Text variant="label" color="inverse" maxFontSizeMultiplier={1.2}>
            {label}
        </Text>
    </Touchable>
);

const AddButton = () => {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="plus"
            label="Add an item"
            color="inverse"
            size={26}
            onPress={() => navigation.navigate("NewItem")}
        />
    );
};

/** The props of the Inventory's header, for browsing or for selecting. */
export function headerOf(selection, hasList) {
    if (selection.isOn)
        return {
            title: `${selection.items.length.toLocaleString("en-US")} selected`,
            titleAlign: "left",
            leading: (
                <IconButton
                    icon="x"
                    label="Stop selecting"
                    color="inverse"
                    onPress={selection.stop}
                />
            ),
            trailing: selection.hasAllShown ? (
                <WordButton label="Clear" onPress={selection.start} />
            ) : (
                <WordButton label="Select all" onPress={selection.addShown} />
            ),
        };

    return {
        title: "Inventory",
        titleAlign: hasList ? "left" : "center",
        trailing: (
            <View style={styles.buttons}>
                {hasList && (
                    <WordButton label="Select" onPress={selection.start} />
                )}
                {hasList && <AddButton />}
                <MoreOptions />
            </View>
        ),
    };
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row" },
    word: { justifyContent: "center", paddingRight: space.md },
});
