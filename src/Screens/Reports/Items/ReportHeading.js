import { StyleSheet } from 'react-native';
import { ListRow } from '../../../Components/ListRow';
import { useCaseSummary } from '../../../Hooks/submissions';
import {
  getSubmissionAppearance,
  getSubmissionTitle,
} from '../../../Utils/submissions';

/** The category and case of a report, as the first row of a Card. */
export const ReportHeading = ({ category, caseNumber }) => (
  <ListRow
    {...getSubmissionAppearance({ category })}
    title={getSubmissionTitle({ category })}
    subtitle={useCaseSummary(caseNumber)}
    style={styles.row}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
