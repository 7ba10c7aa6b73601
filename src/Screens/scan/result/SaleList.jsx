import { StyleSheet, View } from "react-native";
import ShortList from "../../../Components/ShortList";
import { space } from "../../../Config/theme";
import { useScanEdits } from "../../../stores/scans";
import { useToday } from "../../../stores/today";
import SaleRow from "./SaleRow";

const SHOWN_AT_FIRST = 5;

/** Some of a scan's sales. `name` tells a screen reader what "Show more" shows. */
const SaleList = ({ scan, sales, name, onEdit }) => {
    const today = useToday();
    const { markSale } = useScanEdits(scan);
    if (sales.length === 0) return null;

    return (
        <View style={styles.list}>
            <ShortList
                rows={sales}
                count={SHOWN_AT_FIRST}
                label={name}
                renderRow={sale => (
                    <SaleRow
                        key={sale.id}
                        sale={sale}
                        currency={scan.currency}
                        today={today}
                        onMark={changes => markSale(sale.id, changes)}
                        onEdit={() => onEdit(sale)}
                    />
                )}
            />
        </View>
    );
};

export default SaleList;

const styles = StyleSheet.create({
    list: { marginBottom: space.xs },
});
