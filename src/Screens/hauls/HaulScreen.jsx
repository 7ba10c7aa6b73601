import { HAULS } from "@tagworth/rules/hauls";
import { moneyText } from "@tagworth/rules/money";
import { costOf } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ConfirmDialog from "../../Components/ConfirmDialog";
import DateField from "../../Components/form/DateField";
import FormProblem from "../../Components/form/FormProblem";
import MoneyField from "../../Components/form/MoneyField";
import { fieldOf } from "../../Components/form/useForm";
import IconButton from "../../Components/IconButton";
import LeaveGuard from "../../Components/LeaveGuard";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import { useFinish } from "../../Components/useFinish";
import { useSync, useToast } from "../../Config/contexts";
import SuggestingField from "../../Components/form/SuggestingField";
import HaulItemsCard from "./HaulItemsCard";
import { useHaulForm } from "./useHaulForm";

/** Adds several items for one total, or edits the haul with `haulId`. */
const HaulScreen = ({ route }) => {
    const sync = useSync();
    const toast = useToast();
    const { isFinished, finish } = useFinish();
    const [isAskingToUngroup, setIsAskingToUngroup] = useState(false);
    const haulForm = useHaulForm(route.params?.haulId, addedCount =>
        finish(
            addedCount > 0
                ? `Added ${countText(addedCount, "item")} to your inventory.`
                : "Haul saved.",
        ),
    );
    const { form, currency, savedHaul, savedItems } = haulForm;
    const savedCost = costOf(savedItems);

    const ungroup = () =>
        sync.remove(HAULS, savedHaul.id).then(
            () => finish("Haul deleted."),
            error => toast(error.message),
        );

    return (
        <Screen
            title={savedHaul ? "Haul" : "New haul"}
            trailing={
                savedHaul && (
                    <IconButton
                        icon="trash-2"
                        label="Delete haul"
                        color="inverse"
                        onPress={() => setIsAskingToUngroup(true)}
                    />
                )
            }
            footer={
                <>
                    <FormProblem form={form} />
                    <Button
                        label="Save haul"
                        busy={form.isSubmitting}
                        disabled={isFinished}
                        onPress={form.submitForm}
                    />
                </>
            }
        >
            {savedHaul && savedCost !== savedHaul.total && !form.dirty && (
                <Notice
                    tone="caution"
                    message={`These items now cost ${moneyText(savedCost, currency)} in all. Save to split the total as shown below.`}
                />
            )}
            <Card>
                <MoneyField
                    label="Total paid"
                    currency={currency}
                    {...fieldOf(form, "total")}
                />
                <DateField label="Purchase date" {...fieldOf(form, "date")} />
                <SuggestingField form={form} name="source" />
            </Card>
            <HaulItemsCard haulForm={haulForm} />

            <LeaveGuard
                when={form.dirty && !isFinished}
                message="This haul hasn't been saved."
            />
            <ConfirmDialog
                visible={isAskingToUngroup}
                title="Delete this haul?"
                message="Its items stay in your inventory, each with the cost that it has now."
                confirmLabel="Delete"
                isDestructive
                onConfirm={ungroup}
                onClose={() => setIsAskingToUngroup(false)}
            />
        </Screen>
    );
};

export default HaulScreen;
