import { shortMoneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { ScrollView, StyleSheet, View } from "react-native";
import Heading from "../../../Components/Heading";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { factsText } from "../../../Components/wording";
import { colors, radius, space } from "../../../Config/theme";

/** The products that the item could be, each with what it sells for. */
const Choices = ({ scan, search }) => {
    const ownTitle = scan.titleSource === "uncertain" ? null : scan.title;
    const chosen = search.running?.title ?? ownTitle;
    const choose = title => {
        if (title !== chosen && !search.isRunning) search.byTitle(title);
    };

    return (
        <View style={styles.choices}>
            <View style={styles.titleLine}>
                <Heading variant="strong">
                    {scan.choices.length > 1
                        ? "Which is yours?"
                        : "Is this yours?"}
                </Heading>
                <Text variant="caption" color="muted">
                    Choosing is free
                </Text>
            </View>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
            >
                <View
                    role="radiogroup"
                    aria-label="Product"
                    style={styles.line}
                >
                    {scan.choices.map(choice => (
                        <Choice
                            key={choice.title}
                            choice={choice}
                            currency={scan.currency}
                            isChosen={choice.title === chosen}
                            onPress={() => choose(choice.title)}
                        />
                    ))}
                </View>
            </ScrollView>
        </View>
    );
};

export default Choices;

const Choice = ({
    choice: { label, median, saleCount },
    currency,
    isChosen,
    onPress,
}) => {
    const price = median === null ? null : shortMoneyText(median, currency);
    return (
        <Touchable
            role="radio"
            aria-label={factsText([label, price])}
            aria-checked={isChosen}
            style={[styles.choice, isChosen && styles.chosen]}
            onPress={onPress}
        >
            <Text
                variant="tag"
                color={isChosen ? "inverse" : "ink"}
                numberOfLines={2}
            >
                {label}
            </Text>
            {price && (
                <Text variant="caption" color={isChosen ? "inverse" : "muted"}>
                    <Text
                        variant="strong"
                        color={isChosen ? "inverse" : "primary"}
                    >
                        {price}
                    </Text>
                    {` · ${countText(saleCount, "sale")}`}
                </Text>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    choices: { gap: space.xs },
    titleLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
    },
    scroller: { marginHorizontal: -space.lg },
    line: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
    choice: {
        // Narrow enough that the next choice shows, also on a small phone.
        maxWidth: 220,
        justifyContent: "center",
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderWidth: 1,
        borderColor: colors.primary,
        borderRadius: radius.control,
        backgroundColor: colors.surface,
    },
    chosen: { backgroundColor: colors.primary },
});
