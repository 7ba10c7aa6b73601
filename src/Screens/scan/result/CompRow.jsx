import { dayText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { Linking, StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import IconButton from "../../../Components/IconButton";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { factsText, unbroken } from "../../../Components/wording";
import { space } from "../../../Config/theme";

const ORIGIN_TAGS = { own: "Your sale", added: "Added by you" };

const CompRow = ({ comp, currency, today, onToggle }) => {
    const { title, url, leftOut } = comp;
    const price = moneyText(comp.soldPrice, currency);
    const facts = factsText([
        comp.platformName,
        unbroken(dayText(comp.soldDate, today)),
        comp.condition,
    ]);
    const wording = {
        color: leftOut ? "muted" : "ink",
        style: leftOut && styles.struck,
    };

    const words = (
        <>
            <Text {...wording}>{title}</Text>
            <View style={styles.line}>
                <Text variant="caption" color="muted" style={styles.facts}>
                    {facts}{" "}
                    {url && (
                        <Icon name="external-link" size={12} color="primary" />
                    )}
                </Text>
                <Text {...wording} variant="strong">
                    {price}
                </Text>
            </View>
            {comp.origin in ORIGIN_TAGS && (
                <Tag
                    tone="info"
                    label={ORIGIN_TAGS[comp.origin]}
                    style={styles.origin}
                />
            )}
        </>
    );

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
            <IconButton
                icon={leftOut ? "rotate-ccw" : "x-circle"}
                label={`${leftOut ? "Put back" : "Leave out"} the ${price} sale`}
                color={leftOut ? "primary" : "muted"}
                size={20}
                style={styles.toggle}
                onPress={onToggle}
            />
        </View>
    );
};

export default CompRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        paddingVertical: space.sm,
    },
    words: { flex: 1, justifyContent: "center" },
    line: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
    facts: { flex: 1 },
    origin: { alignSelf: "flex-start", marginTop: space.xs },
    struck: { textDecorationLine: "line-through" },
    toggle: { marginRight: -space.md },
});
