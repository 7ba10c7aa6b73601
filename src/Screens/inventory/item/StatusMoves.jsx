import { nextStatuses, saleUndone } from "@tagworth/rules/itemStatus";
import { useState } from "react";
import { View } from "react-native";
import Button from "../../../Components/Button";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import Sheet from "../../../Components/Sheet";
import Text from "../../../Components/Text";
import { useToast } from "../../../Config/contexts";
import { useInventoryActions } from "../../../stores/inventory";
import ButtonPair from "../ButtonPair";
import MarkListedSheet from "./MarkListedSheet";
import MarkSoldSheet from "./MarkSoldSheet";

/** The buttons for the moves that an item can make next, and the sheet of each. */
const StatusMoves = ({ item }) => {
    const { editItem } = useInventoryActions();
    const toast = useToast();
    const [openMove, setOpenMove] = useState(null);
    const close = () => setOpenMove(null);

    // A form stays open to show a failed save. A plain question has nothing to lose.
    const saveThenClose = changes => editItem(item.id, changes).then(close);
    const closeThenSave = changes => {
        close();
        editItem(item.id, changes).catch(error => toast(error.message));
    };

    const [lesser, main] = nextStatuses(item).map(status => ({
        label: `Mark ${status}`,
        onPress: () => setOpenMove(status),
    }));

    return (
        <View>
            {item.status === "sold" ? (
                <Button
                    label="Undo sale"
                    icon="rotate-ccw"
                    variant="outline"
                    onPress={() => setOpenMove("undo")}
                />
            ) : (
                <ButtonPair lesser={lesser} main={main} />
            )}
            <MarkListedSheet
                item={item}
                visible={openMove === "listed"}
                onSave={saveThenClose}
                onClose={close}
            />
            <MarkSoldSheet
                item={item}
                visible={openMove === "sold"}
                onSave={saveThenClose}
                onClose={close}
            />
            <Sheet
                visible={openMove === "unsold"}
                title="Mark unsold"
                footer={
                    <Button
                        label="End listing"
                        onPress={() => closeThenSave({ status: "unsold" })}
                    />
                }
                onClose={close}
            >
                <Text color="muted">
                    For a listing that ended without a buyer. The item stays in
                    your stock, and you can list it again.
                </Text>
            </Sheet>
            <ConfirmDialog
                visible={openMove === "undo"}
                title="Undo this sale?"
                message="The item goes back in stock. Its sold price, sold date, fees and shipping are cleared."
                confirmLabel="Put back in stock"
                onConfirm={() => closeThenSave(saleUndone(item))}
                onClose={close}
            />
        </View>
    );
};

export default StatusMoves;
