import { Screen } from '../../components/Screen';

export function EditDocumentScreen() {
  return <Screen title="EditDocument">{null}</Screen>;
}
