// Made-up reports. Each builder takes rows that say only how they differ from a plain sale.
import { stringify } from "csv-stringify/sync";

const reportOf =
    (plainRow, { above = "", below = "" } = {}) =>
    (...rows) =>
        above +
        stringify(
            rows.map(row => ({ ...plainRow, ...row })),
            { header: true },
        ) +
        below;

export const ebayOrders = reportOf(
    {
        "Sales Record Number": "71",
        "Order Number": "11-111",
        "Buyer Name": "Made-up Buyer",
        "Buyer Address 1": "9 Made-up Lane",
        "Item Title": "Stanley No. 4 Hand Plane",
        Quantity: "1",
        "Sold For": "$40.00",
        "Shipping And Handling": "$10.00",
        "Sale Date": "Mar-04-26",
        "Paid On Date": "Mar-04-26",
    },
    {
        above: "\ufeff,,,,,,,,,\n",
        below: "\n1,record(s) downloaded,\nSeller ID : made_up",
    },
);

export const ebayTransactions = reportOf(
    {
        "Transaction creation date": "Mar 4, 2026",
        Type: "Order",
        "Order number": "11-111",
        "Buyer name": "Made-up Buyer",
        "Item title": "Stanley No. 4 Hand Plane",
        "Item subtotal": "40",
        "Shipping and handling": "10",
        "Final Value Fee - fixed": "-0.4",
        "Final Value Fee - variable": "-6.1",
        "Gross transaction amount": "50",
        "Transaction currency": "USD",
        "Reference ID": "--",
    },
    { above: "--,--,--\nNotes\n\nTransaction report\nSeller,made_up\n" },
);

/** A row of eBay's transaction report that is not an order. */
export const ebayMovement = (type, gross, others) => ({
    Type: type,
    "Item title": "--",
    "Item subtotal": "--",
    "Shipping and handling": "--",
    "Final Value Fee - fixed": "--",
    "Final Value Fee - variable": "--",
    "Gross transaction amount": gross,
    ...others,
});

export const poshmark = reportOf(
    {
        "Listing Date": "02/01/2026",
        "Order Date": "03/04/2026",
        "Order Id": "b01",
        "Listing Title": "Madewell Transport Leather Tote",
        Category: "Bags",
        "Cost Price": "",
        "Order Price": "$50.00",
        "Seller Shipping Discount": "$0.00",
        "Upgraded Shipping Label Fee": "$0.00",
        "Net Earnings": "$40.00",
        "Buyer Username": "Made-up Buyer",
    },
    { above: 'Sales Report\n"** Order price, less fees, is earnings."\n""\n' },
);

export const mercari = reportOf({
    "Item Id": "m01",
    "Sold Date": "03/04/2026",
    "Canceled Date": "",
    "Item Title": "Polly Pocket Beach House",
    "Order Status": "Completed",
    "Item Price": "30.00",
    "Buyer Shipping Fee": "6.99",
    "Seller Shipping Fee": "0.00",
    "Mercari Selling Fee": "3.00",
    "Shipping Adjustment Fee": "0.00",
    "Penalty Fee": "0.00",
    "Payment Processing Fee Charged to Buyer": "1.10",
});

export const depop = reportOf({
    "Date of sale": "03/04/2026",
    "Time of sale": "9:15 PM",
    Buyer: "Made-up Buyer",
    Description: "Carhartt chore coat\nSize L\n#workwear",
    "Item price": "$60.00",
    "Buyer shipping cost": "$8.00",
    "USPS Cost": "$0.00",
    "Depop Payments fee": "$2.40",
    "Boosting fee": '="-"',
    "Refunded to buyer amount": "N/A",
    "Fees refunded to seller": "N/A",
});

export const etsy = reportOf({
    "Sale Date": "03/04/26",
    "Item Name": "Teak Salad Bowl",
    Buyer: "Made-up Buyer",
    "Discount Amount": "0",
    "Shipping Discount": "0",
    "Order Shipping": "0",
    "Item Total": "30",
    Currency: "USD",
    "Listing ID": "501",
    "Date Paid": "03/04/2026",
    "Order ID": "901",
});

export const vendoo = reportOf({
    Title: "Madewell Transport Leather Tote",
    Price: "65",
    Status: "Sold",
    "Listed Date": "2026-02-01",
    "Sold Date": "2026-03-04",
    "Listing Platforms": "eBay, Poshmark",
    "Sold Platform": "Poshmark",
    "Price Sold": "50",
    "Cost of Goods": "8.5",
    "Marketplace Fees": "10",
    "Shipping Expenses": "0",
});

export const sheet = (...lines) => lines.join("\n");
