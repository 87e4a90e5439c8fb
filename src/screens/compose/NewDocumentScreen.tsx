import { useEffect, useState } from 'react';

import { NewDocumentForm } from './NewDocumentForm';
import { StackRouteForm } from './StackRouteForm';
import type { Plan } from '../../../core/engine/planEditing';
import { useNewDocument } from '../../hooks/compose/useNewDocument';
import { useMembersById } from '../../hooks/route/useMembersById';
import type { ScreenProps } from '../../navigation/types';
import { DocumentRouteEditor } from '../route/RouteEditorScreen';

const EMPTY_PLAN: Plan = { steps: [], deadline: null };

/** The form, then the route. One screen holds both, so the upload runs on and a refusal returns to the form. */
export function NewDocumentScreen({ navigation, route }: ScreenProps<'NewDocument'>) {
  const newDocument = useNewDocument(route.params?.folderId ?? null);
  const { draft, upload, discardDraft, stack } = newDocument;
  // Loaded while the form is filled in, so the route editor does not wait for them.
  const members = useMembersById();
  const [builtPlan, setBuiltPlan] = useState<Plan | null>(null);
  const [message, setMessage] = useState('');
  const messageDraft = { text: message, saveText: setMessage };

  useEffect(() => navigation.setParams({ draftId: draft?.id }), [navigation, draft?.id]);

  if (stack.hasAcceptedItems) {
    return (
      <StackRouteForm
        stack={stack}
        members={members}
        plan={builtPlan ?? EMPTY_PLAN}
        messageDraft={messageDraft}
        onPlanChange={setBuiltPlan}
      />
    );
  }
  if (!draft) return <NewDocumentForm newDocument={newDocument} />;
  return (
    <DocumentRouteEditor
      documentId={draft.id}
      initialState={draft}
      members={members}
      newDraft={{
        upload,
        initialPlan: builtPlan,
        messageDraft,
        onPlanChange: setBuiltPlan,
        onDiscard: discardDraft,
      }}
    />
  );
}
