import { Screen } from '../../components/Screen';

export function FoldersScreen() {
  return <Screen title="Folders">{null}</Screen>;
}
