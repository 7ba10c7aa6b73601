import TextField from "../../../Components/form/TextField";
import { fieldOf } from "../../../Components/form/useForm";

const SkuField = ({ form }) => (
    <TextField
        label="SKU"
        placeholder="Your own code for it"
        autoCapitalize="characters"
        autoCorrect={false}
        {...fieldOf(form, "sku")}
    />
);

export default SkuField;
