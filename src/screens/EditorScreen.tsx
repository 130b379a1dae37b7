import type { ReactElement } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { TextField } from '../components/common/TextField';
import { DateField } from '../components/editor/DateField';
import { MoreOptions } from '../components/editor/MoreOptions';
import { PhotoField } from '../components/editor/PhotoField';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import { useDDayForm } from '../hooks/useDDayForm';
import { useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll';
import { usePhotoPicking } from '../hooks/usePhotoPicking';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../types/navigation';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslator();
  const form = useDDayForm(route.params);
  const { isPicking, pickPhoto } = usePhotoPicking(form, route.params);
  const { scrollViewProps, fieldProps } = useFocusedFieldScroll();
  const { draft, changeDraft } = form;
  const titleError =
    draft.title.trim() === ''
      ? t('editor.nameRequired')
      : t('editor.tooLong', { limit: MAX_TITLE_LENGTH });

  return (
    <Screen
      title={t(form.isNew ? 'editor.newTitle' : 'editor.editTitle')}
      onCancel={navigation.goBack}
      headerActions={
        <ActionButton
          isInHeader
          label={t('actions.save')}
          isDisabled={!form.isValid || isPicking}
          onPress={form.saveAndClose}
        />
      }
    >
      <ScrollContent {...scrollViewProps}>
        <TextField
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoFocus={form.isNew && !route.params.restoredDraft}
          enterKeyHint="done"
          value={draft.title}
          onChangeText={(title) => changeDraft({ title })}
          errorMessage={form.hasError('title') ? titleError : null}
        />
        <DateField form={form} />
        <Section title={t('photo.title')}>
          <PhotoField form={form} isPicking={isPicking} onPick={pickPhoto} />
        </Section>
        <TextField
          {...fieldProps}
          label={t('editor.note')}
          placeholder={t('editor.notePlaceholder')}
          multiline
          value={draft.note}
          onChangeText={(note) => changeDraft({ note })}
          errorMessage={
            form.hasError('note') ? t('editor.tooLong', { limit: MAX_NOTE_LENGTH }) : null
          }
        />
        <MoreOptions form={form} />
      </ScrollContent>
    </Screen>
  );
}
