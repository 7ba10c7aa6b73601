import { sumOf } from "@tagworth/rules/lists";
import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import FigureRow from "../../Components/FigureRow";
import GradientCard from "../../Components/GradientCard";
import Text from "../../Components/Text";
import { colors, space } from "../../Config/theme";

const ifAny = (label, cents) => (cents === 0 ? [] : [[label, cents]]);

/** The figure that leads, then groups of others. Each is `[label, cents]`. */
function figuresOf(money, lacksCosts) {
    const { sales, refunds, fees, postage, expenses, net, listed } = money;
    const cost = [
        "Cost of the items",
        lacksCosts && money.cost === 0 ? null : money.cost,
    ];
    const leftOut = ifAny(
        "Left out",
        sumOf(money.leftOut, ({ amount }) => amount),
    );

    if (sales === 0 && net === 0)
        return listed > 0
            ? [
                  ["Stock at list prices", listed],
                  [cost, ...leftOut],
              ]
            : [cost, leftOut];
    return [
        ["Sales", sales],
        [
            ...ifAny("Refunds", refunds),
            ["Fees", fees],
            ["Shipping", postage],
            ...ifAny("Expenses", expenses),
        ],
        [["Net", net], cost, ...leftOut],
    ];
}

/** All the money in a file, as we read it. */
const MoneyCard = ({ money, lacksCosts, currency }) => {
    const [[leadLabel, leadCents], ...groups] = figuresOf(
        money,
        lacksCosts,
    ).filter(group => group.length > 0);
    const textOf = cents =>
        cents === null ? "Not given" : moneyText(cents, currency);
    return (
        <GradientCard>
            <View
                accessible
                role="group"
                aria-label={`${leadLabel}: ${textOf(leadCents)}`}
            >
                <Text color="inverse">{leadLabel}</Text>
                <Text
                    variant="display"
                    color="inverse"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {textOf(leadCents)}
                </Text>
            </View>
            {groups.map((figures, index) => (
                <View key={index} style={styles.group}>
                    {figures.map(([label, cents]) => (
                        <FigureRow
                            key={label}
                            label={label}
                            value={textOf(cents)}
                            color="inverse"
                            labelColor="inverse"
                        />
                    ))}
                </View>
            ))}
        </GradientCard>
    );
};

export default MoneyCard;

const styles = StyleSheet.create({
    group: {
        gap: space.xs,
        paddingTop: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.inverseFaint,
    },
});
