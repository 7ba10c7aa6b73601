/** Calls the API over HTTP. A FormData body goes as multipart and any other as JSON. */
export function apiClient(baseUrl, token) {
    async function send(method, path, body, extraHeaders) {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(baseUrl + path, {
            method,
            body: isJson ? JSON.stringify(body) : body,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { "content-type": "application/json" }),
                ...extraHeaders,
            },
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const gotJson = response.headers.get("content-type")?.includes("json");
        return {
            status: response.status,
            headers: response.headers,
            bytes,
            body: gotJson ? JSON.parse(bytes) : bytes.toString(),
        };
    }

    return {
        send,
        get: path => send("GET", path),
        post: (path, body) => send("POST", path, body),
        put: (path, body) => send("PUT", path, body),
        patch: (path, body) => send("PATCH", path, body),
        delete: (path, body) => send("DELETE", path, body),
    };
}
