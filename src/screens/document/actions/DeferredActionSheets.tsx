import type { ActionSheetsProps } from './ActionSheets';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/Sheet';
import { useSecondaryScreens } from '../../../navigation/screenChunks';

/** The sheets load after the first screen. Until they have, an open one shows that download's state. */
export function DeferredActionSheets(props: ActionSheetsProps) {
  const chunk = useSecondaryScreens();
  if (chunk.data) return <chunk.data.ActionSheets {...props} />;
  if (!props.actions.sheet) return null;
  return (
    <Sheet title={props.state.title} onClose={props.actions.closeSheet}>
      <Loaded source={chunk}>{() => null}</Loaded>
    </Sheet>
  );
}
