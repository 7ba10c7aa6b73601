import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import Card from "../../Components/Card";
import Notice from "../../Components/Notice";
import FileHeading from "./FileHeading";

function checkText({ agrees, heading, stated, ours }, currency) {
    return agrees
        ? `Our figures agree with the file's “${heading}”: ${moneyText(stated, currency)}.`
        : `The file's “${heading}” comes to ${moneyText(stated, currency)}, and our figures to ${moneyText(ours, currency)}. The rows that differ say so below.`;
}

/** What kind of file it is, whether our figures agree with its own, and what to know before saving. */
const FileCard = ({ fileName, summary, currency }) => {
    const { layout, check, estimatedFees, newPlatforms, rows } = summary;
    const undated = rows.filter(row => row.needsSoldDate).length;
    return (
        <Card>
            <FileHeading icon="file-text" title={layout} detail={fileName} />
            {check && (
                <Notice
                    tone={check.agrees ? "gain" : "caution"}
                    message={checkText(check, currency)}
                />
            )}
            {undated > 0 && (
                <Notice
                    tone="caution"
                    message={`${countText(undated, "sale")} will be left out for lack of a date. Choose dates under Skip, below.`}
                />
            )}
            {estimatedFees > 0 && (
                <Notice
                    tone="caution"
                    message={`This file has no fees, so they are estimated for ${countText(estimatedFees, "sale")} from the platform's rates.`}
                />
            )}
            {newPlatforms.length > 0 && (
                <Notice
                    message={`New to your platforms: ${newPlatforms.join(", ")}.`}
                />
            )}
        </Card>
    );
};

export default FileCard;
