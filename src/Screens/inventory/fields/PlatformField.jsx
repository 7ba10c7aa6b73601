import { useAccount } from "../../../Api/account";
import ChoiceField from "../../../Components/form/ChoiceField";
import { platformOptions } from "../../../Components/form/platformOptions";
import { useItemPlatforms } from "../useItemPlatforms";

const NONE = {
    value: null,
    label: "None",
    detail: "Add your platforms and their fees in Settings",
};

const PlatformField = ({ value, ...field }) => {
    const { currency } = useAccount();
    const { platforms } = useItemPlatforms();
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
