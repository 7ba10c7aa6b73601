import {
    fireEvent,
    render,
    screen,
    userEvent,
} from "@testing-library/react-native";
import App from "../../src/App";
import { createSessionStore } from "../../src/stores/session";
import { codeMailedTo } from "./backend";
import { createDevice } from "./device";

/** Opens the whole app: on Home for `user`, or on sign-in without one. `overrides` replace services. */
export async function openApp(user, overrides) {
    const services = { ...createDevice(), ...overrides };
    if (user) await createSessionStore(services).getState().begin(user.session);

    async function launch() {
        render(<App services={services} />);
        await screen.findByRole("heading", { name: "Tagworth" });
    }

    await launch();
    return {
        ...services,
        /** Quits and opens the app again, with what it stored. */
        restart() {
            screen.unmount();
            return launch();
        },
    };
}

/** Waits for a control and taps it. Of two with one name, the later lies on top. */
export async function tap(name, role = "button") {
    const controls = await screen.findAllByRole(role, {
        name,
        disabled: false,
    });
    await userEvent.press(controls.at(-1));
}

/** Waits for a field and replaces its text. */
export async function type(label, text) {
    const fields = await screen.findAllByLabelText(label);
    fireEvent.changeText(fields.at(-1), text);
}

export async function signInByCode(email) {
    await type("Email", email);
    await tap("Email me a code");
    await screen.findByText("Check your email");
    await type("Sign-in code", await codeMailedTo(email));
}
