import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUsage } from "../Api/usage";
import Button from "../Components/Button";
import Gradient from "../Components/Gradient";
import LinkRow from "../Components/LinkRow";
import ScansLeftTag from "../Components/ScansLeftTag";
import Text from "../Components/Text";
import { useIsShortScreen } from "../Components/useIsShortScreen";
import { colors, space } from "../Config/theme";
import { useAccount } from "../stores/account";

const EVERYDAY = [
    {
        route: "Inventory",
        icon: "package",
        title: "Inventory",
        detail: "Sourced, listed and sold",
    },
    {
        route: "ScanHistory",
        icon: "clock",
        title: "Scans",
        detail: "Everything you checked",
    },
    {
        route: "Analytics",
        icon: "trending-up",
        title: "Analytics",
        detail: "Profit and platforms",
    },
    {
        route: "Goals",
        icon: "target",
        title: "Goals",
        detail: "This month's progress",
    },
    {
        route: "Assistant",
        icon: "message-circle",
        title: "Assistant",
        detail: "Ask about your business",
    },
];

const OCCASIONAL = [
    {
        route: "Expenses",
        icon: "credit-card",
        title: "Expenses",
        detail: "Supplies and mileage",
    },
    {
        route: "YearReport",
        icon: "file-text",
        title: "Year's report",
        detail: "Ready for tax time",
    },
    {
        route: "Settings",
        icon: "settings",
        title: "Settings",
        detail: "Targets, platforms, plan",
    },
];

const Menu = ({ navigation }) => {
    const insets = useSafeAreaInsets();
    const isShort = useIsShortScreen();
    const { email } = useAccount();
    const { data: usage } = useUsage();

    const open = (screen, params) => {
        navigation.navigate("Main", { screen, params });
        navigation.closeDrawer();
    };
    const linkTo = ({ route, ...row }) => (
        <LinkRow
            key={route}
            {...row}
            isCompact={isShort}
            onPress={() => open(route)}
        />
    );

    return (
        <View style={[styles.menu, { paddingBottom: insets.bottom }]}>
            <Gradient
                style={[styles.header, { paddingTop: insets.top + space.md }]}
            >
                <Text variant="headline" color="inverse">
                    Tagworth
                </Text>
                <Text
                    variant="caption"
                    color="inverse"
                    numberOfLines={1}
                    style={styles.email}
                >
                    {email}
                </Text>
                <ScansLeftTag tone="info" withPlan />
            </Gradient>
            <ScrollView role="navigation" contentContainerStyle={styles.links}>
                {EVERYDAY.map(linkTo)}
                <View style={styles.divider} />
                {OCCASIONAL.map(linkTo)}
            </ScrollView>
            {usage?.plan === "free" && (
                <Button
                    label="Upgrade"
                    icon="zap"
                    style={styles.upgrade}
                    onPress={() => open("Paywall", { focus: "plans" })}
                />
            )}
        </View>
    );
};

export default Menu;

const styles = StyleSheet.create({
    menu: { flex: 1 },
    header: {
        paddingHorizontal: space.lg,
        paddingBottom: space.md,
        alignItems: "flex-start",
    },
    email: { marginBottom: space.sm, maxWidth: "100%" },
    links: { paddingHorizontal: space.lg, paddingVertical: space.xs },
    divider: {
        height: 1,
        marginVertical: space.sm,
        backgroundColor: colors.divider,
    },
    upgrade: { marginHorizontal: space.lg, marginVertical: space.md },
});
