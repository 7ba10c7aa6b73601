import { fireEvent, render, screen } from "@testing-library/react-native";
import { useRef, useState } from "react";
import CodeInput from "../../src/Screens/signIn/CodeInput";

const Field = ({ onFilled }) => {
    const input = useRef(null);
    const [code, setCode] = useState("");
    return (
        <CodeInput
            ref={input}
            code={code}
            onChange={setCode}
            onFilled={onFilled}
        />
    );
};

/** Types or pastes each text at the field's end, cut to its limit as a phone would. Gives the codes sent. */
function codesSentAfter(...texts) {
    const sent = [];
    render(<Field onFilled={code => sent.push(code)} />);
    for (const text of texts) {
        const field = screen.getByLabelText("Sign-in code");
        const { value, maxLength } = field.props;
        fireEvent.changeText(field, (value + text).slice(0, maxLength));
    }
    return sent;
}

test("a code typed a digit at a time is sent once it is whole", () => {
    expect(codesSentAfter(..."012345")).toEqual(["012345"]);
});

test.each([
    " 012345",
    "012345\n",
    "012 345",
    "9:41 Enter 012345 in Tagworth. It works for 10 minutes.",
])("pasting %j sends the whole code", pasted => {
    expect(codesSentAfter(pasted)).toEqual(["012345"]);
});

test("a pasted code replaces the digits typed before it", () => {
    expect(codesSentAfter("9", "9", "012345")).toEqual(["012345"]);
});

test("a seventh digit does not send the code again", () => {
    expect(codesSentAfter("012345", "6")).toEqual(["012345"]);
});
