import { countText } from "@tagworth/rules/text";
import Notice from "../../Components/Notice";

const DebtNotice = ({ owed }) => (
    <Notice
        tone="caution"
        message={`You owe ${countText(owed, "credit")} from a refunded pack. Your next pack pays that first.`}
    />
);

export default DebtNotice;
