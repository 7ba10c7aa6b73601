import { useNavigation } from "@react-navigation/native";
import { countText } from "@tagworth/rules/text";
import Notice from "../../Components/Notice";
import { useNotice, useNotices } from "../../stores/notices";
import { useToday } from "../../stores/today";
import { noticeText } from "./noticeText";

const Banner = ({ notices: [newest, ...others] }) => {
    const navigation = useNavigation();
    const text = noticeText(newest, useNotice(newest), useToday());
    return (
        <Notice
            tone="loss"
            message={
                others.length > 0
                    ? `${countText(others.length + 1, "change")} couldn't be kept.`
                    : text
            }
            action={{
                label: "Review",
                onPress: () => navigation.navigate("Notices"),
            }}
        />
    );
};

/** Tells of a notice, or counts several, and leads to them. */
const ReviewNotice = () => {
    const notices = useNotices();
    return notices.length > 0 && <Banner notices={notices} />;
};

export default ReviewNotice;
