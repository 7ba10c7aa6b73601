import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useRecentScans } from "../../Api/scans";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import NotLoaded from "../../Components/NotLoaded";
import Rows from "../../Components/Rows";
import { space } from "../../Config/theme";
import { useWithQueuedScans } from "../../stores/scans";
import NoScansYet from "./NoScansYet";
import ScanRow from "./ScanRow";

const SHOWN = 3;
const UNFINISHED = ["queued", "pending"];

/** The newest few scans, and every unfinished one. */
const RecentScans = () => {
    const navigation = useNavigation();
    const { data, error, refetch } = useRecentScans();
    const scans = useWithQueuedScans(data).filter(
        (scan, index) => index < SHOWN || UNFINISHED.includes(scan.status),
    );

    if (scans.length === 0) {
        return (
            <Card>
                {data ? (
                    <NoScansYet />
                ) : (
                    <NotLoaded error={error} onRetry={refetch} />
                )}
            </Card>
        );
    }
    return (
        <Card
            title="Recent scans"
            aside={
                <Button
                    label="See all"
                    variant="link"
                    onPress={() => navigation.navigate("ScanHistory")}
                />
            }
            style={styles.card}
        >
            <Rows>
                {scans.map(scan => (
                    <ScanRow key={scan.id} scan={scan} />
                ))}
            </Rows>
        </Card>
    );
};

export default RecentScans;

const styles = StyleSheet.create({
    card: { gap: 0, paddingBottom: space.xs },
});
