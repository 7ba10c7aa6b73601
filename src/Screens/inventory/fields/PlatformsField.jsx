import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { toggled } from "../../../Components/CheckRow";
import Labelled from "../../../Components/form/Labelled";
import Pill from "../../../Components/Pill";
import { space } from "../../../Config/theme";
import { usePlatforms } from "../../../stores/platforms";

/** Any number of the account's platforms. Its value is a list of their ids. */
const PlatformsField = ({ value, onChange }) => {
    const { data: platforms = [] } = usePlatforms();
    // An archived platform that the item was on stays in sight after it is unticked.
    const [firstIds] = useState(value);
    const offered = platforms.filter(
        ({ id, archived }) => !archived || firstIds.includes(id),
    );

    return (
        <Labelled
            label="Listed on"
            hint={
                offered.length === 0 &&
                "Add your platforms and their fees in Settings"
            }
        >
            <View role="group" aria-label="Listed on" style={styles.pills}>
                {offered.map(({ id, name }) => (
                    <Pill
                        key={id}
                        role="checkbox"
                        label={name}
                        isChecked={value.includes(id)}
                        onPress={() => onChange(toggled(value, id))}
                    />
                ))}
            </View>
        </Labelled>
    );
};

export default PlatformsField;

const styles = StyleSheet.create({
    pills: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
