import { dateIn, dayText } from "@tagworth/rules/dates";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../Api/connection";
import { useRecentImports, useUndoImport } from "../../Api/importExport";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ConfirmDialog from "../../Components/ConfirmDialog";
import ErrorNotice from "../../Components/ErrorNotice";
import Notice from "../../Components/Notice";
import ShortList from "../../Components/ShortList";
import Text from "../../Components/Text";
import { factsText, unbroken } from "../../Components/wording";
import { space } from "../../Config/theme";
import { useAccount } from "../../stores/account";
import { useToday } from "../../stores/today";
import { outcomesOf } from "./rowWording";

const FIRST_SHOWN = 3;

function undoneText({ kept }) {
    return kept === 0
        ? "Import undone."
        : `Import undone. Your later edits to ${countText(kept, "record")} were kept.`;
}

/** The account's recent imports, each with a way to undo it. Before the first there is no card. */
const RecentImports = () => {
    const { data: imports = [], error, refetch } = useRecentImports();
    const undo = useUndoImport();
    const isOnline = useIsOnline();
    const { timeZone } = useAccount();
    const today = useToday();
    const [chosenId, setChosenId] = useState(null);
    const [isAsking, setIsAsking] = useState(false);

    const renderRow = ({
        id,
        fileName,
        layout,
        createdAt,
        isFinished,
        ...counts
    }) => (
        <View key={id} style={styles.row}>
            <View style={styles.words}>
                <Text variant="label" numberOfLines={2}>
                    {fileName || layout}
                </Text>
                <Text variant="caption" color="muted">
                    {factsText([
                        dayText(dateIn(timeZone, new Date(createdAt)), today),
                        ...(isFinished ? outcomesOf(counts).map(unbroken) : []),
                    ])}
                </Text>
                {!isFinished && (
                    <Text variant="caption" color="caution">
                        Not finished. Import the file again, or undo it.
                    </Text>
                )}
            </View>
            <Button
                label="Undo"
                aria-label={`Undo this import: ${fileName || layout}`}
                variant="link"
                disabled={!isOnline || undo.isPending}
                busy={undo.isPending && id === chosenId}
                onPress={() => {
                    setChosenId(id);
                    setIsAsking(true);
                }}
            />
        </View>
    );

    return (
        <>
            {undo.isSuccess && (
                <Notice tone="gain" message={undoneText(undo.data)} />
            )}
            <ErrorNotice error={undo.error} />
            {error && isOnline && (
                <Notice
                    tone="caution"
                    message="Couldn't load your recent imports."
                    action={{ label: "Try again", onPress: () => refetch() }}
                />
            )}
            {imports.length > 0 && (
                <Card title="Recent imports">
                    <ShortList
                        rows={imports}
                        count={FIRST_SHOWN}
                        label="Recent imports"
                        renderRow={renderRow}
                    />
                </Card>
            )}
            <ConfirmDialog
                visible={isAsking}
                title="Undo this import?"
                message="What it added is deleted, and what it changed goes back. Anything that you have edited since is kept."
                confirmLabel="Undo import"
                isDestructive
                onConfirm={() => undo.mutate(chosenId)}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default RecentImports;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flex: 1 },
});
