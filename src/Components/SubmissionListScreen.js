import { useNavigation } from '@react-navigation/native';
import { useCaseSummary } from '../Hooks/submissions';
import { AppButton } from './AppButton';
import { PagedList } from './Screen/PagedList';
import { Screen } from './Screen/Screen';
import { SectionTitle } from './SectionTitle';
import { SubmissionRow } from './SubmissionRow';

const CaseTitle = ({ caseNumber }) => (
  <SectionTitle>{useCaseSummary(caseNumber)}</SectionTitle>
);

const renderItem = ({ item }) => <SubmissionRow submission={item} />;

/**
 * A list of uploads or change reports, with a button that starts another.
 *
 * @param {object} props
 * @param {string} [props.caseNumber] The case to which query is limited.
 * @param {{route: string, title: string, icon: string}} props.createAction
 */
export const SubmissionListScreen = ({
  title,
  query,
  caseNumber,
  createAction,
  emptyState,
}) => {
  const navigation = useNavigation();
  const openCreateRoute = () => {
    if (navigation.getState().routes.at(-2)?.name === createAction.route) {
      navigation.goBack();
    } else {
      navigation.navigate(createAction.route, { caseNumber });
    }
  };
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <AppButton
          title={createAction.title}
          icon={createAction.icon}
          onPress={openCreateRoute}
        />
      }
    >
      <PagedList
        query={query}
        header={caseNumber && <CaseTitle caseNumber={caseNumber} />}
        renderItem={renderItem}
        emptyState={emptyState}
      />
    </Screen>
  );
};
