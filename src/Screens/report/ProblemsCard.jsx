import { useNavigation } from "@react-navigation/native";
import { EXPENSES } from "@tagworth/rules/expenses";
import { HAULS } from "@tagworth/rules/hauls";
import { ITEMS } from "@tagworth/rules/items";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import Notice from "../../Components/Notice";
import ShortList from "../../Components/ShortList";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { colors, radius, space } from "../../Config/theme";
import RateSheet from "../expenses/RateSheet";

const FIRST_RECORDS = 3;

// Where each kind of record is put right.
const EDITORS = {
    items: { kind: ITEMS, route: "EditItem", param: "itemId" },
    expenses: { kind: EXPENSES, route: "Expense", param: "expenseId" },
    hauls: { kind: HAULS, route: "Haul", param: "haulId" },
};

const FixRow = ({ title, onPress }) => (
    <Touchable
        aria-label={`Fix: ${title}`}
        style={styles.fix}
        onPress={onPress}
    >
        <Text numberOfLines={1} style={styles.words}>
            {title}
        </Text>
        <Text variant="strong" color="primary">
            Fix
        </Text>
    </Touchable>
);

const RecordFixes = ({ problem, books }) => {
    const navigation = useNavigation();
    const { kind, route, param } = EDITORS[problem.kind];
    return (
        <ShortList
            rows={problem.ids}
            count={FIRST_RECORDS}
            label={problem.title}
            renderRow={id => (
                <FixRow
                    key={id}
                    title={kind.titleOf(
                        books[problem.kind].find(record => record.id === id),
                    )}
                    onPress={() => navigation.navigate(route, { [param]: id })}
                />
            )}
        />
    );
};

/** What would make the report wrong, each a tap from its fix. */
const ProblemsCard = ({ problems, year, books }) => {
    const navigation = useNavigation();
    const [isSettingRate, setIsSettingRate] = useState(false);

    function renderFixes(problem) {
        switch (problem.code) {
            case "trip_without_rate":
                return (
                    <FixRow
                        title="Mileage rate"
                        onPress={() => setIsSettingRate(true)}
                    />
                );
            case "item_in_other_currency":
            case "expense_in_other_currency":
                return (
                    <FixRow
                        title="Currency"
                        onPress={() => navigation.navigate("Settings")}
                    />
                );
            default:
                return <RecordFixes problem={problem} books={books} />;
        }
    }

    return (
        <>
            {problems.length === 0 ? (
                <Notice
                    tone="gain"
                    message="No cost, date or rate is missing."
                />
            ) : (
                <Card title="Check these first">
                    {problems.map(problem => (
                        <View key={problem.code} style={styles.problem}>
                            <View accessible style={styles.heading}>
                                <Icon
                                    name="alert-triangle"
                                    size={16}
                                    color="caution"
                                    style={styles.icon}
                                />
                                <View style={styles.words}>
                                    <Text variant="strong" color="caution">
                                        {problem.title}
                                    </Text>
                                    <Text variant="caption" color="muted">
                                        {problem.effect}
                                    </Text>
                                </View>
                            </View>
                            {renderFixes(problem)}
                        </View>
                    ))}
                </Card>
            )}
            <RateSheet
                year={year}
                visible={isSettingRate}
                onClose={() => setIsSettingRate(false)}
            />
        </>
    );
};

export default ProblemsCard;

const styles = StyleSheet.create({
    problem: { gap: space.sm },
    heading: { flexDirection: "row", gap: space.sm },
    icon: { marginTop: 2 },
    words: { flex: 1 },
    fix: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingHorizontal: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
});
