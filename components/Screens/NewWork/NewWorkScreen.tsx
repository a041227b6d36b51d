import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasErrors} from '../../../lib/Domain/validation';
import type {NewWorkInput} from '../../../lib/Domain/workEditing';
import {layout} from '../../../styles/layout';
import {AppText, Caption} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {FormHeader} from '../../Common/Header';
import {Screen} from '../../Common/Screen';
import {WorkBasicsSection} from '../../Forms/WorkBasicsSection';
import {WorkDatesSection} from '../../Forms/WorkDatesSection';
import {isWorkFormValid, validateWorkForm} from '../../Forms/workForm';
import {useServices} from '../../Hooks/useRuntime';
import {useToday} from '../../Hooks/useStoreState';
import type {ScreenProps} from '../../App/routes';
import {PageIndicator} from './PageIndicator';
import {PlanPage} from './PlanPage';
import {useWizardForm} from './useWizardForm';

const PAGES = ['basics', 'dates', 'plan'] as const;

export const NewWorkScreen: FC<ScreenProps<'NewWork'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {createWork} = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex];
  const showPreviousPage =
    pageIndex > 0 ? (): void => setPageIndex(pageIndex - 1) : undefined;
  const {form, changeValues, selectTemplate} = useWizardForm(showPreviousPage);
  const {values} = form;
  const {submissionDate} = values;
  const errors = validateWorkForm(values, useToday(), null);
  const input: NewWorkInput | null =
    submissionDate && isWorkFormValid(errors)
      ? {...values, submissionDate}
      : null;
  const canContinue = {
    basics: !errors.title,
    dates: submissionDate !== null && !hasErrors(errors.dates),
    plan: input !== null,
  }[page];

  const handleContinue = (): void => {
    if (page !== 'plan') {
      setPageIndex(pageIndex + 1);
    } else if (input) {
      form.submit({
        save: () => createWork(input),
        onSaved: work =>
          navigation.replace('WorkDetail', {workId: work.id, isNew: true}),
      });
    }
  };

  const sectionProps = {values, errors, onChange: changeValues};
  return (
    <Screen
      // Each page starts scrolled to the top.
      key={page}
      header={
        <>
          <FormHeader title={t('newWork.title')} onCancel={form.cancel} />
          <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
        </>
      }
      footer={
        <View style={layout.row}>
          {showPreviousPage && (
            <Button
              label={t('common.back')}
              variant="secondary"
              onPress={showPreviousPage}
            />
          )}
          <Button
            label={t(page === 'plan' ? 'newWork.create' : 'newWork.next')}
            disabled={!canContinue}
            isBusy={form.isSaving}
            onPress={handleContinue}
            style={layout.fill}
          />
        </View>
      }>
      <View>
        <Caption>
          {t('newWork.pageNumber', {
            number: pageIndex + 1,
            total: PAGES.length,
          })}
        </Caption>
        <AppText variant="title" color="heading" role="heading">
          {t(`newWork.${page}`)}
        </AppText>
      </View>
      {page === 'basics' && <WorkBasicsSection {...sectionProps} />}
      {page === 'dates' && <WorkDatesSection {...sectionProps} />}
      {page === 'plan' && (
        <PlanPage
          {...sectionProps}
          input={input}
          templateId={values.templateId}
          onSelectTemplate={selectTemplate}
        />
      )}
    </Screen>
  );
};
