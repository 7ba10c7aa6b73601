import { targetsSchema } from "@tagworth/rules/account";
import { changedEntries } from "@tagworth/rules/lists";
import MoneyField from "../../Components/form/MoneyField";
import NumberField from "../../Components/form/NumberField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { useAccount, useChangeSettings } from "../../stores/account";

const TargetsSheet = ({ visible, onClose }) => {
    const { roiTargetPct, minProfit, currency } = useAccount();
    const changeSettings = useChangeSettings();
    const form = useForm({
        initialValues: { roiTargetPct, minProfit },
        schema: targetsSchema,
        enableReinitialize: !visible,
        async onSubmit(targets) {
            await changeSettings(changedEntries(form.initialValues, targets));
            onClose();
        },
    });

    return (
        <FormSheet
            visible={visible}
            title="Buying targets"
            submitLabel="Save targets"
            form={form}
            onClose={onClose}
        >
            <NumberField
                label="ROI target"
                suffix="%"
                hint="Profit as a share of what you pay. 100% doubles your money."
                {...fieldOf(form, "roiTargetPct")}
            />
            <MoneyField
                label="Minimum profit"
                currency={currency}
                hint="A flip that makes less is a PASS, whatever its ROI."
                {...fieldOf(form, "minProfit")}
            />
        </FormSheet>
    );
};

export default TargetsSheet;
