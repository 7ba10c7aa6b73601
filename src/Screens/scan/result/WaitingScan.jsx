import { dayText } from "@tagworth/rules/dates";
import { photoIdOf } from "@tagworth/rules/scannedItems";
import { StyleSheet, View } from "react-native";
import { cardSurface } from "../../../Components/Card";
import Heading from "../../../Components/Heading";
import IconTile from "../../../Components/IconTile";
import Photo from "../../../Components/Photo";
import Spinner from "../../../Components/Spinner";
import Text from "../../../Components/Text";
import { useIsShortScreen } from "../../../Components/useIsShortScreen";
import { space } from "../../../Config/theme";
import { useToday } from "../../../stores/today";
import { useJudgement } from "../useJudgement";
import VerdictBanner from "./VerdictBanner";
import WorthBanner from "./WorthBanner";

/** A scan that has no result yet. Without an `icon` it shows as under way. Its children are buttons. */
const WaitingScan = ({ scan, title, message, icon, children }) => {
    const judgement = useJudgement(scan);
    const isShort = useIsShortScreen();
    const photoId = scan.photoIds.at(-1) ?? photoIdOf(scan);

    return (
        <>
            {judgement && (
                <EarlierResult
                    result={scan.earlierResult}
                    judgement={judgement}
                />
            )}
            <View style={styles.summary}>
                {photoId && (
                    <Photo
                        photoId={photoId}
                        size={judgement || isShort ? 96 : 160}
                    />
                )}
                {!photoId && icon && (
                    <IconTile icon={icon} tone="caution" size={64} />
                )}
                {!icon && <Spinner label="Scanning" />}
                <Heading align="center">{title}</Heading>
                <Text color="muted" align="center">
                    {message}
                </Text>
                {children}
            </View>
        </>
    );
};

export default WaitingScan;

const EarlierResult = ({ result, judgement }) => {
    const today = useToday();
    const Banner = result.isOwned ? WorthBanner : VerdictBanner;
    return (
        <View style={cardSurface}>
            <Banner judgement={judgement} currency={result.currency} />
            <View style={styles.earlier}>
                <Text variant="strong" numberOfLines={2}>
                    {result.title}
                </Text>
                <Text variant="caption" color="muted">
                    As priced on {dayText(result.appraisedOn, today)}
                </Text>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    summary: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
    },
    earlier: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
