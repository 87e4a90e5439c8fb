import type { Membership } from '../../core/schemas/workspace';
import { foldForSearch } from '../../core/text';

export function matchesMemberSearch(
  { fullName, position, email }: Membership,
  searchText: string,
): boolean {
  return foldForSearch(`${fullName} ${position ?? ''} ${email}`).includes(
    foldForSearch(searchText.trim()),
  );
}
