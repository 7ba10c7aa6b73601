import { useState } from "react";
import ChooseFile from "./ChooseFile";
import ImportDone from "./ImportDone";
import ImportPreview from "./ImportPreview";

const ImportScreen = () => {
    const [file, setFile] = useState(null);
    const [saved, setSaved] = useState(null);
    const startOver = () => {
        setFile(null);
        setSaved(null);
    };

    if (!file) return <ChooseFile onPicked={setFile} />;
    if (saved) return <ImportDone summary={saved} onStartOver={startOver} />;
    return (
        <ImportPreview file={file} onSaved={setSaved} onStartOver={startOver} />
    );
};

export default ImportScreen;
