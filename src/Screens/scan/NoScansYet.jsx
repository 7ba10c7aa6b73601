import EmptyState from "../../Components/EmptyState";

const NoScansYet = ({ children }) => (
    <EmptyState
        icon="camera"
        title="Scan your first item"
        message="Photograph a label, box or barcode to see what it sells for and what to pay."
    >
        {children}
    </EmptyState>
);

export default NoScansYet;
