import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ActionSheet from "../../../Components/ActionSheet";
import IconButton from "../../../Components/IconButton";

const MoreOptions = () => {
    const navigation = useNavigation();
    const [isOpen, setIsOpen] = useState(false);

    const menu = [
        {
            icon: "layers",
            title: "Add a haul",
            detail: "Several items for one total",
            onPress: () => navigation.navigate("Haul"),
        },
        {
            icon: "shopping-bag",
            title: "Sell together",
            detail: "Several items in one order",
            onPress: () => navigation.navigate("SellTogether"),
        },
        {
            icon: "download",
            title: "Import",
            detail: "A report or a spreadsheet",
            onPress: () => navigation.navigate("Import"),
        },
        {
            icon: "share",
            title: "Export",
            detail: "All items, or one year's sales",
            onPress: () => navigation.navigate("Export"),
        },
    ];

    return (
        <>
            <IconButton
                icon="more-vertical"
                label="More options"
                color="inverse"
                onPress={() => setIsOpen(true)}
            />
            <ActionSheet
                visible={isOpen}
                title="More actions"
                actions={menu}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
};

export default MoreOptions;
