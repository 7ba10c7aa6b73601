import { ITEM_ORDERS } from "@tagworth/rules/itemList";
import { useState } from "react";
import ChoiceSheet from "../../../Components/ChoiceSheet";
import ToolButton from "./ToolButton";

const OPTIONS = Object.entries(ITEM_ORDERS).map(([value, { name }]) => ({
    value,
    label: name,
}));

const SortButton = ({ order, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const { name } = ITEM_ORDERS[order];

    return (
        <>
            <ToolButton
                icon="arrow-down"
                label="Sort"
                aria-label={`Sort: ${name}`}
                onPress={() => setIsOpen(true)}
            />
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
