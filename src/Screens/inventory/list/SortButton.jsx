import { ITEM_ORDERS } from "@tagworth/rules/itemList";
import { useState } from "react";
import { StyleSheet } from "react-native";
import ChoiceSheet from "../../../Components/ChoiceSheet";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { space } from "../../../Config/theme";

const OPTIONS = Object.entries(ITEM_ORDERS).map(([value, { name }]) => ({
    value,
    label: name,
}));

const SortButton = ({ order, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const { name } = ITEM_ORDERS[order];

    return (
        <>
            <Touchable
                aria-label={`Sort: ${name}`}
                style={styles.button}
                onPress={() => setIsOpen(true)}
            >
                <Text variant="tag" color="primary">
                    {name}
                </Text>
                <Icon name="chevron-down" size={16} color="primary" />
            </Touchable>
            <ChoiceSheet
                visible={isOpen}
                title="Sort by"
                options={OPTIONS}
                selected={order}
                onSelect={onChange}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
};

export default SortButton;

const styles = StyleSheet.create({
    button: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
