import { useState } from "react";
import ChooseFile from "./ChooseFile";
import ImportDone from "./ImportDone";
import ImportPreview from "./ImportPreview";

const ImportScreen = () => {
    const [file, setFile] = useState(null);
    const [savedCounts, setSavedCounts] = useState(null);
    const startOver = () => {
        setFile(null);
        setSavedCounts(null);
    };

    if (!file) return <ChooseFile onPicked={setFile} />;
    if (savedCounts)
        return <ImportDone counts={savedCounts} onStartOver={startOver} />;
    return (
        <ImportPreview
            file={file}
            onSaved={setSavedCounts}
            onStartOver={startOver}
        />
    );
};

export default ImportScreen;
