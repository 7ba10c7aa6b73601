import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import {
    act,
    render,
    screen,
    userEvent,
    waitFor,
} from "@testing-library/react-native";
import AndroidPicker from "../../src/Device/DatePicker.android";
import IosPicker from "../../src/Device/DatePicker.ios";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_ON_MARCH_3 = new Date(2026, 2, 3, 23, 30);

const onPick = jest.fn();
const onCancel = jest.fn();
const props = { value: "2026-03-01", latest: "2026-03-09", onPick, onCancel };

beforeEach(() => jest.clearAllMocks());

describe("on Android", () => {
    const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test("the dialog's dates are on the phone's clock", () => {
        render(<AndroidPicker {...props} />);

        expect(dialog()).toMatchObject({
            value: new Date(2026, 2, 1),
            maximumDate: new Date(2026, 2, 9, 23, 59, 59, 999),
        });
    });

    test("a picked day is given as a calendar date", () => {
        render(<AndroidPicker {...props} />);
        dialog().onValueChange({}, LATE_ON_MARCH_3);

        expect(onPick).toHaveBeenCalledWith("2026-03-03");
    });

    test("dismissing the dialog cancels", () => {
        render(<AndroidPicker {...props} />);
        dialog().onDismiss();

        expect(onCancel).toHaveBeenCalled();
    });

    test("a render of the form behind it does not reset the dialog", () => {
        render(<AndroidPicker {...props} />);
        screen.rerender(<AndroidPicker {...props} onPick={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
});

describe("on iOS", () => {
    const press = name => userEvent.press(screen.getByRole("button", { name }));
    const mark = instant =>
        act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, instant));

    test("Done picks the day that was marked last", async () => {
        render(<IosPicker {...props} />);
        mark(new Date(2026, 1, 1));
        mark(LATE_ON_MARCH_3);
        await press("Done");

        await waitFor(() =>
            expect(onPick.mock.calls).toEqual([["2026-03-03"]]),
        );
    });

    test("the day that the calendar opens on can be picked", async () => {
        render(<IosPicker {...props} />);
        await press("Done");

        await waitFor(() => expect(onPick).toHaveBeenCalledWith("2026-03-01"));
    });

    test("closing the sheet picks nothing", async () => {
        render(<IosPicker {...props} />);
        mark(LATE_ON_MARCH_3);
        await press("Close");

        await waitFor(() => expect(onCancel).toHaveBeenCalled());
        expect(onPick).not.toHaveBeenCalled();
    });
});
