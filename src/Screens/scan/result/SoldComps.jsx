import { StyleSheet } from "react-native";
import { useToday } from "../../../Api/account";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Rows from "../../../Components/Rows";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useScanEdits } from "../../../stores/scans";
import CompRow from "./CompRow";

const SoldComps = ({ scan, onAddSale }) => {
    const today = useToday();
    const { setLeftOut } = useScanEdits(scan);

    return (
        <Card title="Sold comps" style={styles.card}>
            <Text variant="caption" color="muted">
                Comps are recent sales of the same item. Leave out any that
                don't match yours.
            </Text>
            <Rows>
                {scan.comps.map(comp => (
                    <CompRow
                        key={comp.id}
                        comp={comp}
                        currency={scan.currency}
                        today={today}
                        onToggle={() => setLeftOut(comp.id, !comp.leftOut)}
                    />
                ))}
            </Rows>
            {onAddSale && (
                <Button
                    label="Add a sale you saw"
                    icon="plus"
                    variant="link"
                    onPress={onAddSale}
                />
            )}
        </Card>
    );
};

export default SoldComps;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.sm },
});
