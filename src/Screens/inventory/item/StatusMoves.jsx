import { useNavigation } from "@react-navigation/native";
import { ITEMS, whyRefused } from "@tagworth/rules/items";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { listedPlatformIds, listingsEnded } from "@tagworth/rules/listings";
import { NOT_REMOVED } from "@tagworth/rules/removals";
import { useState } from "react";
import { View } from "react-native";
import ActionSheet from "../../../Components/ActionSheet";
import Button from "../../../Components/Button";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import Sheet from "../../../Components/Sheet";
import Text from "../../../Components/Text";
import { useSync, useToast } from "../../../Config/contexts";
import NewReturnSheet from "../returns/NewReturnSheet";
import MarkListedSheet from "./MarkListedSheet";
import MarkSoldSheet from "./MarkSoldSheet";
import MoveButtons from "./MoveButtons";
import RemovalSheet from "./RemovalSheet";

/** The buttons for the moves that an item can make next, and the sheet of each. */
const StatusMoves = ({ item, itemReturns }) => {
    const navigation = useNavigation();
    const { change } = useSync();
    const toast = useToast();
    const [openMove, setOpenMove] = useState(null);
    // A move belongs to the item as its sheet opened, though another phone's sale may arrive since.
    const [seen, setSeen] = useState(item);
    // The return's sheet is mounted only from its opening until it has slid away.
    const [isReturning, setIsReturning] = useState(false);
    const open = move => {
        setSeen(item);
        setOpenMove(move);
        if (move === "return") setIsReturning(true);
    };
    const close = () => setOpenMove(null);

    // A form stays open to show a failed save. A plain question has nothing to lose.
    const saveThenClose = changes =>
        change(ITEMS, item.id, changes, seen).then(close);
    const closeThenSave = changes => {
        close();
        change(ITEMS, item.id, changes, seen).catch(error =>
            toast(error.message),
        );
    };

    function askToUndoSale() {
        const obstacle = whyRefused(item, saleUndone(item), itemReturns);
        if (obstacle) toast(obstacle);
        else open("undoSale");
    }

    const undoRemoval = () =>
        change(ITEMS, item.id, NOT_REMOVED).then(
            () => toast("Back in stock."),
            error => toast(error.message),
        );

    const moreActions = [
        {
            icon: "shopping-bag",
            title: "Sell together",
            detail: "With other items, for one price",
            onPress: () =>
                navigation.navigate("SellTogether", { itemId: item.id }),
        },
        {
            icon: "log-out",
            title: "Remove from stock",
            detail: "Donated, lost or kept",
            onPress: () => open("remove"),
        },
    ];

    return (
        <View>
            <MoveButtons
                item={item}
                onOpen={open}
                onUndoSale={askToUndoSale}
                onUndoRemoval={undoRemoval}
            />
            <ActionSheet
                visible={openMove === "more"}
                title="More actions"
                actions={moreActions}
                onClose={close}
            />
            <RemovalSheet
                item={openMove ? seen : item}
                visible={openMove === "remove"}
                onSave={saveThenClose}
                onClose={close}
            />
            {isReturning && (
                <NewReturnSheet
                    item={item}
                    itemReturns={itemReturns}
                    visible={openMove === "return"}
                    onClose={close}
                    onHidden={() => setIsReturning(false)}
                />
            )}
            <MarkListedSheet
                item={openMove ? seen : item}
                visible={openMove === "listed"}
                onSave={saveThenClose}
                onClose={close}
            />
            <MarkSoldSheet
                item={openMove ? seen : item}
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
                        onPress={() =>
                            closeThenSave({
                                status: "unsold",
                                ...listingsEnded(listedPlatformIds(seen)),
                            })
                        }
                    />
                }
                onClose={close}
            >
                <Text color="muted">
                    For a listing that ended on every platform without a buyer.
                    The item stays in your stock, and you can list it again.
                </Text>
            </Sheet>
            <ConfirmDialog
                visible={openMove === "undoSale"}
                title="Undo this sale?"
                message="For a sale marked by mistake: its price, date, fees and shipping are cleared. If the buyer sent it back, use Return."
                confirmLabel="Put back in stock"
                onConfirm={() => closeThenSave(saleUndone(item))}
                onClose={close}
            />
        </View>
    );
};

export default StatusMoves;
