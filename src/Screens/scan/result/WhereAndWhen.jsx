import DateField from "../../../Components/form/DateField";
import TextField from "../../../Components/form/TextField";
import { fieldOf } from "../../../Components/form/useForm";

const WhereAndWhen = ({ form }) => (
    <>
        <TextField label="Platform" {...fieldOf(form, "platformName")} />
        <DateField label="Sold date" {...fieldOf(form, "soldDate")} />
    </>
);

export default WhereAndWhen;
