import { countText } from "@tagworth/rules/text";
import { useMemo, useState } from "react";
import { useIsOnline } from "../../Api/connection";
import { useExport } from "../../Api/importExport";
import { useShareLedger, useShareReceipts } from "../../Api/report";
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
import { useBooks } from "../../stores/books";
import { useItems } from "../../stores/inventory";
import { useWaitingEditCount } from "../../stores/records";
import { exportFilesOf } from "./exportFiles";
import FileHeading from "./FileHeading";

const ExportScreen = () => {
    const books = useBooks();
    const { isLoading, error, retry } = useItems();
    const waitingEdits = useWaitingEditCount();
    const isOnline = useIsOnline();
    const exporters = {
        items: useExport(),
        ledger: useShareLedger(),
        receipts: useShareReceipts(),
    };
    const files = useMemo(() => exportFilesOf(books), [books]);
    const [chosenName, setChosenName] = useState(null);

    if (isLoading || error) {
        return (
            <Screen title="Export">
                <NotLoaded error={error} onRetry={retry} />
            </Screen>
        );
    }
    if (books.items.length + books.expenses.length === 0) {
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

    const file = files.find(({ name }) => name === chosenName) ?? files[0];
    const exporting = exporters[file.holds];

    const footer = (
        <>
            <ErrorNotice error={exporting.error} />
            <Button
                label={
                    file.holds === "receipts"
                        ? "Share ZIP file"
                        : "Share CSV file"
                }
                icon="share"
                disabled={!isOnline}
                busy={exporting.isPending}
                onPress={() => exporting.mutate(file.year)}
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
                options={files.map(({ name, label }) => ({
                    value: name,
                    label,
                }))}
                selected={file.name}
                onSelect={setChosenName}
            />
            <Card>
                <FileHeading
                    icon="file-text"
                    title={file.contents}
                    detail={file.name}
                />
                <Text color="muted">{file.description}</Text>
            </Card>
            {file.holds === "items" && books.returns.length > 0 && (
                <Notice
                    tone="caution"
                    message="Profit in this file is before returns. The whole ledger has them."
                />
            )}
            {file.holds === "items" && (
                <Notice message="You can edit the file and import it again. To add an item, add a row and leave its id empty." />
            )}
        </Screen>
    );
};

export default ExportScreen;
