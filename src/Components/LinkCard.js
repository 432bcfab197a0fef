import { useTheme } from '@rneui/themed';
import { AppText } from './AppText';
import { RowCard } from './Card';
import { ListRow } from './ListRow';

/** A card of one ListRow whose action is named by linkTitle: at its end, or below it in large text. */
export const LinkCard = ({ linkTitle, ...rowProps }) => {
  const { isLargeText } = useTheme().theme;
  const link = (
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
