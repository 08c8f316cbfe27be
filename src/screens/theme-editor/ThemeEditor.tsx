import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Theme } from '../../domain/theme/theme';
import { COLOR_FIELDS, type ColorField, type ThemeDraft } from '../../domain/theme/themeDraft';
import { strings } from '../../localization/strings';
import { ColorsSection } from './colors/ColorsSection';
import { DiscardDialog } from './DiscardDialog';
import { useDraftEditor } from './DraftProvider';
import { EditorLayout } from './EditorLayout';
import { FontSection } from './FontSection';
import { KeysSection } from './KeysSection';
import { NameField } from './NameField';
import { useSaveTheme } from './useSaveTheme';

const SECTIONS = ['colors', 'keys', 'font'] as const;
const SEGMENTS = SECTIONS.map(value => ({ value, label: strings.editor.sections[value] }));

/** A request to focus an invalid field. Each blocked Save creates a new object. */
export interface FocusRequest {
  field: 'name' | ColorField;
}

export function ThemeEditor({ editedTheme }: { editedTheme: Theme | undefined }): ReactElement {
  const navigation = useNavigation();
  const { form } = useDraftEditor();
  const { saveDraft, getStatus } = useSaveTheme(editedTheme);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('colors');
  const [colorField, setColorField] = useState<ColorField>('keyColor');
  const [focusRequest, setFocusRequest] = useState<FocusRequest>();

  function revealInvalidField(errors: FieldErrors<ThemeDraft>): void {
    const invalidColorField = COLOR_FIELDS.find(field => errors.invalidHexTexts?.[field]);
    if (invalidColorField) {
      setSection('colors');
      setColorField(invalidColorField);
    }
    setFocusRequest({ field: invalidColorField ?? 'name' });
  }

  const submitForm = form.handleSubmit(draft => {
    Keyboard.dismiss();
    return saveDraft(draft);
  }, revealInvalidField);

  return (
    <Screen>
      <NavigationHeader
        title={editedTheme ? strings.editor.editTitle : strings.editor.newTitle}
        leading={
          <Button
            compact
            variant="plain"
            label={strings.common.cancel}
            onPress={() => navigation.goBack()}
          />
        }
        trailing={
          <Button
            compact
            label={strings.editor.save}
            onPress={() => {
              submitForm();
            }}
          />
        }
      />
      <EditorLayout>
        <NameField focusRequest={focusRequest} />
        <SegmentedControl
          surface="card"
          label={strings.editor.sectionsLabel}
          segments={SEGMENTS}
          value={section}
          onChange={nextSection => {
            Keyboard.dismiss();
            setFocusRequest(undefined);
            setSection(nextSection);
          }}
        />
        {section === 'colors' && (
          <ColorsSection
            field={colorField}
            focusRequest={focusRequest}
            onSelectField={nextField => {
              setFocusRequest(undefined);
              setColorField(nextField);
            }}
          />
        )}
        {section === 'keys' && <KeysSection />}
        {section === 'font' && <FontSection />}
      </EditorLayout>
      <DiscardDialog getSaveStatus={getStatus} />
    </Screen>
  );
}
