import { daysBetween, dayText } from "@tagworth/rules/dates";
import { isSold, statusOf, statusText } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";
import { daysListed } from "@tagworth/rules/staleStock";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { profitColor } from "../../../Components/Amount";
import { cardSurface } from "../../../Components/Card";
import CheckMark from "../../../Components/CheckMark";
import Icon from "../../../Components/Icon";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { useIsShortScreen } from "../../../Components/useIsShortScreen";
import { factsText, unbroken } from "../../../Components/wording";
import { colors, radius, space, tones } from "../../../Config/theme";
import { useHasWaitingEdit } from "../../../stores/records";
import { placeText, STATUS_TONES } from "../itemWording";

// With less room than this, as at large text sizes, each detail takes a line of its own.
const TWO_COLUMN_WIDTH = 300;

/** When an item left the stock, or else how long it has been listed or, failing that, held. */
function ageOf(item, today) {
    const leftOn = item.soldDate ?? item.removedDate;
    if (leftOn) return dayText(leftOn, today);
    const days =
        daysListed(item, today) ??
        (item.purchaseDate && daysBetween(item.purchaseDate, today));
    if (days === null) return null;
    return days > 0 ? countText(days, "day") : "today";
}

/** Small text, set tight so that six rows fit the smallest phone. */
const Detail = ({ style, ...text }) => (
    <Text
        variant="caption"
        color="muted"
        style={[styles.detail, style]}
        {...text}
    />
);

/** "Listed 32 days · eBay +1". Only the platform's name gives way to a narrow screen. */
const StatusLine = ({ item, facts, more }) => (
    <View style={styles.status}>
        <Detail
            variant="tag"
            style={{ color: tones[STATUS_TONES[statusOf(item)]].ink }}
        >
            {statusText(item)}
        </Detail>
        <Detail numberOfLines={1} style={styles.shrinks}>
            {facts}
        </Detail>
        {more && <Detail>{more}</Detail>}
    </View>
);

/** While items are being selected, `isSelected` is true or false and the row is a checkbox. */
const ItemRow = ({
    item,
    profit,
    platformNames,
    today,
    isSelected,
    ...presses
}) => {
    const isWaiting = useHasWaitingEdit(item.id);
    const isShort = useIsShortScreen();
    const { width, fontScale } = useWindowDimensions();
    const details = width / fontScale >= TWO_COLUMN_WIDTH && styles.line;
    const isCheckbox = isSelected !== undefined;
    const money = cents =>
        cents === null ? null : moneyText(cents, item.currency);

    const price = money(item.soldPrice ?? item.listPrice);
    const cost = unbroken(`Cost ${money(item.cost) ?? "unknown"}`);
    const place = placeText(item);
    const [platform, ...otherPlatforms] = platformNames;
    const facts = factsText([ageOf(item, today), platform]);
    const more = otherPlatforms.length > 0 && `+${otherPlatforms.length}`;
    const profitText =
        profit !== null &&
        `${isSold(item) ? "Profit" : "Est. profit"} ${money(profit)}`;
    // In the order that they are shown, which voice control needs.
    const spoken = [
        item.title,
        price,
        statusText(item),
        facts,
        more,
        cost,
        place,
        profitText,
        isWaiting && "To sync",
    ];

    return (
        <Touchable
            role={isCheckbox ? "checkbox" : "button"}
            aria-checked={isSelected}
            aria-label={spoken.filter(Boolean).join(", ")}
            style={[
                styles.row,
                isShort && styles.tight,
                isSelected && styles.selected,
            ]}
            {...presses}
        >
            <View>
                <Photo photoId={item.photoId} size={48} style={styles.photo} />
                {isCheckbox && (
                    <CheckMark
                        isChecked={isSelected}
                        style={styles.checkMark}
                    />
                )}
            </View>
            <View style={styles.grows}>
                <View style={styles.line}>
                    <Text
                        variant="label"
                        numberOfLines={1}
                        style={styles.grows}
                    >
                        {item.title}
                    </Text>
                    {isWaiting && (
                        <Icon name="upload-cloud" size={14} color="caution" />
                    )}
                    {price && <Text variant="strong">{price}</Text>}
                </View>
                <View style={details}>
                    <StatusLine item={item} facts={facts} more={more} />
                    <Detail>{cost}</Detail>
                </View>
                <View style={details}>
                    <Detail numberOfLines={1} style={styles.shrinks}>
                        {place}
                    </Detail>
                    {profitText && (
                        // Green is kept for money made, but an estimated loss is red.
                        <Detail
                            variant="tag"
                            color={
                                isSold(item) || profit < 0
                                    ? profitColor(profit)
                                    : "ink"
                            }
                        >
                            {profitText}
                        </Detail>
                    )}
                </View>
            </View>
        </Touchable>
    );
};

export default ItemRow;

const styles = StyleSheet.create({
    row: {
        ...cardSurface,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        marginBottom: 6,
        paddingVertical: space.sm,
        paddingLeft: space.sm,
        paddingRight: 10,
        borderRadius: radius.control,
    },
    tight: { marginBottom: space.xs, paddingVertical: 3, paddingLeft: 6 },
    selected: { backgroundColor: colors.primaryTint },
    photo: { marginVertical: 3, borderRadius: space.sm },
    checkMark: { position: "absolute", top: -space.xs, left: -space.xs },
    line: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: 6,
    },
    detail: { flexShrink: 0, lineHeight: 16 },
    status: { flexShrink: 1, flexDirection: "row", gap: space.xs },
    grows: { flex: 1 },
    shrinks: { flexShrink: 1 },
});
