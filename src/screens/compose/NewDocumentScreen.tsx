import { Screen } from '../../components/Screen';

export function NewDocumentScreen() {
  return <Screen title="NewDocument">{null}</Screen>;
}
