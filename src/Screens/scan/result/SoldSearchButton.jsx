import { Linking } from "react-native";
import Button from "../../../Components/Button";

const EBAY_SITES = {
    AUD: "com.au",
    CAD: "ca",
    CHF: "ch",
    EUR: "de",
    GBP: "co.uk",
    PLN: "pl",
};

function soldSearchUrl(title, currency) {
    const site = EBAY_SITES[currency] ?? "com";
    return `https://www.ebay.${site}/sch/i.html?_nkw=${encodeURIComponent(title)}&LH_Sold=1&LH_Complete=1`;
}

/** Opens eBay's sold listings for a title, on the site that uses the currency. */
const SoldSearchButton = ({ title, currency, ...button }) => (
    <Button
        label="Search sold on eBay"
        icon="external-link"
        onPress={() => Linking.openURL(soldSearchUrl(title, currency))}
        {...button}
    />
);

export default SoldSearchButton;
