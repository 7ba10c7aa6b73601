import { useNavigation } from "@react-navigation/native";
import { moneyText } from "@tagworth/rules/money";
import { ownListingEdits, ownListingSchema } from "@tagworth/rules/ownListing";
import { useState } from "react";
import { v4 as newId } from "uuid";
import Button from "../../../Components/Button";
import ChoiceField from "../../../Components/form/ChoiceField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import Text from "../../../Components/Text";
import { useServices, useSync, useToast } from "../../../Config/contexts";
import { useAccount } from "../../../stores/account";
import { useItemOfScan } from "../../../stores/inventory";
import { usePlatforms } from "../../../stores/platforms";
import { useToday } from "../../../stores/today";
import { useProceeds } from "./useProceeds";

/** Adds the user's own item to the inventory as listed, and copies its title for the listing. */
const ListItButton = ({ scan, judgement, ...button }) => {
    const navigation = useNavigation();
    const toast = useToast();
    const { clipboard } = useServices();
    const { saveTogether } = useSync();
    const { title, currency } = scan.earlierResult ?? scan;
    const account = {
        settings: useAccount(),
        platforms: usePlatforms(currency).data,
        today: useToday(),
    };
    const proceedsAt = useProceeds(scan.earlierResult ?? scan);
    const added = useItemOfScan(scan);
    // Both taps of a double tap carry the same id.
    const [itemId, setItemId] = useState(newId);
    const [isOpen, setIsOpen] = useState(false);

    const form = useForm({
        initialValues: {
            listPrice: judgement.suggestedList,
            cost: 0,
            platformName: judgement.platform.id
                ? judgement.platform.name
                : null,
        },
        schema: ownListingSchema,
        async onSubmit(values) {
            await saveTogether(
                ownListingEdits(
                    scan,
                    judgement,
                    { ...values, itemId },
                    account,
                ),
            );
            clipboard.copy(title);
            setItemId(newId());
            setIsOpen(false);
            toast("Added to your inventory. The title is copied.");
        },
    });

    const { listPrice, platformName } = form.values;
    const price = Number.isInteger(listPrice)
        ? listPrice
        : judgement.suggestedList;
    const options = proceedsAt(price).map(({ platform: { name }, net }) => ({
        value: name,
        label: name,
        detail: `You'd keep ${moneyText(net, currency)} of ${moneyText(price, currency)}`,
    }));

    return (
        <>
            {added ? (
                <Button
                    label="View item"
                    icon="check"
                    onPress={() =>
                        navigation.navigate("Item", { itemId: added.id })
                    }
                    {...button}
                />
            ) : (
                <Button
                    label="List it"
                    icon="tag"
                    onPress={() => setIsOpen(true)}
                    {...button}
                />
            )}
            <FormSheet
                visible={isOpen}
                title="List it"
                form={form}
                submitLabel="Save listing"
                onClose={() => setIsOpen(false)}
            >
                <Text color="muted">
                    Post it in the platform's own app. Tagworth copies the
                    title, and tracks the item until it sells.
                </Text>
                <FieldPair>
                    <MoneyField
                        label="List price"
                        currency={currency}
                        selectTextOnFocus
                        {...fieldOf(form, "listPrice")}
                    />
                    <MoneyField
                        label="Cost, if any"
                        currency={currency}
                        selectTextOnFocus
                        {...fieldOf(form, "cost")}
                    />
                </FieldPair>
                <ChoiceField
                    label="Platform"
                    hint={
                        options.find(({ value }) => value === platformName)
                            ?.detail
                    }
                    options={options}
                    {...fieldOf(form, "platformName")}
                />
            </FormSheet>
        </>
    );
};

export default ListItButton;
