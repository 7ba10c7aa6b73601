import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../Components/Card";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import { fieldOf } from "../../../Components/form/useForm";
import IconButton from "../../../Components/IconButton";
import LeaveGuard from "../../../Components/LeaveGuard";
import Screen from "../../../Components/Screen";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useHasWaitingEdit } from "../../../stores/inventory";
import ButtonPair from "../ButtonPair";
import FormProblem from "../fields/FormProblem";
import PhotoField from "../fields/PhotoField";
import ItemTags from "../ItemTags";
import SyncNotice from "../SyncNotice";
import DetailFields from "./DetailFields";
import ProfitCard from "./ProfitCard";
import StatusMoves from "./StatusMoves";
import { useDetailsForm } from "./useDetailsForm";

const ItemEditor = ({ item, onDelete }) => {
    const { form, shownItem } = useDetailsForm(item);
    const isWaiting = useHasWaitingEdit(item.id);
    const [isAskingToDelete, setIsAskingToDelete] = useState(false);

    const saveButtons = (
        <>
            <FormProblem form={form} />
            <ButtonPair
                lesser={{ label: "Revert", onPress: () => form.resetForm() }}
                main={{
                    label: "Save changes",
                    disabled: form.isSubmitting,
                    onPress: form.submitForm,
                }}
            />
        </>
    );

    return (
        <Screen
            title="Item"
            trailing={
                <IconButton
                    icon="trash-2"
                    label="Delete item"
                    color="inverse"
                    onPress={() => setIsAskingToDelete(true)}
                />
            }
            footer={form.dirty ? saveButtons : <StatusMoves item={item} />}
        >
            <SyncNotice />
            <Card style={styles.summary}>
                <PhotoField {...fieldOf(form, "photoId")} />
                <View style={styles.words}>
                    <Text variant="heading">{item.title}</Text>
                    <ItemTags status={item.status} isWaiting={isWaiting} />
                </View>
            </Card>
            <ProfitCard item={item} />
            <DetailFields form={form} item={shownItem} />

            <LeaveGuard when={form.dirty} />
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

export default ItemEditor;

const styles = StyleSheet.create({
    summary: { flexDirection: "row", alignItems: "center" },
    words: { flex: 1, gap: space.xs },
});
