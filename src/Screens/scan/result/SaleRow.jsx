import { dayText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { Linking, StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import IconButton from "../../../Components/IconButton";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { factsText } from "../../../Components/wording";
import { colors, space } from "../../../Config/theme";

const ORIGIN_TAGS = { own: "Your sale", added: "Added by you" };

const SaleRow = ({ sale, currency, today, onMark, onEdit }) => {
    const { url, leftOut, markedSame } = sale;
    const price = moneyText(sale.soldPrice, currency);
    const words = <SaleWords sale={sale} price={price} today={today} />;
    const isEditable = sale.origin === "added" && !leftOut;

    return (
        <View style={styles.row}>
            {url ? (
                <Touchable
                    role="link"
                    style={styles.words}
                    onPress={() => Linking.openURL(url)}
                >
                    {words}
                </Touchable>
            ) : (
                <View style={styles.words}>{words}</View>
            )}
            {sale.match === "similar" && !leftOut && (
                <Touchable
                    role="checkbox"
                    aria-label={`Same as mine: the ${price} sale`}
                    aria-checked={markedSame}
                    style={styles.same}
                    onPress={() => onMark({ markedSame: !markedSame })}
                >
                    <Icon
                        name={markedSame ? "check-square" : "square"}
                        color="primary"
                    />
                    <Text
                        variant={markedSame ? "tag" : "caption"}
                        color="primary"
                    >
                        Same
                    </Text>
                </Touchable>
            )}
            {isEditable ? (
                <IconButton
                    icon="edit-2"
                    label={`Edit the ${price} sale`}
                    color="primary"
                    size={18}
                    style={styles.last}
                    onPress={onEdit}
                />
            ) : (
                <IconButton
                    icon={leftOut ? "rotate-ccw" : "x"}
                    label={`${leftOut ? "Put back" : "Leave out"} the ${price} sale`}
                    color={leftOut ? "primary" : "muted"}
                    size={18}
                    style={styles.last}
                    onPress={() => onMark({ leftOut: !leftOut })}
                />
            )}
        </View>
    );
};

export default SaleRow;

const SaleWords = ({ sale, price, today }) => {
    const { origin, condition, leftOut } = sale;
    const wording = {
        color: leftOut ? "muted" : "ink",
        style: leftOut && styles.struck,
    };

    return (
        <>
            <View style={styles.priceLine}>
                <Text {...wording} variant="heading">
                    {price}
                </Text>
                {condition && <Tag label={condition} style={styles.tag} />}
                {origin in ORIGIN_TAGS && (
                    <Tag
                        tone="info"
                        label={ORIGIN_TAGS[origin]}
                        style={styles.tag}
                    />
                )}
                {!condition && origin === "market" && (
                    <Text variant="caption" color="muted">
                        Condition not stated
                    </Text>
                )}
            </View>
            <Text {...wording} variant="caption" numberOfLines={2}>
                {sale.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
                {factsText([dayText(sale.soldDate, today), sale.platformName])}{" "}
                {sale.url && (
                    <Icon name="external-link" size={12} color="primary" />
                )}
            </Text>
        </>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        paddingVertical: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    words: { flex: 1 },
    priceLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    tag: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 0 },
    struck: { textDecorationLine: "line-through" },
    same: {
        alignItems: "center",
        justifyContent: "center",
        marginLeft: space.xs,
    },
    last: { marginRight: -space.md },
});
