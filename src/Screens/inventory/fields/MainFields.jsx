import { StyleSheet, View } from "react-native";
import Card from "../../../Components/Card";
import MoneyField from "../../../Components/form/MoneyField";
import PhotoField from "../../../Components/form/PhotoField";
import TextField from "../../../Components/form/TextField";
import { fieldOf } from "../../../Components/form/useForm";
import { space } from "../../../Config/theme";

/** The card that leads an item's form: its title, cost and photo. */
const MainFields = ({ form, currency, titleRef }) => (
    <Card>
        <TextField
            ref={titleRef}
            label="Title"
            placeholder="Brand, model, size"
            {...fieldOf(form, "title")}
        />
        <View style={styles.line}>
            <MoneyField
                label="Cost"
                currency={currency}
                style={styles.cost}
                {...fieldOf(form, "cost")}
            />
            <PhotoField {...fieldOf(form, "photoId")} />
        </View>
    </Card>
);

export default MainFields;

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.md },
    cost: { flex: 1 },
});
