import { expectedSaleCosts, itemProfit } from "@tagworth/rules/itemFigures";
import { saleFormSchema } from "@tagworth/rules/itemForms";
import { percentText, roiOf } from "@tagworth/rules/money";
import { platformFor } from "@tagworth/rules/platforms";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../../Api/account";
import { profitColor } from "../../../Components/Amount";
import Figures from "../../../Components/Figures";
import DateField from "../../../Components/form/DateField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import { amountText } from "../../../Components/wording";
import { colors, radius, space } from "../../../Config/theme";
import PlatformField from "../fields/PlatformField";
import { useItemPlatforms } from "../useItemPlatforms";
import SaleCostFields from "./SaleCostFields";

/** A dash stands in while an amount is blank or unclear. */
function outcomeOf(sale) {
    const { soldPrice, fees, shipping, shippingCharged, cost, currency } = sale;
    const isClear = [soldPrice, fees, shipping, shippingCharged].every(
        Number.isInteger,
    );
    const profit = isClear ? itemProfit(sale) : null;
    const color = profitColor(profit);
    return [
        { label: "You paid", value: amountText(cost, currency) },
        { label: "Profit", value: amountText(profit, currency), color },
        {
            label: "ROI",
            value: percentText(profit === null ? null : roiOf(profit, cost)),
            color,
        },
    ];
}

const MarkSoldSheet = ({ item, visible, onSave, onClose }) => {
    const { platforms, likelyPlatform } = useItemPlatforms();
    const today = useToday();
    const [isTyped, setIsTyped] = useState({});

    const expectedCosts = ({ soldPrice, platformId }) =>
        expectedSaleCosts(
            Number.isInteger(soldPrice) ? soldPrice : 0,
            platformFor(platforms, platformId),
        );
    const offer = {
        soldPrice: item.listPrice,
        platformId: item.platformId ?? likelyPlatform(item).id,
    };
    const form = useForm({
        initialValues: {
            ...offer,
            ...expectedCosts(offer),
            shippingCharged: 0,
            soldDate: today,
        },
        schema: saleFormSchema(item),
        enableReinitialize: !visible,
        onSubmit: sale => onSave({ ...sale, status: "sold" }),
    });

    // Fees and shipping follow the price and the platform until the seller types their own.
    const changeOffer = field => value => {
        const values = { ...form.values, [field]: value };
        for (const [cost, cents] of Object.entries(expectedCosts(values))) {
            if (!isTyped[cost]) values[cost] = cents;
        }
        form.setValues(values);
    };

    const platform = platformFor(platforms, form.values.platformId);
    const feesOrigin = platform.id
        ? `Usual for ${platform.name}`
        : `Assumes ${platform.feePct}%`;

    return (
        <FormSheet
            visible={visible}
            title="Mark sold"
            form={form}
            submitLabel="Save sale"
            onClose={onClose}
            onHidden={() => setIsTyped({})}
        >
            <View style={styles.outcome}>
                <Figures
                    figures={outcomeOf({
                        ...item,
                        ...form.values,
                        status: "sold",
                    })}
                />
            </View>
            <FieldPair>
                <MoneyField
                    label="Sold price"
                    currency={item.currency}
                    selectTextOnFocus
                    {...fieldOf(form, "soldPrice")}
                    onChange={changeOffer("soldPrice")}
                />
                <PlatformField
                    {...fieldOf(form, "platformId")}
                    onChange={changeOffer("platformId")}
                />
            </FieldPair>
            <SaleCostFields
                form={form}
                currency={item.currency}
                feesHint={isTyped.fees ? null : feesOrigin}
                onTyped={cost => setIsTyped({ ...isTyped, [cost]: true })}
            />
            <DateField label="Sold date" {...fieldOf(form, "soldDate")} />
        </FormSheet>
    );
};

export default MarkSoldSheet;

const styles = StyleSheet.create({
    outcome: {
        padding: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
});
