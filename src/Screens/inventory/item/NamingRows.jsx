import { useNavigation } from "@react-navigation/native";
import LinkRow from "../../../Components/LinkRow";
import { useKnownScans } from "../../../stores/scans";

/** The ways to name an item that was kept from a scan with no result. */
const NamingRows = ({ item, onEdit }) => {
    const navigation = useNavigation();
    const scan = useKnownScans().find(({ id }) => id === item.scanId);

    return (
        <>
            {scan && (
                <LinkRow
                    icon="camera"
                    title="Open its scan"
                    detail={scan.barcode}
                    onPress={() =>
                        navigation.navigate("ScanResult", { scanId: scan.id })
                    }
                />
            )}
            <LinkRow icon="edit-2" title="Name it yourself" onPress={onEdit} />
        </>
    );
};

export default NamingRows;
