import { dayText } from "@tagworth/rules/dates";
import { foldText } from "@tagworth/rules/text";
import Notice from "../../../Components/Notice";
import { useToday } from "../../../stores/today";

/** What the user should know of where the title and the sales came from, each with its remedy. */
const ResultNotices = ({ scan, search, onEditTitle }) => {
    const today = useToday();
    const { suggestedTitle, appraisedOn } = scan;
    const addsToTitle =
        Boolean(suggestedTitle) &&
        !foldText(scan.title).includes(foldText(suggestedTitle));
    const age = `Sales as of ${dayText(appraisedOn, today)}.`;
    const action = (label, onPress) => ({
        label,
        onPress: () => !search.isRunning && onPress(),
    });

    return (
        <>
            {scan.isRepeat && appraisedOn === today && (
                <Notice
                    tone="gain"
                    message="Already scanned today, so no charge."
                />
            )}
            {scan.titleSource === "remembered" && (
                <Notice
                    icon="bookmark"
                    message="Your title is saved for this barcode."
                    action={action("Forget", search.byBarcode)}
                />
            )}
            {addsToTitle && (
                <Notice
                    icon="eye"
                    message={`Read from your photo: ${suggestedTitle}.`}
                    action={action("Use it", () => onEditTitle(suggestedTitle))}
                />
            )}
            {appraisedOn < today && (
                <Notice
                    icon="calendar"
                    message={
                        scan.chargedFrom || scan.isRepeat
                            ? age
                            : `${age} ${search.costText}`
                    }
                    action={action("Update", () =>
                        search.inCondition(scan.condition),
                    )}
                />
            )}
        </>
    );
};

export default ResultNotices;
