import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ActionSheet from "../../../Components/ActionSheet";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { space } from "../../../Config/theme";

const BarButton = ({ icon, label, ...props }) => (
    <Touchable aria-label={label} style={styles.button} {...props}>
        <Icon name={icon} color="primary" />
        <Text variant="tag" color="primary" align="center">
            {label}
        </Text>
    </Touchable>
);

/** What can be done to the selected items. `onOpen` gets the name of an action. */
const BulkBar = ({ disabled, onOpen }) => {
    const [isMoreOpen, setIsMoreOpen] = useState(false);

    const buttons = [
        { icon: "tag", label: "List", onPress: () => onOpen("list") },
        {
            icon: "trending-down",
            label: "Drop price",
            onPress: () => onOpen("dropPrice"),
        },
        {
            icon: "archive",
            label: "Move to bin",
            onPress: () => onOpen("move"),
        },
        {
            icon: "more-horizontal",
            label: "More",
            onPress: () => setIsMoreOpen(true),
        },
    ];
    const moreActions = [
        {
            icon: "shopping-bag",
            title: "Sell together",
            detail: "One order, for one price",
            onPress: () => onOpen("sell"),
        },
        {
            icon: "log-out",
            title: "Remove from stock",
            detail: "Donated, lost or kept",
            onPress: () => onOpen("remove"),
        },
        {
            icon: "trash-2",
            tone: "loss",
            title: "Delete",
            detail: "Out of your records altogether",
            onPress: () => onOpen("delete"),
        },
    ];

    return (
        <View style={styles.bar}>
            {buttons.map(button => (
                <BarButton key={button.label} {...button} disabled={disabled} />
            ))}
            <ActionSheet
                visible={isMoreOpen}
                title="More actions"
                actions={moreActions}
                onClose={() => setIsMoreOpen(false)}
            />
        </View>
    );
};

export default BulkBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        marginHorizontal: -space.md,
        marginVertical: -space.xs,
    },
    button: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
});
