import Notice from "./Notice";

const ErrorNotice = ({ error }) =>
    error ? <Notice tone="loss" message={error.message} /> : null;

export default ErrorNotice;
