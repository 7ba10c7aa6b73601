// Edits as the phone's `saveTogether` and the server's `applyOrRefuse` take them.
export const addition = (kind, recordId, fields) => ({
    kind,
    action: "add",
    recordId,
    fields,
});

export const change = (kind, recordId, fields) => ({
    kind,
    action: "change",
    recordId,
    fields,
});

export const deletion = (kind, recordId) => ({
    kind,
    action: "delete",
    recordId,
});
