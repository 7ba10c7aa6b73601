import { REMOVAL_REASONS } from "@tagworth/rules/removals";
import DateField from "../../../Components/form/DateField";
import { optionsOf } from "../../../Components/form/optionsOf";
import SegmentsField from "../../../Components/form/SegmentsField";
import { fieldOf } from "../../../Components/form/useForm";

const EFFECTS = {
    donated:
        "This isn't a sale. The cost is shown apart, and doesn't come off profit.",
    lost: "Lost, stolen or ruined. The cost comes off net profit.",
    kept: "For your own use. The cost is shown apart, and doesn't come off profit.",
};

const RemovalFields = ({ form, label }) => (
    <>
        <SegmentsField
            label={label}
            hint={EFFECTS[form.values.removalReason]}
            options={optionsOf(REMOVAL_REASONS)}
            {...fieldOf(form, "removalReason")}
        />
        <DateField label="Date removed" {...fieldOf(form, "removedDate")} />
    </>
);

export default RemovalFields;
