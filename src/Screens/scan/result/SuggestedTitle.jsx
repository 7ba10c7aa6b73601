import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import TextField from "../../../Components/form/TextField";
import { fieldOf, useForm } from "../../../Components/form/useForm";
import SoldSearchButton from "./SoldSearchButton";

/** What was read from the photo, ready to be edited and searched for, here or on eBay. */
const SuggestedTitle = ({ scan, schema, search }) => {
    const form = useForm({
        initialValues: { title: scan.suggestedTitle },
        schema,
        onSubmit: ({ title }) => search.byTitle(title),
    });

    return (
        <Card>
            <TextField
                label="Title"
                hint={search.costText}
                autoCorrect={false}
                enterKeyHint="search"
                onSubmitEditing={form.submitForm}
                {...fieldOf(form, "title")}
            />
            <Button
                label="Search"
                icon="search"
                busy={search.isRunning}
                onPress={form.submitForm}
            />
            <SoldSearchButton
                title={form.values.title}
                currency={scan.currency}
                variant="outline"
            />
        </Card>
    );
};

export default SuggestedTitle;
