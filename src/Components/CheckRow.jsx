import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import CheckMark from "./CheckMark";
import Photo from "./Photo";
import Text from "./Text";
import Touchable from "./Touchable";

/** A row of a list in which several things can be ticked. */
const CheckRow = ({ photoId, title, detail, isChecked, style, onPress }) => (
    <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${title}, ${detail}`}
        style={[styles.row, style]}
        onPress={onPress}
    >
        <Photo photoId={photoId} size={48} />
        <View style={styles.words}>
            <Text variant="label" numberOfLines={1}>
                {title}
            </Text>
            <Text variant="caption" color="muted">
                {detail}
            </Text>
        </View>
        <CheckMark isChecked={isChecked} />
    </Touchable>
);

export default CheckRow;

/** `ids` with `id` added, or taken out if it was there. */
export const toggled = (ids, id) =>
    ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
});
