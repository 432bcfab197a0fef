import { makeStyles } from '@rneui/themed';
import { Column } from '../Layout';
import { Hero } from './Hero';

/** A Hero in the middle of the free space. children are its actions. */
export const EmptyState = ({ children, ...heroProps }) => {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.container}>
      <Hero {...heroProps} />
      {children}
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',

    paddingVertical: spacing.xl,
  },
}));
