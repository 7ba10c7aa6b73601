import { binText } from "@tagworth/rules/bins";
import { needName } from "@tagworth/rules/itemFilters";
import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Tag from "../../../Components/Tag";
import Touchable from "../../../Components/Touchable";
import { radius, space } from "../../../Config/theme";
import { useItemPlatforms } from "../useItemPlatforms";

/** The filters that are on, each a tap from off, and a short way to select what they show. */
const ActiveFilters = ({
    browsing: { filters, shown, setFilter },
    selection,
}) => {
    const { nameOf } = useItemPlatforms();
    const textOf = { need: needName, platformId: nameOf, bin: binText };
    const active = Object.entries(filters).filter(([, value]) => value);
    if (active.length === 0) return null;

    return (
        <View style={styles.line}>
            {active.map(([name, value]) => (
                <Touchable
                    key={name}
                    aria-label={`Clear filter: ${textOf[name](value)}`}
                    style={styles.target}
                    onPress={() => setFilter(name, null)}
                >
                    <Tag
                        icon="x"
                        tone="info"
                        label={textOf[name](value)}
                        style={styles.chip}
                    />
                </Touchable>
            ))}
            {!selection.isOn && shown.length > 0 && (
                <Button
                    label={`Select all ${shown.length.toLocaleString("en-US")}`}
                    variant="link"
                    style={styles.selectAll}
                    onPress={selection.addShown}
                />
            )}
        </View>
    );
};

export default ActiveFilters;

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
    target: { maxWidth: "100%", justifyContent: "center" },
    chip: { paddingVertical: 7, borderRadius: radius.pill },
    selectAll: { marginLeft: "auto", marginRight: space.xs },
});
