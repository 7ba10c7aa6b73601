import { useNavigation } from "@react-navigation/native";
import { shortMoneyText } from "@tagworth/rules/money";
import { StyleSheet } from "react-native";
import Card from "../../Components/Card";
import LinkRow from "../../Components/LinkRow";
import { space } from "../../Config/theme";
import { useAccount } from "../../stores/account";

/** The way to Settings, with the targets that every verdict is judged by. */
const TargetsRow = () => {
    const navigation = useNavigation();
    const { roiTargetPct, minProfit, currency } = useAccount();
    return (
        <Card style={styles.card}>
            <LinkRow
                icon="settings"
                title="Settings"
                detail={`You buy for at least ${shortMoneyText(minProfit, currency)} profit and ${roiTargetPct}% return on cost (ROI)`}
                onPress={() => navigation.navigate("Settings")}
            />
        </Card>
    );
};

export default TargetsRow;

const styles = StyleSheet.create({
    card: { paddingVertical: space.xs },
});
