import { feesText } from "@tagworth/rules/platforms";
import { useAccount } from "../../../Api/account";
import ChoiceField from "../../../Components/form/ChoiceField";
import { useItemPlatforms } from "../useItemPlatforms";

const NONE = {
    value: null,
    label: "None",
    detail: "Add your platforms and their fees in Settings",
};

const PlatformField = ({ value, ...field }) => {
    const { currency } = useAccount();
    const { platforms } = useItemPlatforms();
    const options = platforms
        .filter(platform => !platform.archived || platform.id === value)
        .map(platform => ({
            value: platform.id,
            label: platform.name,
            detail: feesText(platform, currency),
        }));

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
