import { PLATFORMS } from "@tagworth/rules/platforms";
import { StyleSheet } from "react-native";
import Card from "../../Components/Card";
import IconButton from "../../Components/IconButton";
import NotLoaded from "../../Components/NotLoaded";
import OfflineNotice from "../../Components/OfflineNotice";
import ScansLeftTag from "../../Components/ScansLeftTag";
import Screen from "../../Components/Screen";
import { space } from "../../Config/theme";
import { useItems } from "../../stores/inventory";
import { useRecords } from "../../stores/records";
import { useThisMonth } from "../../stores/thisMonth";
import ListingsToEnd from "../inventory/ListingsToEnd";
import ReviewNotice from "../notices/ReviewNotice";
import RecentScans from "../scan/RecentScans";
import PasskeyOffer from "../settings/PasskeyOffer";
import MonthCard from "./MonthCard";
import ScanButtons from "./ScanButtons";
import TargetsRow from "./TargetsRow";
import Tiles from "./Tiles";
import WhereYouSellCard from "./WhereYouSellCard";

const OverviewScreen = ({ navigation }) => {
    const { items, error, retry } = useItems();
    const thisMonth = useThisMonth();
    const platforms = useRecords(PLATFORMS);
    // With no item and no goal, the month's card has only zeros to show, so it does not lead.
    const isNew = items.length === 0 && Boolean(thisMonth?.lacksGoals);
    const month = thisMonth ? (
        <MonthCard thisMonth={thisMonth} />
    ) : (
        <Card>
            <NotLoaded error={error} onRetry={retry} />
        </Card>
    );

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
            <ReviewNotice />
            {isNew && platforms.length === 0 && <WhereYouSellCard />}
            {!isNew && month}
            <ScanButtons />
            <OfflineNotice message="You can still scan. Results come with the signal." />
            <ListingsToEnd items={items} />
            <Tiles thisMonth={thisMonth} />
            <RecentScans />
            {isNew && month}
            <PasskeyOffer />
            <TargetsRow />
        </Screen>
    );
};

export default OverviewScreen;

const styles = StyleSheet.create({
    scansLeft: { marginRight: space.md },
});
