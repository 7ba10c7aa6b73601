import { StyleSheet } from "react-native";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import NotLoaded from "../../Components/NotLoaded";
import ScansLeftTag from "../../Components/ScansLeftTag";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { colors, radius, space } from "../../Config/theme";
import { useItems } from "../../stores/inventory";
import { useThisMonth } from "../../stores/thisMonth";
import RecentScans from "../scan/RecentScans";
import PasskeyOffer from "../settings/PasskeyOffer";
import MonthCard from "./MonthCard";
import TargetsRow from "./TargetsRow";
import Tiles from "./Tiles";

const OverviewScreen = ({ navigation }) => {
    const { error, retry } = useItems();
    const thisMonth = useThisMonth();

    return (
        <Screen
            title="Tagworth"
            titleAlign="left"
            leading={
                <IconButton
                    icon="menu"
                    label="Menu"
                    color="inverse"
                    onPress={() => navigation.openDrawer()}
                />
            }
            trailing={<ScansLeftTag tone="header" style={styles.scansLeft} />}
        >
            {thisMonth ? (
                <MonthCard thisMonth={thisMonth} />
            ) : (
                <Card>
                    <NotLoaded error={error} onRetry={retry} />
                </Card>
            )}
            <Touchable
                style={styles.scan}
                onPress={() => navigation.navigate("Camera")}
            >
                <Icon name="camera" size={26} color="inverse" />
                <Text variant="title" color="inverse">
                    Scan an item
                </Text>
            </Touchable>
            <Tiles thisMonth={thisMonth} />
            <RecentScans />
            <PasskeyOffer />
            <TargetsRow />
        </Screen>
    );
};

export default OverviewScreen;

const styles = StyleSheet.create({
    scansLeft: { marginRight: space.md },
    scan: {
        minHeight: 68,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.primary,
    },
});
