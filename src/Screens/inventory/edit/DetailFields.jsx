import { hasUsualFees } from "@tagworth/rules/itemFigures";
import { isSold } from "@tagworth/rules/itemStatus";
import { platformFor } from "@tagworth/rules/platforms";
import { isRemoved } from "@tagworth/rules/removals";
import Card from "../../../Components/Card";
import DateField from "../../../Components/form/DateField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { fieldOf } from "../../../Components/form/useForm";
import MainFields from "../fields/MainFields";
import NotesField from "../fields/NotesField";
import PlatformField from "../fields/PlatformField";
import PlatformsField from "../fields/PlatformsField";
import RemovalFields from "../fields/RemovalFields";
import SaleFields from "../fields/SaleFields";
import SkuField from "../fields/SkuField";
import SuggestingField from "../../../Components/form/SuggestingField";
import { useItemPlatforms } from "../useItemPlatforms";

const DetailFields = ({ form, item }) => {
    const { status, currency } = item;
    const platform = platformFor(
        useItemPlatforms().platformsOf(item),
        item.platformId,
    );
    const money = name => ({ currency, ...fieldOf(form, name) });

    return (
        <>
            <MainFields form={form} currency={currency} />
            {isSold(item) && (
                <Card title="Sale">
                    <SaleFields
                        form={form}
                        item={item}
                        ownCosts={
                            hasUsualFees(item, platform)
                                ? ["shipping"]
                                : ["fees", "shipping"]
                        }
                    />
                </Card>
            )}
            {isRemoved(item) && (
                <Card title="Removal">
                    <RemovalFields form={form} label="The item was" />
                </Card>
            )}
            <Card title="Listing">
                <FieldPair>
                    <MoneyField label="List price" {...money("listPrice")} />
                    {!isSold(item) && (
                        <MoneyField
                            label="Shipping cost"
                            hint="0 uses the default"
                            {...money("shipping")}
                        />
                    )}
                </FieldPair>
                {status === "listed" && (
                    <PlatformsField {...fieldOf(form, "platformIds")} />
                )}
                {["sourced", "unsold"].includes(status) && (
                    <PlatformField
                        currency={currency}
                        {...fieldOf(form, "platformId")}
                    />
                )}
                {(status !== "sourced" || item.listedDate !== null) && (
                    <DateField
                        label="Listed date"
                        {...fieldOf(form, "listedDate")}
                    />
                )}
            </Card>
            <Card title="Where it is">
                <SuggestingField form={form} name="bin" />
                <SkuField form={form} />
            </Card>
            <Card title="Purchase and notes">
                <DateField
                    label="Purchase date"
                    {...fieldOf(form, "purchaseDate")}
                />
                <SuggestingField form={form} name="source" />
                <SuggestingField form={form} name="category" />
                <NotesField form={form} />
            </Card>
        </>
    );
};

export default DetailFields;
