import { useNavigation } from "@react-navigation/native";
import { moneyText } from "@tagworth/rules/money";
import { photoIdOf } from "@tagworth/rules/scannedItems";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { factsText } from "../../../Components/wording";
import { colors, radius, space, tones } from "../../../Config/theme";
import { useToday } from "../../../stores/today";
import { describeScan } from "../describeScan";

// The card lies over the viewfinder, which larger text would hide. It opens the result, where all text scales.
const SMALL_SPACE = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

/** One scan of a shelf: its verdict, the most to pay, its name, and Keep. */
const StripCard = ({
    scan,
    judgement,
    width,
    isShownAgain,
    isKept,
    onKeep,
}) => {
    const navigation = useNavigation();
    const {
        title,
        detail,
        tag,
        tone = "neutral",
    } = describeScan(scan, judgement, useToday());
    const ink = { color: tones[tone].ink };
    const keepColor = isKept ? "inverse" : "primary";
    const isFreeRepeat = judgement && (scan.isRepeat || isShownAgain);
    const note =
        isShownAgain && isKept
            ? "Tap the shutter for another copy"
            : factsText([isFreeRepeat && "Free repeat", detail]);

    return (
        <View
            style={[styles.card, { width, backgroundColor: tones[tone].tint }]}
        >
            <Touchable
                style={styles.summary}
                onPress={() =>
                    navigation.navigate("ScanResult", { scanId: scan.id })
                }
            >
                {!judgement && <Photo photoId={photoIdOf(scan)} size={44} />}
                <View style={styles.words}>
                    {judgement && (
                        <View style={styles.verdictLine}>
                            <Text variant="title" style={ink} {...SMALL_SPACE}>
                                {tag}
                            </Text>
                            {judgement.maxBuy > 0 && (
                                <Text
                                    variant="strong"
                                    style={ink}
                                    {...SMALL_SPACE}
                                >
                                    Up to{" "}
                                    {moneyText(judgement.maxBuy, scan.currency)}
                                </Text>
                            )}
                        </View>
                    )}
                    <Text variant="label" {...SMALL_SPACE}>
                        {title}
                    </Text>
                    <Text
                        variant="caption"
                        style={ink}
                        {...SMALL_SPACE}
                        numberOfLines={2}
                    >
                        {note}
                    </Text>
                </View>
            </Touchable>
            <Touchable
                role="checkbox"
                aria-checked={isKept}
                aria-label={`Keep ${title}`}
                style={[styles.keep, isKept && styles.kept]}
                onPress={() => onKeep(!isKept)}
            >
                <Icon
                    name={isKept ? "check" : "plus"}
                    size={22}
                    color={keepColor}
                />
                <Text variant="tag" color={keepColor} {...SMALL_SPACE}>
                    Keep
                </Text>
            </Touchable>
        </View>
    );
};

export default StripCard;

const styles = StyleSheet.create({
    card: {
        // As tall as a verdict with two lines of reason, so that the strip holds still as results arrive.
        minHeight: 98,
        flexGrow: 1,
        flexDirection: "row",
        marginRight: space.sm,
        overflow: "hidden",
        borderRadius: radius.control,
    },
    summary: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
    verdictLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    keep: {
        width: 56,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.surface,
    },
    kept: { backgroundColor: colors.primary },
});
