import type { Membership } from '../../core/schemas/workspace';
import { containsSearchText } from '../../core/search/folding';

export function matchesMemberSearch(
  { fullName, position, email }: Membership,
  searchText: string,
): boolean {
  return containsSearchText(`${fullName} ${position ?? ''} ${email}`, searchText);
}
