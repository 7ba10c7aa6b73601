import { triggerPattern } from "react-native-haptic-feedback";
import { haptics } from "../../src/Device/haptics";

jest.mock("react-native-haptic-feedback", () => ({
    triggerPattern: jest.fn(),
}));

test("the verdicts can be told apart by their number of pulses", () => {
    ["BUY", "WAIT", "PASS"].forEach(haptics.buzz);

    expect(triggerPattern.mock.calls.map(([pulses]) => pulses.length)).toEqual([
        3, 2, 1,
    ]);
});
