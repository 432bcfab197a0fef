import { makeStyles, Skeleton } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Column, Row } from '../Layout';

export const LoadingState = ({ cardCount = 3 }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} aria-hidden>
          <Row>
            <Skeleton
              animation="none"
              circle
              width={44}
              height={44}
              style={styles.shape}
            />
            <Column gap="sm" isFlexible>
              <Skeleton
                animation="none"
                width="70%"
                height={16}
                style={styles.shape}
              />
              <Skeleton
                animation="none"
                width="45%"
                height={12}
                style={styles.shape}
              />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  shape: { backgroundColor: colors.divider, borderRadius: radius.pill },
}));
