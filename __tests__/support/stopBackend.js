const { once } = require("node:events");

module.exports = async () => {
    global.backendProcess.disconnect();
    await once(global.backendProcess, "exit");
};
