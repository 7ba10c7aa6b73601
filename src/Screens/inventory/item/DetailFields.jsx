import Card from "../../../Components/Card";
import DateField from "../../../Components/form/DateField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import TextField from "../../../Components/form/TextField";
import { fieldOf } from "../../../Components/form/useForm";
import NotesField from "../fields/NotesField";
import PlatformField from "../fields/PlatformField";
import SuggestingField from "../fields/SuggestingField";
import SaleCostFields from "./SaleCostFields";

const DetailFields = ({ form, item: { status, currency } }) => (
    <>
        {status === "sold" && (
            <Card title="Sale">
                <MoneyField
                    label="Sold price"
                    currency={currency}
                    {...fieldOf(form, "soldPrice")}
                />
                <SaleCostFields form={form} currency={currency} />
                <DateField label="Sold date" {...fieldOf(form, "soldDate")} />
            </Card>
        )}
        <Card title="Listing">
            <FieldPair>
                <MoneyField
                    label="List price"
                    currency={currency}
                    {...fieldOf(form, "listPrice")}
                />
                <PlatformField {...fieldOf(form, "platformId")} />
            </FieldPair>
            {status !== "sourced" && (
                <DateField
                    label="Listed date"
                    {...fieldOf(form, "listedDate")}
                />
            )}
        </Card>
        <Card title="Purchase">
            <MoneyField
                label="Cost"
                currency={currency}
                {...fieldOf(form, "cost")}
            />
            <DateField
                label="Purchase date"
                {...fieldOf(form, "purchaseDate")}
            />
            <SuggestingField form={form} name="source" />
        </Card>
        <Card title="About">
            <TextField label="Title" {...fieldOf(form, "title")} />
            <SuggestingField form={form} name="category" />
            <NotesField form={form} />
        </Card>
    </>
);

export default DetailFields;
