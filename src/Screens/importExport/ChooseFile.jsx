import { StyleSheet, View } from "react-native";
import { useFilePicker } from "../../Api/importExport";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ErrorNotice from "../../Components/ErrorNotice";
import OfflineNotice from "../../Components/OfflineNotice";
import Screen from "../../Components/Screen";
import ShortList from "../../Components/ShortList";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import FileHeading from "./FileHeading";
import RecentImports from "./RecentImports";

const REPORTS = {
    "Your own spreadsheet":
        "Any Excel (.xlsx) or CSV file with a row for each item. A Tagworth export works too",
    eBay: "The transaction report, which has your fees and labels, or the order earnings or orders report. For your stock, the active listings report",
    Amazon: "The transaction report, or an orders report",
    "Poshmark, Mercari and Depop": "The sales report",
    Whatnot: "The weekly earnings report, or a show's report",
    Etsy: "The sold order items download, and the monthly statement for your fees",
    Vendoo: "The inventory export",
    ShopGoodwill: "Your orders, which come in as stock",
};

const ChooseFile = ({ onPicked }) => {
    const pick = useFilePicker();
    return (
        <Screen
            title="Import"
            footer={
                <>
                    <ErrorNotice error={pick.error} />
                    <Button
                        label="Choose a file"
                        icon="folder"
                        busy={pick.isPending}
                        onPress={() =>
                            pick.mutate(undefined, {
                                onSuccess: file => onPicked(file),
                            })
                        }
                    />
                </>
            }
        >
            <OfflineNotice message="Importing and undoing need a signal." />
            <Card>
                <FileHeading
                    icon="download"
                    title="Bring in sales and stock"
                    detail="Nothing is saved until you've seen it"
                />
                <Text color="muted">
                    Importing a report again adds nothing twice. Buyers' names
                    and addresses are never stored.
                </Text>
            </Card>
            <RecentImports />
            <Card title="Files that work">
                <ShortList
                    rows={Object.entries(REPORTS)}
                    count={4}
                    label="files that work"
                    renderRow={([source, report]) => (
                        <View key={source} style={styles.report}>
                            <Text variant="label">{source}</Text>
                            <Text variant="caption" color="muted">
                                {report}
                            </Text>
                        </View>
                    )}
                />
            </Card>
        </Screen>
    );
};

export default ChooseFile;

const styles = StyleSheet.create({
    report: { paddingVertical: space.sm },
});
