// Made-up reports. Each builder takes rows that say only how they differ from a plain sale.
import { stringify } from "csv-stringify/sync";

/** The builder's `of` takes the rows as one array, for more of them than a call can have arguments. */
function reportOf(plainRow, { above = "", below = "" } = {}) {
    const of = rows =>
        above +
        stringify(
            rows.map(row => ({ ...plainRow, ...row })),
            { header: true },
        ) +
        below;
    return Object.assign((...rows) => of(rows), { of });
}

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

export const ebayEarnings = reportOf({
    "Order creation date": "Mar 4, 2026",
    "Order number": "11-111",
    "Item title": "Stanley No. 4 Hand Plane",
    "Item subtotal": "40",
    "Shipping and handling": "10",
    Discount: "--",
    "Gross amount": "50",
    "Final Value Fee - fixed": "-0.4",
    "Final Value Fee - variable": "-6.1",
    "Promoted Listing Standard fee": "-2",
    "Shipping labels": "-8",
    Refunds: "--",
    "Order earnings": "33.5",
    "Your cost": "7",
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

export const etsyStatement = reportOf({
    Date: "March 4, 2026",
    Type: "Fee",
    Title: "Transaction fee: Teak Salad Bowl",
    Info: "Order #901",
    Currency: "USD",
    "Fees & Taxes": "--",
    Net: "-$1.95",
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

export const ebayListings = reportOf({
    "Item number": "2001",
    Title: "Stanley No. 4 Hand Plane",
    "Variation details": "",
    "Custom label (SKU)": "731",
    "Available quantity": "1",
    Currency: "USD",
    "Start price": "45.0",
    "Current price": "45.0",
    "Sold quantity": "0",
    "Start date": "Feb-10-26 08:30:00 PST",
    "Listing site": "US",
});

export const amazon = reportOf(
    {
        "date/time": "Mar 4, 2026 1:05:00 PM PST",
        "settlement id": "501",
        type: "Order",
        "order id": "113-1",
        description: "Label maker",
        marketplace: "amazon.com",
        "product sales": "30",
        "product sales tax": "2.10",
        "shipping credits": "4",
        "promotional rebates": "0",
        "marketplace withheld tax": "-2.10",
        "selling fees": "-5.10",
        "fba fees": "0",
        other: "0",
        total: "28.90",
    },
    { above: '"All amounts in local currency"\n' },
);

/** A row of Amazon's report whose money is all under "other". */
export const amazonMovement = (type, total, others) => ({
    type,
    description: "",
    "product sales": "0",
    "product sales tax": "0",
    "shipping credits": "0",
    "marketplace withheld tax": "0",
    "selling fees": "0",
    other: total,
    total,
    ...others,
});

export const amazonView = reportOf({
    Date: "3/4/2026",
    "Transaction type": "Order Payment",
    "Order ID": "113-1",
    "Product Details": "Label mak...",
    "Total product charges": "30",
    "Total promotional rebates": "0",
    "Amazon fees": "-5.10",
    Other: "4",
    "Total (USD)": "28.90",
});

export const amazonOrders = reportOf({
    "amazon-order-id": "113-1",
    "purchase-date": "2026-03-04T21:05:00+00:00",
    "order-status": "Shipped",
    "ship-service-level": "Standard",
    "product-name": "Label maker",
    currency: "USD",
    "item-price": "32",
    "shipping-price": "4",
    "item-promotion-discount": "2",
});

export const whatnot = reportOf({
    ORDER_PLACED_AT_UTC: "2026-03-04 02:30:00",
    TRANSACTION_COMPLETED_AT_UTC: "2026-03-09 15:00:00",
    TRANSACTION_TYPE: "ORDER_EARNINGS",
    ORDER_ID: "41",
    LISTING_TITLE: "Enamel pin #3",
    COST_OF_GOODS: "2.00",
    BUYER_NAME: "Made-up Buyer",
    TRANSACTION_AMOUNT: "10.30",
    BUYER_PAID: "17.50",
    POST_COUPON_PRICE: "12.00",
    SHIPPING_FEE: "0.00",
    COMMISSION_FEE: "0.96",
    PAYMENT_PROCESSING_FEE: "0.70",
    TAX_ON_COMMISSION_FEE: "0.04",
    LEDGER_TRANSACTION_ID: "61",
});

export const whatnotShow = reportOf({
    order_numeric_id: "41",
    product_name: "Enamel pin #3",
    original_item_price: "12.0",
    placed_at: "2026-03-04 02:30:00.125",
    cancelled_or_failed: "",
});

export const shopGoodwill = reportOf({
    "Order #": "81",
    "Order Date": "3/4/2026",
    Item: "Box of chisels",
    "Item Price": "$20.00",
    "Item End Time": "3/3/2026",
    "Payment Amount": "$33.50",
    Tax: "$1.50",
    "Shipping Price": "$9.00",
    "Handling Price": "$3.00",
});

export const sheet = (...lines) => lines.join("\n");
