import Text from "./Text";

/** The title of a part of a screen, which a screen reader can jump to. */
const Heading = props => (
    <Text variant="heading" role="heading" aria-level={2} {...props} />
);

export default Heading;
