import { groupBy } from "@tagworth/rules/lists";
import { exportFileName } from "@tagworth/rules/books";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { useExport } from "../../Api/books";
import { useIsOnline } from "../../Api/connection";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import ErrorNotice from "../../Components/ErrorNotice";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import OfflineNotice from "../../Components/OfflineNotice";
import Pills from "../../Components/Pills";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useItems, useWaitingEditCount } from "../../stores/inventory";
import FileHeading from "./FileHeading";

const ExportScreen = () => {
    const { items, isLoading, error, retry } = useItems();
    const waitingEdits = useWaitingEditCount();
    const isOnline = useIsOnline();
    const exporting = useExport();
    const [year, setYear] = useState(null);

    if (isLoading || error) {
        return (
            <Screen title="Export">
                <NotLoaded error={error} onRetry={retry} />
            </Screen>
        );
    }
    if (items.length === 0) {
        return (
            <Screen title="Export">
                <EmptyState
                    icon="file-text"
                    title="Nothing to export yet"
                    message="Add an item to your inventory, and you can take it out here as a spreadsheet."
                />
            </Screen>
        );
    }

    const salesByYear = groupBy(
        items.filter(item => item.soldDate),
        item => item.soldDate.slice(0, 4),
    );
    const years = [...salesByYear.keys()].sort().reverse();
    const options = [
        { value: null, label: "All items" },
        ...years.map(value => ({ value, label: `${value} sales` })),
    ];
    const contents = year
        ? `${countText(salesByYear.get(year)?.length ?? 0, "sale")} in ${year}`
        : countText(items.length, "item");

    const footer = (
        <>
            <ErrorNotice error={exporting.error} />
            <Button
                label="Share CSV file"
                icon="share"
                disabled={!isOnline}
                busy={exporting.isPending}
                onPress={() => exporting.mutate(year)}
            />
        </>
    );

    return (
        <Screen title="Export" footer={footer}>
            <OfflineNotice message="Exporting needs a signal." />
            {waitingEdits > 0 && (
                <Notice
                    tone="caution"
                    message={`The file won't have ${countText(waitingEdits, "change")} still waiting to sync.`}
                />
            )}
            <Pills
                label="What to export"
                options={options}
                selected={year}
                onSelect={setYear}
            />
            <Card>
                <FileHeading
                    icon="file-text"
                    title={contents}
                    detail={exportFileName(year)}
                />
                <Text color="muted">
                    Each row has an item's cost, prices, dates, fees, shipping
                    and profit. The file opens in Excel, Numbers and Google
                    Sheets.
                </Text>
            </Card>
            <Notice message="You can add rows to the file and import it again. Leave their id empty." />
        </Screen>
    );
};

export default ExportScreen;
