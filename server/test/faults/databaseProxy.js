import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** Another `url` for `server`'s database, at which it can go away and come back as in a restart. */
export async function startDatabaseProxy(t, server) {
    const database = new URL(server.settings.DATABASE_URL);
    const sockets = new Set();
    const proxy = createServer(socket => {
        sockets.add(socket);
        const upstream = connect(database.port || 5432, database.hostname);
        pipeline(socket, upstream, socket, () => sockets.delete(socket));
    });

    const listen = port => once(proxy.listen(port, "127.0.0.1"), "listening");
    function goAway() {
        proxy.close();
        for (const socket of sockets) socket.destroy();
    }

    await listen(0);
    t.after(goAway);
    const url = new URL(database);
    url.host = `127.0.0.1:${proxy.address().port}`;
    return { url: url.href, goAway, comeBack: () => listen(url.port) };
}
