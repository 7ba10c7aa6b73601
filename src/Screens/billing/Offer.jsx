import { StyleSheet, View } from "react-native";
import { cardSurface } from "../../Components/Card";
import Icon from "../../Components/Icon";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { colors, space } from "../../Config/theme";
import { billedText } from "./purchaseText";

/** One plan or pack to choose. The stores require the billed price to be its boldest figure. */
const Offer = ({ product, badge, isSelected, onPress }) => (
    <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={[product.name, billedText(product), badge]
            .filter(Boolean)
            .join(", ")}
        style={[styles.offer, isSelected && styles.selected]}
        onPress={onPress}
    >
        <Icon
            name={isSelected ? "check-circle" : "circle"}
            color={isSelected ? "primary" : "border"}
        />
        <View style={styles.name}>
            <Text variant="label">{product.name}</Text>
            {badge && <Tag tone="gain" label={badge} />}
        </View>
        <View style={styles.price}>
            <Text variant="heading">{product.priceText}</Text>
            {product.period && (
                <Text variant="caption" color="muted">
                    a {product.period}
                </Text>
            )}
        </View>
    </Touchable>
);

export default Offer;

const styles = StyleSheet.create({
    offer: {
        ...cardSurface,
        minHeight: 52,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderWidth: 2,
        borderColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    name: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    price: { alignItems: "flex-end", maxWidth: "50%" },
});
