import { binText } from "@tagworth/rules/bins";
import { listing } from "@tagworth/rules/bulkChanges";
import { bulkListingSchema } from "@tagworth/rules/itemForms";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import DateField from "../../../Components/form/DateField";
import { fieldOf } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import { useToday } from "../../../stores/today";
import PlatformsField from "../fields/PlatformsField";
import SuggestingField from "../../../Components/form/SuggestingField";
import { namesText } from "../itemWording";
import { useItemPlatforms } from "../useItemPlatforms";
import PlanPreview from "./PlanPreview";
import { usePlannedForm } from "./usePlannedForm";

const ListingSheet = ({ items, onSave, ...sheet }) => {
    const today = useToday();
    const { nameOf } = useItemPlatforms();
    const listedText = ({ platformIds }) =>
        platformIds.length > 0
            ? `listed on ${namesText(platformIds.map(nameOf))}`
            : "listed";
    const { form, plan, count } = usePlannedForm(
        { items, onSave },
        {
            initialValues: { platformIds: [], listedDate: today, bin: "" },
            schema: bulkListingSchema,
            actionOf: listing,
            doneText: (listed, values) =>
                `${countText(listed, "item")} ${listedText(values)}.`,
        },
    );
    const bin = form.values.bin.trim();

    return (
        <FormSheet
            {...sheet}
            title="Mark listed"
            form={form}
            submitLabel={`List ${countText(count, "item")}`}
        >
            <PlatformsField {...fieldOf(form, "platformIds")} />
            {plan && (
                <PlanPreview
                    plan={plan}
                    summary={`${countText(count, "item")} will be marked ${listedText(form.values)}${bin && `, and moved to ${binText(bin)}`}.`}
                    describe={({ item }) =>
                        moneyText(item.listPrice, item.currency)
                    }
                />
            )}
            <DateField label="Listed date" {...fieldOf(form, "listedDate")} />
            <SuggestingField
                form={form}
                name="bin"
                placeholder="Leave them where they are"
            />
        </FormSheet>
    );
};

export default ListingSheet;
