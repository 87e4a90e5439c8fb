const FOLDER_FILTERS = '["isVisibleToMembers","==",true],["readerIds","array-contains",';
const VERSION_1_FOLDER_FILTERS =
  '["status","in",["under_review","signed","completed","returned","declined"]],["initiatorId","==",';

/** The key under which format version 1 saved an offline copy. A list's key is its query as JSON. */
export function toVersion1OfflineKey(key: string): string {
  return key.replace(FOLDER_FILTERS, VERSION_1_FOLDER_FILTERS);
}
