import { useTheme } from '@rneui/themed';
import { AppText } from './AppText';
import { RowCard } from './Card';
import { ListRow } from './ListRow';

/** A card of one ListRow. With onPress, linkTitle names the action: at the end of the row, or below it in large text. */
export const LinkCard = ({ linkTitle, ...rowProps }) => {
  const { isLargeText } = useTheme().theme;
  const link = rowProps.onPress && (
    <AppText variant="label" color="primary">
      {linkTitle}
    </AppText>
  );
  return (
    <RowCard>
      <ListRow trailing={!isLargeText && link} {...rowProps}>
        {isLargeText && link}
      </ListRow>
    </RowCard>
  );
};
