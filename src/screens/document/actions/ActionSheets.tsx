import { ActionMenuSheet } from './ActionMenuSheet';
import { DeadlineSheet } from './DeadlineSheet';
import { DecisionSheet } from './DecisionSheet';
import { DelegateSheet } from './DelegateSheet';
import { CompleteSheet, DeleteDraftSheet, RecallSheet } from './InitiatorSheets';
import { RequestChangesSheet } from './RequestChangesSheet';
import type { DocumentActions } from './useDocumentActions';
import type { DocumentState } from '../../../../core/schemas/document';
import type { DraftDeletion } from '../../../hooks/document/useDraftDeletion';
import { ExportSheet } from '../../exports/ExportSheet';
import { MoveDocumentSheet } from '../../folders/MoveDocumentSheet';
import { SignSheet } from '../../signing/SignSheet';
import { RoundsSheet } from '../timeline/RoundsSheet';

interface ActionSheetsProps {
  state: DocumentState;
  actions: DocumentActions;
  deletion: DraftDeletion;
}

/** The one sheet that is open on the Document screen, if any. */
export function ActionSheets({ state, actions, deletion }: ActionSheetsProps) {
  const { sheet, closeSheet, completeDecision } = actions;
  switch (sheet?.name) {
    case 'menu':
      return <ActionMenuSheet state={state} actions={actions} />;
    case 'approve':
    case 'return':
    case 'decline':
      return (
        <DecisionSheet
          decision={sheet.name}
          state={sheet.stateSnapshot}
          currentState={state}
          onDecided={completeDecision}
          onClose={closeSheet}
        />
      );
    case 'sign':
      return (
        sheet.fileSnapshot && (
          <SignSheet
            state={sheet.stateSnapshot}
            file={sheet.fileSnapshot}
            currentState={state}
            onSigned={completeDecision}
            onClose={closeSheet}
          />
        )
      );
    case 'requestChanges':
      return <RequestChangesSheet state={state} onClose={closeSheet} />;
    case 'delegate':
      return <DelegateSheet state={state} onClose={closeSheet} />;
    case 'changeDeadline':
      return <DeadlineSheet state={state} onClose={closeSheet} />;
    case 'recall':
      return <RecallSheet state={state} onClose={closeSheet} />;
    case 'complete':
      return <CompleteSheet state={state} onClose={closeSheet} />;
    case 'delete':
      return <DeleteDraftSheet state={state} deletion={deletion} onClose={closeSheet} />;
    case 'move':
      return <MoveDocumentSheet state={state} onClose={closeSheet} />;
    case 'export':
      return <ExportSheet state={state} initialFormat="signed-copy" onClose={closeSheet} />;
    case 'exportEvidence':
      return <ExportSheet state={state} initialFormat="evidence" onClose={closeSheet} />;
    case 'rounds':
      return <RoundsSheet state={state} onClose={closeSheet} />;
    default:
      return null;
  }
}
