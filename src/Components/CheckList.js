import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export const CheckList = ({ title, items }) => (
  <Column gap="sm">
    {Boolean(title) && (
      <AppText variant="label" isHeading>
        {title}
      </AppText>
    )}
    {items.map(item => (
      <Row key={item} gap="sm" isTopAligned>
        <AppIcon name="check" color="success" size={22} textVariant="body" />
        <AppText>{item}</AppText>
      </Row>
    ))}
  </Column>
);
