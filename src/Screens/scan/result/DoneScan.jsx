import { useNavigation } from "@react-navigation/native";
import { titleBesideGuessSchema, titleSchema } from "@tagworth/rules/scans";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import Card from "../../../Components/Card";
import IconButton from "../../../Components/IconButton";
import Notice from "../../../Components/Notice";
import Screen from "../../../Components/Screen";
import { useScanEdits } from "../../../stores/scans";
import { askingPriceError } from "../askingPriceError";
import TitleSheet from "../TitleSheet";
import { useJudgement } from "../useJudgement";
import AddSaleSheet from "./AddSaleSheet";
import Candidates from "./Candidates";
import GuessCheck from "./GuessCheck";
import Identity from "./Identity";
import NoSales from "./NoSales";
import ResultActions from "./ResultActions";
import RetitleNotice from "./RetitleNotice";
import SoldComps from "./SoldComps";
import { useRetitle } from "./useRetitle";
import ValueRange from "./ValueRange";
import VerdictCard from "./VerdictCard";

function correctionHint({ correctionsLeft }) {
    return correctionsLeft > 0
        ? `${countText(correctionsLeft, "free correction")} left for this scan.`
        : "Searching again uses another scan.";
}

/** `compsPlaceholder` shows until the comps have loaded; the figures come with the list of scans. */
const DoneScan = ({ scan: savedScan, compsPlaceholder }) => {
    const navigation = useNavigation();
    const edits = useScanEdits(savedScan);
    const retitle = useRetitle(savedScan.id);
    const [typedPrice, setTypedPrice] = useState();
    const [sheet, setSheet] = useState(null);

    const askingPrice =
        typedPrice === undefined ? savedScan.askingPrice : typedPrice;
    const priceError = askingPriceError(askingPrice);
    const scan = { ...savedScan, askingPrice: priceError ? null : askingPrice };
    const judgement = useJudgement(scan);
    const { figures } = judgement;
    const offersOthers =
        !scan.isGuess && scan.candidates.length > 0 && scan.correctionsLeft > 0;

    const editTitle = () => setSheet("title");
    const addSale = scan.isGuess ? null : () => setSheet("sale");
    const closeSheet = () => setSheet(null);
    const changePrice = typed => {
        setTypedPrice(typed);
        // On the way to an unclear "1.299" the field held 1.29, which must not stay saved.
        edits.setAskingPrice(askingPriceError(typed) ? null : typed);
    };

    return (
        <Screen
            title="Scan result"
            trailing={
                <IconButton
                    icon="camera"
                    label="Scan another"
                    color="inverse"
                    onPress={() => navigation.replace("Camera")}
                />
            }
            footer={<ResultActions scan={scan} judgement={judgement} />}
        >
            <Identity
                scan={scan}
                compCount={figures.compCount}
                onEditTitle={editTitle}
            />
            {scan.isGuess ? (
                <GuessCheck
                    scan={scan}
                    retitle={retitle}
                    onEditTitle={editTitle}
                />
            ) : (
                <RetitleNotice retitle={retitle} />
            )}
            {figures.compCount === 0 ? (
                <NoSales
                    scan={scan}
                    judgement={judgement}
                    onEditTitle={editTitle}
                    onAddSale={addSale}
                />
            ) : (
                <>
                    <VerdictCard
                        judgement={judgement}
                        currency={scan.currency}
                        price={{
                            value: askingPrice,
                            error: priceError,
                            onChange: changePrice,
                        }}
                        onPlatform={edits.setPlatform}
                    />
                    {figures.variesWidely && (
                        <Notice
                            tone="caution"
                            message="Prices vary widely. Check which sales match your item's model and condition."
                        />
                    )}
                    <ValueRange
                        figures={figures}
                        comps={scan.comps}
                        currency={scan.currency}
                    />
                </>
            )}
            {offersOthers && (
                <Candidates
                    heading="Or is it one of these?"
                    hint={correctionHint(scan)}
                    titles={scan.candidates}
                    retitle={retitle}
                />
            )}
            {!scan.comps && <Card title="Sold comps">{compsPlaceholder}</Card>}
            {scan.comps?.length > 0 && (
                <SoldComps scan={scan} onAddSale={addSale} />
            )}

            <TitleSheet
                visible={sheet === "title"}
                startingTitle={scan.title}
                schema={
                    scan.isGuess
                        ? titleBesideGuessSchema(scan.title)
                        : titleSchema
                }
                hint={correctionHint(scan)}
                onSearch={retitle.search}
                onClose={closeSheet}
            />
            <AddSaleSheet
                visible={sheet === "sale"}
                scan={scan}
                onClose={closeSheet}
            />
        </Screen>
    );
};

export default DoneScan;
