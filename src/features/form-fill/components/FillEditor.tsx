import { useRef, useState, type ReactElement } from 'react';

import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditor } from '../../../components/editor/useEditor';
import { playImpactHaptic } from '../../../components/haptics';
import { showToast } from '../../../components/Toasts';
import { matchProfile, type FieldMatch } from '../../../core/autofill/matchProfile';
import type { Document } from '../../../core/entities/Document';
import type { FieldValue, FormField } from '../../../core/entities/FormField';
import type { Profile } from '../../../core/entities/Profile';
import {
  applyMatches,
  fillStateSchema,
  INITIAL_FILL_STATE,
  setFieldValue,
} from '../../../core/forms/fillState';
import { fillTool } from '../../../use-cases/tools/fillTool';
import { useIsKeyboardVisible } from '../data/useIsKeyboardVisible';
import { useOfferNextSteps } from '../data/useOfferNextSteps';
import { useRequireProfile } from '../data/useRequireProfile';
import { useFillMessages } from '../useFillMessages';
import { AiMatchScreen } from './AiMatchScreen';
import { AutofillSummary } from './AutofillSummary';
import { FieldList, type FieldListHandle } from './FieldList';
import { FieldPreviewLayout } from './FieldPreviewLayout';
import { FillToolbar } from './FillToolbar';

export interface FillEditorProps {
  document: Document;
  /** The visible fields in reading order: at least one. */
  fields: FormField[];
  initialPageIndex: number;
  startsWithAiMatch: boolean;
}

export function FillEditor({
  document,
  fields,
  initialPageIndex,
  startsWithAiMatch,
}: FillEditorProps): ReactElement {
  const t = useFillMessages();
  const offerNextSteps = useOfferNextSteps(fields);
  const requireProfile = useRequireProfile();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef<FieldListHandle>(null);
  const editor = useEditor({
    document,
    editorName: 'fill',
    stateSchema: fillStateSchema,
    initialState: INITIAL_FILL_STATE,
  });
  const [isMatching, setIsMatching] = useState(startsWithAiMatch);
  const [activeField, setActiveField] = useState(
    () => fields.find(({ location }) => location?.pageIndex === initialPageIndex) ?? fields[0],
  );
  const form = { document, fields, changes: editor.state.changes };

  function changeValue(field: FormField, value: FieldValue): void {
    setActiveField(field);
    const mergeKey = field.type === 'text' ? field.name : undefined;
    editor.updateState((state) => setFieldValue(state, fields, field, value), mergeKey);
  }

  function acceptMatches(matches: FieldMatch[]): void {
    editor.updateState((state) => applyMatches(state, matches));
    playImpactHaptic();
    showField(matches[0].field);
  }

  function autofillFields(profile: Profile): void {
    const matches = matchProfile(fields, form.changes, profile);
    if (matches.length > 0) {
      acceptMatches(matches);
    } else {
      showToast(t('nothingMatched'), 'info');
    }
  }

  function showField(field: FormField): void {
    setActiveField(field);
    listRef.current?.scrollToField(field);
  }

  if (isMatching) {
    return (
      <AiMatchScreen
        form={form}
        onAccept={(match) => acceptMatches([match])}
        onClose={() => setIsMatching(false)}
      />
    );
  }
  return (
    <EditorScreen editor={editor} tool={fillTool} onSaved={offerNextSteps}>
      <FieldPreviewLayout
        form={form}
        field={activeField}
        onSelectField={(field) => listRef.current?.editField(field)}
      >
        <FieldList
          ref={listRef}
          fields={fields}
          state={editor.state}
          activeField={activeField}
          onActivate={setActiveField}
          onChange={changeValue}
        />
      </FieldPreviewLayout>
      {!isKeyboardVisible && (
        <FillToolbar
          accessory={
            <AutofillSummary fields={fields} state={editor.state} onShowField={showField} />
          }
          onAutofill={() => requireProfile(autofillFields)}
          onAiMatch={() => setIsMatching(true)}
        />
      )}
    </EditorScreen>
  );
}
