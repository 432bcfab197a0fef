import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '../../../Components/AppText';
import { RadioField } from '../../../Components/Form/ChoiceFields';
import { FormScreen } from '../../../Components/Screen/FormScreen';
import { useValidatedForm } from '../../../Hooks/forms';
import { requiredChoiceSchema } from '../../../Utils/inputSchemas';

// Fields are indexed, because an agency's question id may contain a dot, which would nest the field.
const answersSchema = v.object({
  choiceIds: v.array(requiredChoiceSchema),
});

export const QuestionsStep = ({ questions, onSubmit, ...screenProps }) => {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: answersSchema,
    defaultValues: { choiceIds: questions.map(() => '') },
    onSubmit: ({ choiceIds }) =>
      onSubmit(
        Object.fromEntries(
          questions.map((question, index) => [question.id, choiceIds[index]]),
        ),
      ),
  });
  return (
    <FormScreen form={form} submitTitle={t('upgrade.submit')} {...screenProps}>
      <AppText color="secondaryText">
        {t('upgrade.questionsIntroduction')}
      </AppText>
      {questions.map((question, index) => (
        <RadioField
          key={question.id}
          name={`choiceIds.${index}`}
          label={question.text}
          options={question.choices.map(({ id, text }) => ({
            value: id,
            label: text,
          }))}
        />
      ))}
    </FormScreen>
  );
};
