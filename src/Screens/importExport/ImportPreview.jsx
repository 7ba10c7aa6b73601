import { withChoices } from "@tagworth/rules/importExport";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { useImportPreview, useSaveImport } from "../../Api/importExport";
import { isTransient } from "../../Api/failures";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import ErrorNotice from "../../Components/ErrorNotice";
import LeaveGuard from "../../Components/LeaveGuard";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import OfflineNotice from "../../Components/OfflineNotice";
import Screen from "../../Components/Screen";
import PreviewList from "./PreviewList";
import PreviewSummary from "./PreviewSummary";

function importLabel({ counts, expenseCount }) {
    const itemCount = counts.add + counts.update;
    if (itemCount > 0) return `Import ${countText(itemCount, "item")}`;
    return expenseCount > 0
        ? `Import ${countText(expenseCount, "expense")}`
        : "Import";
}

const saveLabel = summary =>
    summary.deletedCount > 0
        ? `${importLabel(summary)}, delete ${summary.deletedCount}`
        : importLabel(summary);

const ImportPreview = ({ file, onSaved, onStartOver }) => {
    const [choices, setChoices] = useState({});
    const preview = useImportPreview(file, choices);
    const save = useSaveImport(file);
    const { data: summary, error } = preview;
    const startOver = (
        <Button
            label="Choose another file"
            variant="outline"
            onPress={onStartOver}
        />
    );

    if (!summary) {
        return (
            <Screen title="Import">
                {error && !isTransient(error) ? (
                    <EmptyState
                        icon="file-minus"
                        tone="loss"
                        title="Can't import this file"
                        message={error.message}
                    >
                        {Object.keys(choices).length > 0 && (
                            <Button
                                label="Undo my choices"
                                onPress={() => setChoices({})}
                            />
                        )}
                        {startOver}
                    </EmptyState>
                ) : (
                    <NotLoaded error={error} onRetry={preview.refetch} />
                )}
            </Screen>
        );
    }

    const footer = (
        <>
            <ErrorNotice error={save.error} />
            <OfflineNotice message="Importing needs a signal." />
            {summary.hasNews || summary.question ? (
                <Button
                    label={saveLabel(summary)}
                    disabled={
                        Boolean(summary.question) || preview.isPlaceholderData
                    }
                    busy={save.isPending || preview.isFetching}
                    onPress={() =>
                        save.mutate(choices, {
                            // The preview's counts: after a lost reply, the retry finds nothing to add.
                            onSuccess: () => onSaved(summary),
                        })
                    }
                />
            ) : (
                <>
                    <Notice message="This file has nothing new to import." />
                    {startOver}
                </>
            )}
        </>
    );
    const shared = {
        summary,
        choices,
        onChoose: changes => setChoices(withChoices(choices, changes)),
    };

    return (
        <Screen title="Check the import" scrolls={false} footer={footer}>
            <PreviewList {...shared}>
                <PreviewSummary fileName={file.name} {...shared} />
            </PreviewList>
            <LeaveGuard
                when={Object.keys(choices).length > 0 && !save.isPending}
                message="This file hasn't been imported."
            />
        </Screen>
    );
};

export default ImportPreview;
