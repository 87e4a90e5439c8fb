import { Screen } from '../../components/Screen';

export function SearchScreen() {
  return <Screen title="Search">{null}</Screen>;
}
