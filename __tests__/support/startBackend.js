const { fork } = require("node:child_process");
const { once } = require("node:events");

module.exports = async () => {
    const backend = fork(
        require.resolve("../../dev/testRig/backendProcess.js"),
    );
    const [urls] = await Promise.race([
        once(backend, "message"),
        once(backend, "exit"),
    ]);
    if (!urls?.apiUrl)
        throw new Error("The backend for the screen tests did not start.");

    process.env.TEST_API_URL = urls.apiUrl;
    process.env.TEST_CONTROL_URL = urls.controlUrl;
    global.backendProcess = backend;
};
