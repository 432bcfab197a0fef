import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { ListRow } from '../../../Components/ListRow';
import { useCaseSummary } from '../../../Hooks/submissions';
import {
  getSubmissionAppearance,
  getSubmissionTitle,
} from '../../../Utils/submissions';

/** The category and case of a report, as the first row of a Card. */
export const ReportHeading = ({ category, caseNumber }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ListRow
        {...getSubmissionAppearance({ category })}
        title={getSubmissionTitle({ category })}
        subtitle={useCaseSummary(caseNumber)}
      />
    </View>
  );
};

// The margin cancels the row's own padding, since the card has its own.
const useStyles = makeStyles(({ spacing }) => ({
  container: { marginVertical: -spacing.md },
}));
