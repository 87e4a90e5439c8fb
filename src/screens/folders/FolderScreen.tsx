import { Screen } from '../../components/Screen';

export function FolderScreen() {
  return <Screen title="Folder">{null}</Screen>;
}
