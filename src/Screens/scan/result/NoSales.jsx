import { Linking } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Text from "../../../Components/Text";
import VerdictBanner from "./VerdictBanner";

const EBAY_SITES = {
    AUD: "com.au",
    CAD: "ca",
    CHF: "ch",
    EUR: "de",
    GBP: "co.uk",
    PLN: "pl",
};

function soldSearchUrl({ title, currency }) {
    const site = EBAY_SITES[currency] ?? "com";
    return `https://www.ebay.${site}/sch/i.html?_nkw=${encodeURIComponent(title)}&LH_Sold=1&LH_Complete=1`;
}

const NoSales = ({ scan, judgement, onEditTitle, onAddSale }) => (
    <Card>
        <VerdictBanner judgement={judgement} currency={scan.currency} />
        <Text color="muted">
            This PASS comes from missing data, not from a low price. The item
            may still be worth buying.
        </Text>
        <Button
            label="Edit the title"
            icon="edit-2"
            variant="outline"
            onPress={onEditTitle}
        />
        <Button
            label="Search sold on eBay"
            icon="external-link"
            variant="outline"
            onPress={() => Linking.openURL(soldSearchUrl(scan))}
        />
        {onAddSale && (
            <Button
                label="Add a sale you saw"
                icon="plus"
                variant="outline"
                onPress={onAddSale}
            />
        )}
    </Card>
);

export default NoSales;
