import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import NotLoaded from "../../Components/NotLoaded";
import Rows from "../../Components/Rows";
import { space } from "../../Config/theme";
import { isUnfinished, useRecentScans } from "../../stores/scans";
import NoScansYet from "./NoScansYet";
import ScanRow from "./ScanRow";

const SHOWN = 3;

/** The newest few scans, and every unfinished one. */
const RecentScans = () => {
    const navigation = useNavigation();
    const { scans: all, hasList, error, refetch } = useRecentScans();
    const scans = all.filter(
        (scan, index) => index < SHOWN || isUnfinished(scan),
    );

    if (scans.length === 0) {
        return (
            <Card>
                {hasList ? (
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
