import { StyleSheet, View } from "react-native";
import { useCsvPicker } from "../../Api/books";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ErrorNotice from "../../Components/ErrorNotice";
import Rows from "../../Components/Rows";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import FileHeading from "./FileHeading";

const REPORTS = {
    eBay: "The orders report, or the transaction report, which also has your fees and labels",
    "Poshmark, Mercari and Depop": "The sales report",
    Etsy: "The sold order items download",
    Vendoo: "The inventory export",
    "Your own spreadsheet":
        "Any sheet with a row for each item, saved as CSV. A Tagworth export works too",
};

const ChooseFile = ({ onPicked }) => {
    const pick = useCsvPicker();
    return (
        <Screen
            title="Import"
            footer={
                <>
                    <ErrorNotice error={pick.error} />
                    <Button
                        label="Choose a CSV file"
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
            <Card>
                <FileHeading
                    icon="download"
                    title="Bring in your past sales"
                    detail="Nothing is saved until you've seen it"
                />
                <Text color="muted">
                    Importing a report again adds nothing twice. Buyers' names
                    and addresses are never stored.
                </Text>
            </Card>
            <Card title="Files that work">
                <Rows>
                    {Object.entries(REPORTS).map(([source, report]) => (
                        <View key={source} style={styles.report}>
                            <Text variant="label">{source}</Text>
                            <Text variant="caption" color="muted">
                                {report}
                            </Text>
                        </View>
                    ))}
                </Rows>
            </Card>
        </Screen>
    );
};

export default ChooseFile;

const styles = StyleSheet.create({
    report: { paddingVertical: space.sm },
});
