import { isOutOfScans } from "../../Api/failures";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useIsShortScreen } from "../../Components/useIsShortScreen";
import { usePlatforms } from "../../stores/platforms";
import { useKnownScans, useScan, useScanEdits } from "../../stores/scans";
import DiscardButton from "./result/DiscardButton";
import Disclaimer from "./result/Disclaimer";
import DoneScan from "./result/DoneScan";
import FailedScan from "./result/FailedScan";
import PendingScan from "./result/PendingScan";
import QueuedScan from "./result/QueuedScan";
import ResultActions from "./result/ResultActions";
import { useAskingPrice } from "./result/useAskingPrice";
import { useJudge } from "./useJudgement";

function canBeKept({ status, refusal }, judgement) {
    if (status === "queued") return !refusal || isOutOfScans(refusal);
    return status === "pending" || judgement !== null;
}

/** One frame serves every stage of a scan, so that a sheet opened while it waits outlasts its result's arrival. */
const ScanResultScreen = ({ route }) => {
    const { scanId } = route.params;
    const judge = useJudge();
    const platforms = usePlatforms();
    const isShort = useIsShortScreen();
    const queued = useKnownScans().find(
        ({ id, status }) => id === scanId && status === "queued",
    );
    const accepted = useScan(scanId, { enabled: !queued });
    const saved = queued ?? accepted.scan;
    const edits = useScanEdits(saved);
    const price = useAskingPrice(
        saved?.askingPrice ?? null,
        edits.setAskingPrice,
    );

    const notLoaded = ({ error, refetch }) => (
        <NotLoaded error={error} onRetry={refetch} />
    );
    if (!saved)
        return <Screen title="Scan result">{notLoaded(accepted)}</Screen>;

    const scan = { ...saved, askingPrice: price.error ? null : price.value };
    const { status } = scan;
    const judgement = judge(scan);
    const hasActions = canBeKept(scan, judgement);
    const footer = (
        <>
            <ResultActions scan={scan} judgement={judgement} />
            {judgement && !isShort && <Disclaimer />}
        </>
    );

    return (
        <Screen
            title="Scan result"
            trailing={<DiscardButton scan={scan} />}
            footer={hasActions && footer}
        >
            {status === "queued" && <QueuedScan scan={scan} />}
            {status === "pending" && (
                <PendingScan scan={scan} isOverdue={accepted.isOverdue} />
            )}
            {status === "failed" && <FailedScan scan={scan} />}
            {status === "done" && !judgement && notLoaded(platforms)}
            {status === "done" && judgement && (
                <DoneScan
                    scan={scan}
                    judgement={judgement}
                    price={price}
                    compsPlaceholder={notLoaded(accepted)}
                />
            )}
            {judgement && isShort && <Disclaimer />}
        </Screen>
    );
};

export default ScanResultScreen;
