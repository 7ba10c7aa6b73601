import { FAIR_USE_SCANS, FREE_SCANS } from "@tagworth/rules/allowance";
import { compWindow } from "@tagworth/rules/compFigures";
import { dayText } from "@tagworth/rules/dates";
import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import GradientCard from "../../Components/GradientCard";
import Heading from "../../Components/Heading";
import Text from "../../Components/Text";
import { useToday } from "../../stores/today";

function wordsFor(reason, resetDay) {
    switch (reason) {
        case "no_scans_left":
            return {
                title: "You're out of free scans",
                detail: `${FREE_SCANS} more arrive on ${resetDay}. Keep going now with a plan or credits.`,
            };
        case "fair_use_reached":
            return {
                title: `You've used all ${FAIR_USE_SCANS} scans`,
                detail: `Your plan's scans return on ${resetDay}. Credits keep you going until then.`,
            };
        case "deep_scan_locked":
            return {
                title: "Look closer with Deep Scan",
                detail: `It reads up to ${MAX_DEEP_PHOTOS} photos and compares ${compWindow(true).days} days of sales.`,
            };
        default:
            return {
                title: "Check every find",
                detail: "See what it sold for before you pay for it.",
            };
    }
}

/** Says why the paywall opened. `reason` is the code of the refusal that led here, if one did. */
const Pitch = ({ reason, resetsOn }) => {
    const today = useToday();
    const resetDay = resetsOn ? dayText(resetsOn, today) : "the 1st";
    const { title, detail } = wordsFor(reason, resetDay);

    return (
        <GradientCard>
            <Heading variant="title" color="inverse">
                {title}
            </Heading>
            <Text color="inverse">{detail}</Text>
        </GradientCard>
    );
};

export default Pitch;
