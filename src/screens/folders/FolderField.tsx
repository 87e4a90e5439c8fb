interface FolderFieldProps {
  folderId: string | null;
  onChange: (folderId: string | null) => void;
}

/** A labelled form field that shows the chosen folder and opens the folder picker. */
export function FolderField(_props: FolderFieldProps) {
  return null;
}
