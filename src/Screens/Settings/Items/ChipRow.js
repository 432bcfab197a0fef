import { makeStyles } from '@rneui/themed';
import { Row } from '../../../Components/Layout';

/** StatusChips under the text of a ListRow. */
export const ChipRow = ({ children }) => (
  <Row gap="sm" isWrapping style={useStyles().row}>
    {children}
  </Row>
);

const useStyles = makeStyles(({ spacing }) => ({
  row: { marginTop: spacing.xs },
}));
