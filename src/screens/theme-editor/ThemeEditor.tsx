import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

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
import type { FocusRequest } from './useTextField';

const SECTIONS = ['colors', 'keys', 'font'] as const;
type Section = (typeof SECTIONS)[number];

/** A screen of at least this width and height shows every section at once. */
const MIN_TABLET_SIZE = 700;
const SEGMENTS = SECTIONS.map(value => ({ value, label: strings.editor.sections[value] }));

export function ThemeEditor({ editedTheme }: { editedTheme: Theme | undefined }): ReactElement {
  const navigation = useNavigation();
  const { form } = useDraftEditor();
  const { saveDraft, getStatus } = useSaveTheme(editedTheme);
  const [section, setSection] = useState<Section>('colors');
  const [colorField, setColorField] = useState<ColorField>('keyColor');
  const [focusRequest, setFocusRequest] = useState<FocusRequest>();
  const frame = useSafeAreaFrame();
  const isTablet = Math.min(frame.width, frame.height) >= MIN_TABLET_SIZE;
  const visibleSections: readonly Section[] = isTablet ? SECTIONS : [section];

  function selectSection(nextSection: Section): void {
    Keyboard.dismiss();
    setFocusRequest(undefined);
    setSection(nextSection);
  }

  function selectColorField(nextField: ColorField): void {
    setFocusRequest(undefined);
    setColorField(nextField);
  }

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
        {!isTablet && (
          <SegmentedControl
            surface="card"
            label={strings.editor.sectionsLabel}
            segments={SEGMENTS}
            value={section}
            onChange={selectSection}
          />
        )}
        {visibleSections.includes('colors') && (
          <ColorsSection
            field={colorField}
            focusRequest={focusRequest}
            onSelectField={selectColorField}
          />
        )}
        {visibleSections.includes('keys') && <KeysSection />}
        {visibleSections.includes('font') && <FontSection />}
      </EditorLayout>
      <DiscardDialog getSaveStatus={getStatus} />
    </Screen>
  );
}
