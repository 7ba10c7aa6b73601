import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { Image, StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius } from "../../../Config/theme";

const DEEP_SHOTS = [
    { name: "Front", hint: "Start with the whole front" },
    { name: "Label", hint: "Now the brand or model label" },
    { name: "Barcode", hint: "Now the barcode, if it has one" },
    { name: "Detail", hint: "Last, a mark or other detail" },
];

/** What to photograph next, if anything. */
export function nextShotHint({ deep, photoUris }) {
    if (deep) return DEEP_SHOTS[photoUris.length]?.hint;
    return photoUris.length === 0 ? "Show the label, model or barcode" : null;
}

/** The photos taken so far, and the places left in a Deep Scan. */
const PhotoTray = ({ draft }) => {
    const { deep, photoUris } = draft;
    const count = photoUris.length;
    const emptySlots = deep ? DEEP_SHOTS.slice(count, MAX_DEEP_PHOTOS) : [];
    if (!deep && count === 0) return null;

    return (
        <View style={styles.slots}>
            {photoUris.map((uri, index) => (
                <Touchable
                    key={index}
                    aria-label={`Remove photo ${index + 1}`}
                    style={styles.slot}
                    onPress={() => draft.removePhoto(index)}
                >
                    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
                    <View style={styles.remove}>
                        <Icon name="x" size={14} color="inverse" />
                    </View>
                </Touchable>
            ))}
            {emptySlots.map(({ name }) => (
                <View key={name} style={[styles.slot, styles.emptySlot]}>
                    <Text
                        variant="caption"
                        color="nightMuted"
                        maxFontSizeMultiplier={1}
                    >
                        {name}
                    </Text>
                </View>
            ))}
        </View>
    );
};

export default PhotoTray;

const styles = StyleSheet.create({
    slots: { flexDirection: "row", justifyContent: "center", gap: 6 },
    slot: {
        width: 60,
        height: 60,
        overflow: "hidden",
        borderWidth: 1,
        borderColor: colors.inverse,
        borderRadius: radius.control,
    },
    emptySlot: {
        alignItems: "center",
        justifyContent: "center",
        borderStyle: "dashed",
        borderColor: colors.border,
        backgroundColor: colors.nightRaised,
    },
    remove: {
        alignSelf: "flex-end",
        margin: 2,
        padding: 3,
        borderRadius: radius.pill,
        backgroundColor: colors.night,
    },
});
