import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  useForm,
  useWatch,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';

import { MINIMAL_THEME } from '../../data/builtInThemes';
import type { ThemeStyle } from '../../domain/theme/theme';
import {
  areDraftsEqual,
  findInvalidColorField,
  findNameError,
  type ThemeDraft,
} from '../../domain/theme/themeDraft';

interface DraftEditor {
  form: UseFormReturn<ThemeDraft>;
  /** The name keys of the other custom themes. */
  usedNameKeys: ReadonlySet<string>;
  /** Consecutive changes with the same `stepId` are one undo step, until `endStep` is called. */
  change(createNextDraft: (draft: ThemeDraft) => ThemeDraft, stepId?: string): void;
  endStep(): void;
  undo(): void;
  hasChanges(): boolean;
}

const DraftEditorContext = createContext<DraftEditor | null>(null);
const CanUndoContext = createContext(false);
const CommittedStyleContext = createContext<ThemeStyle>(MINIMAL_THEME);

function validateDraft(
  draft: ThemeDraft,
  usedNameKeys: ReadonlySet<string>,
): ResolverResult<ThemeDraft> {
  const nameError = findNameError(draft.name, usedNameKeys);
  const invalidField = findInvalidColorField(draft);
  const errors: FieldErrors<ThemeDraft> = {
    ...(nameError && { name: { type: nameError } }),
    ...(invalidField && { invalidHexTexts: { [invalidField]: { type: 'pattern' } } }),
  };
  return nameError || invalidField ? { values: {}, errors } : { values: draft, errors: {} };
}

interface DraftProviderProps extends PropsWithChildren {
  initialDraft: ThemeDraft;
  usedNameKeys: ReadonlySet<string>;
}

/** Holds the draft and its undo history. A change re-renders only the subscribers of its fields. */
export function DraftProvider({
  initialDraft,
  usedNameKeys,
  children,
}: DraftProviderProps): ReactElement {
  const form = useForm<ThemeDraft>({
    defaultValues: initialDraft,
    resolver: draft => validateDraft(draft, usedNameKeys),
  });
  const previousDrafts = useRef<ThemeDraft[]>([]);
  const openStepId = useRef<string>(undefined);
  const [canUndo, setCanUndo] = useState(false);
  const [committedStyle, setCommittedStyle] = useState(initialDraft.style);

  const editor = useMemo<DraftEditor>(() => {
    function endStep(): void {
      openStepId.current = undefined;
      setCommittedStyle(form.getValues().style);
    }

    function change(createNextDraft: (draft: ThemeDraft) => ThemeDraft, stepId?: string): void {
      const draft = form.getValues();
      const nextDraft = createNextDraft(draft);
      if (areDraftsEqual(draft, nextDraft)) {
        return;
      }
      if (stepId === undefined || stepId !== openStepId.current) {
        previousDrafts.current.push(draft);
        setCanUndo(true);
      }
      openStepId.current = stepId;
      form.setValues(nextDraft);
      if (stepId === undefined) {
        endStep();
      }
    }

    function undo(): void {
      const previousDraft = previousDrafts.current.pop();
      if (previousDraft) {
        form.setValues(previousDraft);
        setCanUndo(previousDrafts.current.length > 0);
        endStep();
      }
    }

    const hasChanges = (): boolean => !areDraftsEqual(initialDraft, form.getValues());
    return { form, usedNameKeys, change, endStep, undo, hasChanges };
  }, [form, initialDraft, usedNameKeys]);

  return (
    <DraftEditorContext value={editor}>
      <CanUndoContext value={canUndo}>
        <CommittedStyleContext value={committedStyle}>{children}</CommittedStyleContext>
      </CanUndoContext>
    </DraftEditorContext>
  );
}

export function useDraftEditor(): DraftEditor {
  const editor = useContext(DraftEditorContext);
  if (editor === null) {
    throw new Error('useDraftEditor requires a DraftProvider');
  }
  return editor;
}

export function useCanUndo(): boolean {
  return useContext(CanUndoContext);
}

/** Returns the style as of the last finished step, for views that need not follow a drag. */
export function useCommittedStyle(): ThemeStyle {
  return useContext(CommittedStyleContext);
}

/** Returns the draft's value at `path`, and re-renders only when that value changes. */
export function useDraftValue<Path extends FieldPath<ThemeDraft>>(
  path: Path,
): FieldPathValue<ThemeDraft, Path> {
  const { control } = useDraftEditor().form;
  // With `compute`, useWatch compares by value; without it, every change re-renders.
  return useWatch({ control, name: path, compute: value => value });
}
