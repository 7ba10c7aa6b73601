import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Heading from "../../../Components/Heading";
import IconTile from "../../../Components/IconTile";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import SoldSearchButton from "./SoldSearchButton";

const NoSales = ({ scan, onAddSales }) => (
    <Card style={styles.card}>
        <View style={styles.summary}>
            <IconTile icon="search" size={56} />
            <Heading variant="title" align="center">
                No sales found
            </Heading>
            <View style={styles.tags}>
                {!scan.isOwned && <Tag label="PASS" />}
                {scan.chargedFrom === null && (
                    <Tag tone="gain" icon="check" label="No charge" />
                )}
            </View>
            <Text color="muted" align="center">
                {scan.isOwned
                    ? "We have no sales to price it by. It may still be worth selling."
                    : "This PASS comes from missing data, not from a low price. The item may still be worth buying."}
            </Text>
        </View>
        <SoldSearchButton title={scan.title} currency={scan.currency} />
        <Button
            label="Add prices you saw"
            icon="plus"
            variant="link"
            onPress={onAddSales}
        />
    </Card>
);

export default NoSales;

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: space.xs, paddingBottom: space.xs },
    summary: {
        flexGrow: 1,
        justifyContent: "center",
        alignItems: "center",
        gap: space.sm,
        marginBottom: space.sm,
    },
    tags: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
