import TextField from "../../../Components/form/TextField";
import { fieldOf } from "../../../Components/form/useForm";

const NotesField = ({ form }) => (
    <TextField
        label="Notes"
        placeholder="Flaws, size, measurements"
        multiline
        {...fieldOf(form, "notes")}
    />
);

export default NotesField;
