import { Screen } from '../../components/Screen';

export function RouteEditorScreen() {
  return <Screen title="RouteEditor">{null}</Screen>;
}
