import { FlashList } from "@shopify/flash-list";
import { MAX_TITLE_LENGTH } from "@tagworth/rules/scans";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import NotLoaded from "../../Components/NotLoaded";
import Pills from "../../Components/Pills";
import Screen from "../../Components/Screen";
import { space } from "../../Config/theme";
import SearchBox from "../../Components/SearchBox";
import DayHeading from "./history/DayHeading";
import HistoryRow from "./history/HistoryRow";
import { useHistoryRows } from "./history/useHistoryRows";
import NoScansYet from "./NoScansYet";
import { VERDICT_LOOKS } from "./useJudgement";

const FILTERS = [
    { value: "", label: "All" },
    ...Object.keys(VERDICT_LOOKS).map(value => ({ value, label: value })),
];

const ScanHistoryScreen = ({ navigation }) => {
    const [search, setSearch] = useState("");
    const [verdict, setVerdict] = useState("");
    const { rows, hasNoScans, error, hasMore, loadMore } = useHistoryRows(
        search,
        verdict,
    );

    const showAll = () => {
        setSearch("");
        setVerdict("");
    };
    const noMatch = (
        <EmptyState
            icon="search"
            title="No scans match"
            message="Try other words, or another verdict."
        >
            <Button
                label="Show all scans"
                variant="outline"
                onPress={showAll}
            />
        </EmptyState>
    );

    if (hasNoScans) {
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
            <View style={styles.filters}>
                <SearchBox
                    label="Search scans"
                    placeholder="Title or barcode"
                    maxLength={MAX_TITLE_LENGTH}
                    value={search}
                    onChange={setSearch}
                />
                <Pills
                    label="Verdict"
                    options={FILTERS}
                    selected={verdict}
                    onSelect={setVerdict}
                />
            </View>
            <FlashList
                data={rows}
                keyExtractor={row => row.day ?? row.scan.id}
                getItemType={row => (row.day ? "day" : "scan")}
                renderItem={({ item }) =>
                    item.day ? (
                        <DayHeading {...item} />
                    ) : (
                        <HistoryRow {...item} />
                    )
                }
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
                ListEmptyComponent={hasMore ? null : noMatch}
                ListFooterComponent={
                    hasMore ? (
                        <NotLoaded error={error} onRetry={loadMore} />
                    ) : null
                }
                onEndReached={() => hasMore && loadMore()}
            />
        </Screen>
    );
};

export default ScanHistoryScreen;

const styles = StyleSheet.create({
    filters: {
        gap: space.xs,
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        paddingBottom: space.xs,
    },
});
