import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";

const LABELS = { category: "Category", notes: "Notes" };

const DetailsCard = ({ item, onEdit }) => (
    <Card
        title="Details"
        aside={
            <Button
                label="Edit"
                aria-label="Edit details"
                variant="link"
                onPress={onEdit}
            />
        }
        style={styles.card}
    >
        {Object.entries(LABELS).map(([field, label]) => (
            <View key={field} accessible>
                <Text variant="caption" color="muted">
                    {label}
                </Text>
                <Text selectable>{item[field] || "None"}</Text>
            </View>
        ))}
    </Card>
);

export default DetailsCard;

const styles = StyleSheet.create({
    card: { gap: space.sm },
});
