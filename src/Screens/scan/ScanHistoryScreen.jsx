import { FlashList } from "@shopify/flash-list";
import { dayText } from "@tagworth/rules/dates";
import { StyleSheet } from "react-native";
import { phoneDate, useToday } from "../../Api/account";
import { useRecentScans, useScanHistory } from "../../Api/scans";
import Button from "../../Components/Button";
import { cardSurface } from "../../Components/Card";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { space } from "../../Config/theme";
import { useWithQueuedScans } from "../../stores/scans";
import NoScansYet from "./NoScansYet";
import ScanRow from "./ScanRow";

const ScanHistoryScreen = ({ navigation }) => {
    const today = useToday();
    const history = useScanHistory();
    const recent = useRecentScans();
    const scans = useWithQueuedScans(history.data ?? recent.data);

    const hasMore = !history.data || history.hasNextPage;
    const loadMore = () => history.fetchNextPage({ cancelRefetch: false });
    const dateOf = scan => dayText(phoneDate(scan.createdAt), today);

    if (scans.length === 0 && !hasMore) {
        return (
            <Screen title="Scans">
                <NoScansYet>
                    <Button
                        label="Scan an item"
                        icon="camera"
                        onPress={() => navigation.navigate("Camera")}
                    />
                </NoScansYet>
            </Screen>
        );
    }

    return (
        <Screen title="Scans" scrolls={false}>
            <FlashList
                data={scans}
                keyExtractor={scan => scan.id}
                renderItem={({ item }) => (
                    <ScanRow
                        scan={item}
                        date={dateOf(item)}
                        style={styles.row}
                    />
                )}
                contentContainerStyle={styles.list}
                maintainVisibleContentPosition={{ disabled: true }}
                ListFooterComponent={
                    hasMore ? (
                        <NotLoaded error={history.error} onRetry={loadMore} />
                    ) : null
                }
                onEndReached={() => history.hasNextPage && loadMore()}
            />
        </Screen>
    );
};

export default ScanHistoryScreen;

const styles = StyleSheet.create({
    list: { paddingTop: space.lg },
    row: {
        ...cardSurface,
        marginHorizontal: space.lg,
        marginBottom: space.md,
        paddingHorizontal: space.md,
    },
});
