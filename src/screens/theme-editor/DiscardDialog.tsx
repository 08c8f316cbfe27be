import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { strings } from '../../localization/strings';
import { useDraftEditor } from './DraftProvider';
import type { SaveStatus } from './useSaveTheme';

/** Asks before Cancel, Android back or the swipe gesture removes a changed draft. */
export function DiscardDialog({ getSaveStatus }: { getSaveStatus(): SaveStatus }): ReactElement {
  const navigation = useNavigation();
  const { hasChanges } = useDraftEditor();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        Keyboard.dismiss();
        if (getSaveStatus() === 'saving') {
          event.preventDefault();
        } else if (getSaveStatus() === 'unsaved' && hasChanges()) {
          event.preventDefault();
          setPendingAction(event.data.action);
        }
      }),
    [navigation, getSaveStatus, hasChanges],
  );

  function discardChanges(): void {
    setPendingAction(undefined);
    if (pendingAction) {
      // React Navigation does not emit beforeRemove again for an action that it has reported.
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <ConfirmDialog
      visible={pendingAction !== undefined}
      title={strings.editor.discardTitle}
      message={strings.editor.discardMessage}
      confirmLabel={strings.editor.discard}
      cancelLabel={strings.editor.keepEditing}
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(undefined)}
    />
  );
}
