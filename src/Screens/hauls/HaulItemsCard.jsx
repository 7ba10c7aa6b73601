import { HAUL_SPLITS } from "@tagworth/rules/hauls";
import { isInStock } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { Keyboard } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import { optionsOf } from "../../Components/form/optionsOf";
import SegmentsField from "../../Components/form/SegmentsField";
import { fieldOf } from "../../Components/form/useForm";
import Rows from "../../Components/Rows";
import Text from "../../Components/Text";
import HaulItemRow from "./HaulItemRow";
import ScanPickerSheet from "./ScanPickerSheet";
import TitleAdder from "./TitleAdder";

const BY_VALUE_HINT =
    "Enter what each should sell for. That becomes its list price, and a blank counts as average.";

const HaulItemsCard = ({ haulForm }) => {
    const { form, currency, items, addTyped, addItems, removeNew } = haulForm;
    const [isPickingScans, setIsPickingScans] = useState(false);

    const pickScans = () => {
        Keyboard.dismiss();
        setIsPickingScans(true);
    };

    return (
        <Card
            title={items.length > 0 ? countText(items.length, "item") : "Items"}
            aside={
                <Button
                    label="From scans"
                    icon="camera"
                    variant="link"
                    onPress={pickScans}
                />
            }
        >
            <SegmentsField
                label="Split the total"
                hint={form.values.split === "value" && BY_VALUE_HINT}
                options={optionsOf(HAUL_SPLITS)}
                {...fieldOf(form, "split")}
                error={form.errors.listPrices}
            />
            <TitleAdder {...fieldOf(form, "title")} onAdd={addTyped} />
            <Rows>
                {/* The latest is nearest the field, where the keyboard doesn't hide it. */}
                {[...items].reverse().map(item => (
                    <HaulItemRow
                        key={item.id}
                        item={item}
                        form={form}
                        currency={currency}
                        onRemove={item.haulId ? null : () => removeNew(item.id)}
                    />
                ))}
            </Rows>
            {!items.every(isInStock) && (
                <Text variant="caption" color="muted">
                    Items that have left your stock keep their cost, unless you
                    change the total.
                </Text>
            )}
            <ScanPickerSheet
                visible={isPickingScans}
                haulItems={items}
                currency={currency}
                onAdd={addItems}
                onClose={() => setIsPickingScans(false)}
            />
        </Card>
    );
};

export default HaulItemsCard;
