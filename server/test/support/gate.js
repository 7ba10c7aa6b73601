/** Holds up whatever awaits `opened` until the test calls `open()`. */
export function closedGate() {
    let open;
    const opened = new Promise(resolve => (open = resolve));
    return { opened, open };
}
