import { addDays, monthOf, monthText } from "@tagworth/rules/dates";
import { fireEvent, render, screen } from "@testing-library/react-native";
import PortfolioChart from "../../src/Screens/analytics/PortfolioChart";
import { sellerWith } from "../inventory/steps";
import { A_MONTH_AGO, figure, openAnalytics, saleMaking } from "./steps";

const WIDTH = 300;

/** Draws one value a day from January 1, 2027. */
function draw(values) {
    const points = values.map((portfolioValue, day) => ({
        date: addDays("2027-01-01", day),
        portfolioValue,
    }));
    render(
        <PortfolioChart
            points={points}
            currency="USD"
            today={points.at(-1).date}
        />,
    );
    fireEvent(screen.getByRole("img"), "layout", {
        nativeEvent: { layout: { width: WIDTH } },
    });
}

const touch = (event, locationX) =>
    fireEvent(screen.getByRole("img"), event, { nativeEvent: { locationX } });

const labelsLike = pattern =>
    screen
        .getAllByText(pattern, { includeHiddenElements: true })
        .map(label => label.props.children);

test("a screen reader hears the start, the end, the high and the low", () => {
    draw([20_00, 90_00, 10_00, 40_00]);
    expect(screen.getByRole("img")).toHaveAccessibleName(
        "Portfolio value: from $20.00 on Jan 1 to $40.00 on Jan 4. Highest $90.00 on Jan 2, lowest $10.00 on Jan 3.",
    );
});

test("a touch shows the value of the nearest day", () => {
    draw([20_00, 90_00, 40_00]);
    touch("responderGrant", WIDTH * 0.6);
    expect(screen.getByLabelText("Jan 2: $90.00")).toBeVisible();
});

test("a drag past the edge stays on the first day", () => {
    draw([20_00, 90_00, 40_00]);
    touch("responderMove", -WIDTH);
    expect(screen.getByLabelText("Jan 1: $20.00")).toBeVisible();
});

test("a scroll that starts on the chart picks no day", () => {
    draw([20_00, 90_00, 40_00]);
    touch("responderGrant", 0);
    touch("responderTerminate");
    expect(screen.getByLabelText("Today: $40.00")).toBeVisible();
});

test("the value axis runs in round steps from above the highest day to zero", () => {
    draw([20_00, 1310_00]);
    expect(labelsLike(/^\$(\d+|[\d.]+k)$/)).toEqual([
        "$1.5k",
        "$1k",
        "$500",
        "$0",
    ]);
});

test("a flat line at zero still has a value axis", () => {
    draw([0, 0, 0]);
    expect(labelsLike(/^\$\d+$/)).toEqual(["$10", "$5", "$0"]);
});

test("one point has one date label", () => {
    draw([20_00]);
    expect(labelsLike(/^Jan/)).toEqual(["Jan 1"]);
});

test("three years are labelled by month and year", () => {
    draw(Array(1096).fill(20_00));
    expect(labelsLike(/ 20\d\d$/)).toEqual([
        "Jan 2027",
        "Jul 2028",
        "Dec 2029",
    ]);
});

test("a period with no points says so", async () => {
    await openAnalytics(await sellerWith({ currency: "EUR" }));
    expect(await screen.findByText("Nothing to chart")).toBeVisible();
});

test("a touch on the chart of months reads that month's profit", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00),
            saleMaking(-7_00, { soldDate: A_MONTH_AGO }),
        ),
    );
    const chart = await screen.findByRole("img", { name: /^Profit by month/ });
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 120 } } });
    fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 105 } });

    expect(
        await figure(`${monthText(monthOf(A_MONTH_AGO))}: −$7.00`),
    ).toBeVisible();
});
