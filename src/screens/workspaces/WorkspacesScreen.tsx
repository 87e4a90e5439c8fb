import { Screen } from '../../components/Screen';

export function WorkspacesScreen() {
  return <Screen title="Workspaces">{null}</Screen>;
}
