import { AppText } from './AppText';
import { RowCard } from './Card';
import { Column } from './Layout';

/** A RowCard under a heading that matches the labels of a form's fields. */
export const LabeledCard = ({ label, children }) => (
  <Column gap="sm">
    <AppText variant="label" isHeading>
      {label}
    </AppText>
    <RowCard>{children}</RowCard>
  </Column>
);
