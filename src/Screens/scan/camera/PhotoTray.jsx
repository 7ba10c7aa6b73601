import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { countText } from "@tagworth/rules/text";
import { Image, StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Icon from "../../../Components/Icon";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius, space } from "../../../Config/theme";

const DEEP_SHOTS = [
    { name: "Front", hint: "Start with the whole front" },
    { name: "Label", hint: "Now the brand or model label" },
    { name: "Barcode", hint: "Now the barcode, if it has one" },
    { name: "Detail", hint: "Last, a mark or other detail" },
];

/** Lies over the viewfinder: what to photograph next, and the photos taken so far. */
const PhotoTray = ({ draft, showsHint, canSend }) => {
    const { deep, photoUris } = draft;
    const count = photoUris.length;
    const hint = deep
        ? DEEP_SHOTS[count]?.hint
        : count === 0 && "Show the label, model or barcode";
    const emptySlots = deep ? DEEP_SHOTS.slice(count, MAX_DEEP_PHOTOS) : [];

    return (
        <View style={styles.tray}>
            {showsHint && hint && (
                <Tag tone="night" label={hint} style={styles.hint} />
            )}
            {(deep || count > 0) && (
                <View style={styles.slots}>
                    {photoUris.map((uri, index) => (
                        <Touchable
                            key={index}
                            aria-label={`Remove photo ${index + 1}`}
                            style={styles.slot}
                            onPress={() => draft.removePhoto(index)}
                        >
                            <Image
                                source={{ uri }}
                                style={StyleSheet.absoluteFill}
                            />
                            <View style={styles.remove}>
                                <Icon name="x" size={14} color="inverse" />
                            </View>
                        </Touchable>
                    ))}
                    {emptySlots.map(({ name }) => (
                        <View
                            key={name}
                            style={[styles.slot, styles.emptySlot]}
                        >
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
            )}
            {count > 0 && (
                <Button
                    label={`Scan ${countText(count, "photo")}`}
                    busy={draft.isBusy}
                    disabled={!canSend}
                    onPress={draft.sendPhotos}
                />
            )}
        </View>
    );
};

export default PhotoTray;

const styles = StyleSheet.create({
    tray: { gap: space.sm, padding: space.md },
    hint: { alignSelf: "center", paddingVertical: 6 },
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
