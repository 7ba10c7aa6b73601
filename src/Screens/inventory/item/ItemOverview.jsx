import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import IconButton from "../../../Components/IconButton";
import Screen from "../../../Components/Screen";
import SyncNotice from "../SyncNotice";
import { useItemReturns } from "../useItemReturns";
import DetailsCard from "./DetailsCard";
import HistoryCard from "./HistoryCard";
import ItemLinks from "./ItemLinks";
import NextStep from "./NextStep";
import ProfitSum from "./ProfitSum";
import StatusMoves from "./StatusMoves";
import TitleCard from "./TitleCard";

const ItemOverview = ({ item, onDelete }) => {
    const navigation = useNavigation();
    const itemReturns = useItemReturns()(item);
    const [isAskingToDelete, setIsAskingToDelete] = useState(false);
    const edit = () => navigation.navigate("EditItem", { itemId: item.id });

    return (
        <Screen
            title="Item"
            titleAlign="left"
            trailing={
                <View style={styles.buttons}>
                    <IconButton
                        icon="trash-2"
                        label="Delete item"
                        color="inverse"
                        size={20}
                        onPress={() => setIsAskingToDelete(true)}
                    />
                    <IconButton
                        icon="edit-2"
                        label="Edit item"
                        color="inverse"
                        size={20}
                        onPress={edit}
                    />
                </View>
            }
            footer={<StatusMoves item={item} itemReturns={itemReturns} />}
        >
            <SyncNotice />
            <TitleCard item={item} />
            <NextStep item={item} onEdit={edit} />
            <HistoryCard item={item} itemReturns={itemReturns} />
            <ProfitSum item={item} />
            <ItemLinks item={item} />
            <DetailsCard item={item} onEdit={edit} />

            <ConfirmDialog
                visible={isAskingToDelete}
                title="Delete this item?"
                message="It leaves your inventory and your totals on every phone. This can't be undone."
                confirmLabel="Delete"
                isDestructive
                onConfirm={onDelete}
                onClose={() => setIsAskingToDelete(false)}
            />
        </Screen>
    );
};

export default ItemOverview;

const styles = StyleSheet.create({
    buttons: { flexDirection: "row" },
});
