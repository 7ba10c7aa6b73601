import { useNavigation } from "@react-navigation/native";
import { GOAL_TEXTS } from "@tagworth/rules/goalText";
import { percentText } from "@tagworth/rules/money";
import { isInStock } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { cardSurface } from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { unbroken } from "../../Components/wording";
import { space } from "../../Config/theme";
import { useItems } from "../../stores/inventory";

// On a narrower screen, or with larger text, a tile's words no longer fit beside its icon.
const SIDE_BY_SIDE_WIDTH = 375;

const TILES = [
    { route: "Inventory", icon: "package", about: "Your items" },
    { route: "Analytics", icon: "trending-up", about: "Your profit" },
    { route: "Goals", icon: "target", about: "Your targets" },
    { route: "Assistant", icon: "message-circle", about: "Ask a question" },
];

function goalsDetail({ progress, currency, lacksGoals }) {
    if (lacksGoals) return "Set a goal";
    const kinds = Object.keys(GOAL_TEXTS).filter(kind => progress[kind]);
    const open = kinds.find(kind => progress[kind].left > 0);
    if (open)
        return `${GOAL_TEXTS[open].left(progress[open], currency)} ${unbroken("to go")}`;
    return kinds.length > 0 ? "Reached" : null;
}

/** The live figure under each tile's name, where it has one. */
function detailsOf(thisMonth, items) {
    const { roiPct } = thisMonth.totals;
    return {
        Inventory:
            items.length > 0
                ? countText(
                      items.filter(isInStock).length,
                      "in stock",
                      "in stock",
                  )
                : null,
        Analytics: roiPct === null ? null : `ROI ${percentText(roiPct)}`,
        Goals: goalsDetail(thisMonth),
    };
}

const Tiles = ({ thisMonth }) => {
    const navigation = useNavigation();
    const { items } = useItems();
    const { width, fontScale } = useWindowDimensions();
    const isRoomy = width / fontScale >= SIDE_BY_SIDE_WIDTH;
    const details = thisMonth ? detailsOf(thisMonth, items) : {};

    return (
        <View style={styles.grid}>
            {TILES.map(({ route, icon, about }) => (
                <Touchable
                    key={route}
                    aria-label={`${route}, ${details[route] ?? about}`}
                    style={[styles.tile, isRoomy && styles.sideBySide]}
                    onPress={() => navigation.navigate(route)}
                >
                    <IconTile icon={icon} size={40} />
                    <View style={styles.words}>
                        <Text variant="label">{route}</Text>
                        <Text variant="caption" color="muted">
                            {details[route] ?? about}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </View>
    );
};

export default Tiles;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
    tile: {
        ...cardSurface,
        flexGrow: 1,
        flexBasis: "40%",
        gap: space.sm,
        padding: space.md,
    },
    sideBySide: { flexDirection: "row", alignItems: "center" },
    words: { flexShrink: 1 },
});
