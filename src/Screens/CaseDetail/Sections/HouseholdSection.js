import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { RowCard } from '../../../Components/Card';
import { IconCircle } from '../../../Components/IconCircle';
import { ListRow } from '../../../Components/ListRow';
import { SectionTitle } from '../../../Components/SectionTitle';

const MemberRow = ({
  member: { firstName, lastInitial, relationship, isUser, onCase },
}) => {
  const { t } = useTranslation();
  // The agency may name a relationship that the app does not know.
  const relation = isUser
    ? t('caseDetail.you')
    : t([`relationships.${relationship}`, 'caseDetail.member']);
  return (
    <ListRow
      leading={
        <IconCircle>
          <AppText variant="bodyStrong" color="primary">
            {firstName.charAt(0) + lastInitial}
          </AppText>
        </IconCircle>
      }
      title={`${firstName} ${lastInitial}.`}
      subtitle={`${relation} · ${onCase ? t('caseDetail.onCase') : t('caseDetail.notOnCase')}`}
    />
  );
};

export const HouseholdSection = ({ members }) => {
  const { t } = useTranslation();
  return (
    members.length > 0 && (
      <>
        <SectionTitle>{t('caseDetail.household')}</SectionTitle>
        <RowCard>
          {members.map(member => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowCard>
      </>
    )
  );
};
