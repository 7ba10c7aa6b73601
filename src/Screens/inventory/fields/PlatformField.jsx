import ChoiceField from "../../../Components/form/ChoiceField";
import { platformOptions } from "../../../Components/form/platformOptions";
import { usePlatforms } from "../../../stores/platforms";

const NONE = {
    value: null,
    label: "None",
    detail: "Add your platforms and their fees in Settings",
};

const PlatformField = ({ value, currency, ...field }) => {
    const { data: platforms = [] } = usePlatforms(currency);
    const options = platformOptions(platforms, value, currency);

    return (
        <ChoiceField
            label="Platform"
            options={[...options, NONE]}
            value={value}
            {...field}
        />
    );
};

export default PlatformField;
