export {
    isUnfinished,
    useKnownScans,
    useRecentScans,
    useScan,
    useScanHistory,
} from "./reading";
export {
    useAddPhoto,
    useRemoveSale,
    useSaveSales,
    useSearchAgain,
} from "./serverEdits";
export { useShelf } from "./shelf";
export {
    useDiscardScan,
    useQueuedScans,
    useRetryWhenPaidFor,
    useScanEdits,
    useScanQueue,
} from "./waiting";
