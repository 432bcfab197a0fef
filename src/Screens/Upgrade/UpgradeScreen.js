import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { HelpOptions } from '../../Components/HelpOptions';
import { Screen } from '../../Components/Screen/Screen';
import { Hero } from '../../Components/States/Hero';
import { Stepper } from '../../Components/Stepper';
import { showToast } from '../../Components/Toasts';
import { useValidatedForm } from '../../Hooks/forms';
import { useCompleteUpgrade, useStartUpgrade } from '../../Hooks/upgrade';
import { useBackOverride } from '../../Hooks/useBackOverride';
import { formatRetryTime } from '../../Utils/dates';
import {
  caseNumberSchema,
  dateOfBirthSchema,
  ssnLast4Schema,
} from '../../Utils/inputSchemas';
import { ClaimStep } from './Sections/ClaimStep';
import { QuestionsStep } from './Sections/QuestionsStep';

const claimSchema = v.object({
  caseNumber: caseNumberSchema,
  dateOfBirth: dateOfBirthSchema,
  ssnLast4: ssnLast4Schema,
});

export const UpgradeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const startUpgrade = useStartUpgrade();
  const completeUpgrade = useCompleteUpgrade();
  const [challenge, setChallenge] = useState(null);
  const claimForm = useValidatedForm({
    schema: claimSchema,
    defaultValues: {
      caseNumber: route.params?.caseNumber ?? '',
      dateOfBirth: '',
      ssnLast4: '',
    },
    onSubmit: async claim =>
      setChallenge(await startUpgrade.mutateAsync(claim)),
  });
  const { isSuccess: isUpgraded } = completeUpgrade;
  useBackOverride(challenge !== null && !isUpgraded, () => setChallenge(null));
  useEffect(() => {
    if (isUpgraded) {
      navigation.goBack();
    }
  }, [isUpgraded, navigation]);

  const submitAnswers = async answers => {
    try {
      await completeUpgrade.mutateAsync({
        challengeId: challenge.challengeId,
        answers,
      });
    } catch (error) {
      if (error.isTransient) {
        throw error;
      }
      // The server has ended the challenge, so the user starts again from the first step.
      setChallenge(null);
      claimForm.showError(error);
      return;
    }
    showToast(t('upgrade.done'));
  };

  const lockedUntil = claimForm.submitError?.lockedUntil;
  if (lockedUntil) {
    return (
      <Screen title={t('upgrade.title')}>
        <Hero
          icon="lock-clock"
          tone="warning"
          title={t('upgrade.lockedTitle')}
          message={t('upgrade.lockedMessage', {
            when: formatRetryTime(lockedUntil),
          })}
        />
        <HelpOptions />
      </Screen>
    );
  }
  const screenProps = {
    title: t('upgrade.title'),
    subheader: (
      <Stepper
        steps={[t('upgrade.steps.details'), t('upgrade.steps.questions')]}
        currentIndex={challenge ? 1 : 0}
      />
    ),
  };
  return challenge ? (
    <QuestionsStep
      {...screenProps}
      questions={challenge.questions}
      onSubmit={submitAnswers}
    />
  ) : (
    <ClaimStep {...screenProps} form={claimForm} />
  );
};
