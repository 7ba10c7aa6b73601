import { useState } from "react";
import { useToast } from "../../../Config/contexts";
import { useScanEdits } from "../../../stores/scans";
import TitleSheet from "../TitleSheet";
import AddSalesSheet from "./AddSalesSheet";
import Candidates from "./Candidates";
import Choices from "./Choices";
import EditSaleSheet from "./EditSaleSheet";
import Identity from "./Identity";
import NextStep from "./NextStep";
import NoSales from "./NoSales";
import OwnedCards from "./OwnedCards";
import ProfitBreakdown from "./ProfitBreakdown";
import ResultNotices from "./ResultNotices";
import SalesCard from "./SalesCard";
import SaleTerms from "./SaleTerms";
import { searchNews } from "./searchNews";
import SearchNotice from "./SearchNotice";
import { useSearch } from "./useSearch";
import VerdictCard from "./VerdictCard";

/** `compsPlaceholder` shows until the sales have loaded; the figures come with the list of scans. */
const DoneScan = ({ scan, judgement, price, compsPlaceholder }) => {
    const toast = useToast();
    const edits = useScanEdits(scan);
    const search = useSearch(scan, (found, asked) => {
        const news = searchNews(scan, found, asked);
        if (news) toast(news);
    });
    // A sheet keeps its `title` or `sale` while it slides away.
    const [sheet, setSheet] = useState({});

    const { figures } = judgement;
    const isPriced = figures.compCount > 0;
    const hasSales = isPriced || figures.leftOutCount > 0;

    const editTitle = title => setSheet({ open: "title", title });
    const addSales = () => setSheet({ open: "addSales" });
    const closeSheet = () => setSheet(last => ({ ...last, open: null }));
    const terms = <SaleTerms scan={scan} judgement={judgement} edits={edits} />;

    return (
        <>
            <Identity
                figures={figures}
                scan={scan}
                search={search}
                onEditTitle={() => editTitle(scan.title)}
            />
            <SearchNotice search={search} showsProgress={!hasSales} />
            <ResultNotices
                scan={scan}
                search={search}
                onEditTitle={editTitle}
            />
            {scan.isOwned && isPriced && (
                <OwnedCards
                    scan={scan}
                    judgement={judgement}
                    isSearching={search.isRunning}
                >
                    {terms}
                </OwnedCards>
            )}
            {!scan.isOwned && hasSales && (
                <VerdictCard
                    judgement={judgement}
                    currency={scan.currency}
                    price={price}
                    isSearching={search.isRunning}
                    onPlatform={edits.setPlatform}
                >
                    {isPriced && terms}
                </VerdictCard>
            )}
            {!hasSales && <NoSales scan={scan} onAddSales={addSales} />}
            {scan.choices.length > 0 && <Choices scan={scan} search={search} />}
            {figures.match === "similar" && (
                <NextStep
                    scan={scan}
                    search={search}
                    onEditTitle={() => editTitle(`${scan.title} `)}
                />
            )}
            {hasSales ? (
                <SalesCard
                    scan={scan}
                    figures={figures}
                    search={search}
                    placeholder={compsPlaceholder}
                    onAddSales={addSales}
                    onEditSale={sale => setSheet({ open: "editSale", sale })}
                />
            ) : (
                <Candidates scan={scan} search={search} />
            )}
            {isPriced && !scan.isOwned && (
                <ProfitBreakdown
                    judgement={judgement}
                    askingPrice={scan.askingPrice}
                    currency={scan.currency}
                />
            )}

            <TitleSheet
                visible={sheet.open === "title"}
                startingTitle={sheet.title ?? scan.title}
                hint={search.costText}
                onSearch={search.byTitle}
                onClose={closeSheet}
            />
            <AddSalesSheet
                visible={sheet.open === "addSales"}
                scan={scan}
                onClose={closeSheet}
            />
            <EditSaleSheet
                visible={sheet.open === "editSale"}
                scan={scan}
                sale={sheet.sale}
                onClose={closeSheet}
            />
        </>
    );
};

export default DoneScan;
