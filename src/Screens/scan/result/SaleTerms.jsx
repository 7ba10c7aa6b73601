import { moneyText } from "@tagworth/rules/money";
import { isLocalSale, NO_PLATFORM } from "@tagworth/rules/platforms";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { space } from "../../../Config/theme";
import { useChangeSettings } from "../../../stores/account";
import PostageSheet from "./PostageSheet";

function feesText({ fees, platform }, currency) {
    const amount = moneyText(fees, currency);
    return platform.id === NO_PLATFORM.id
        ? `Fees ${amount}, assuming ${NO_PLATFORM.feePct}%`
        : `Fees ${amount}`;
}

function postageText({ postage, platform }, currency) {
    if (postage.amount > 0)
        return `Shipping ${moneyText(postage.amount, currency)}`;
    if (postage.size === "buyer") return "Buyer pays shipping";
    return postage.size === "platform" && !isLocalSale(platform)
        ? "Add shipping"
        : "No shipping";
}

/** The fees and the postage, apart, and whether the item is the user's own. */
const SaleTerms = ({ scan, judgement, edits }) => {
    const changeSettings = useChangeSettings();
    const [isChoosing, setIsChoosing] = useState(false);
    const { isOwned = false, currency } = scan;

    const toggleOwned = () => {
        edits.setOwned(!isOwned);
        changeSettings({ scansOwnItems: !isOwned });
    };

    return (
        <View style={styles.line}>
            <Touchable style={styles.costs} onPress={() => setIsChoosing(true)}>
                {!isOwned && (
                    <Text variant="caption" color="muted">
                        {feesText(judgement, currency)}
                    </Text>
                )}
                <View style={styles.pair}>
                    <Text variant="tag" color="primary">
                        {postageText(judgement, currency)}
                    </Text>
                    <Icon name="chevron-down" size={14} color="primary" />
                </View>
            </Touchable>
            <Touchable
                role="checkbox"
                aria-checked={isOwned}
                style={styles.pair}
                onPress={toggleOwned}
            >
                <Icon
                    name={isOwned ? "check-square" : "square"}
                    size={18}
                    color="primary"
                />
                <Text variant="tag" color="primary">
                    I own this
                </Text>
            </Touchable>
            <PostageSheet
                visible={isChoosing}
                scan={scan}
                judgement={judgement}
                onSave={edits.setPostage}
                onClose={() => setIsChoosing(false)}
            />
        </View>
    );
};

export default SaleTerms;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        gap: space.sm,
        marginTop: -space.xs,
        marginBottom: -space.sm,
    },
    costs: { flex: 1, justifyContent: "center" },
    pair: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
