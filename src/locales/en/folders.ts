export const folders = {
  field: 'Folder',
  choose: 'Choose a folder',
  noFolder: 'Unfiled',
  name: 'Folder name',
  filter: 'Find a folder',
  subfolders_one: '{{count}} subfolder',
  subfolders_other: '{{count}} subfolders',
  expand: 'Expand {{name}}',
  collapse: 'Collapse {{name}}',
  menu: 'Options for {{name}}',
  rename: 'Rename folder',
  saving: 'Saving',
  create: {
    title: 'New folder',
    subfolder: 'New subfolder',
    inside: 'Inside “{{name}}”',
    confirm: 'Create',
  },
  delete: {
    hidden:
      'It holds documents that you cannot see: other people’s drafts, or confidential ones. Their initiators must move them first.',
    action: 'Delete folder',
    title: 'Delete “{{name}}”?',
    message: 'The folder must be empty. It is deleted for everyone in the workspace.',
    done: 'Folder deleted',
  },
  move: { title: 'Move to a folder', done: 'Document moved' },
  emptyTree: {
    title: 'No folders yet',
    message:
      'Sort documents by client, year or kind. Everyone in the workspace sees the same folders.',
    action: 'Create a folder',
  },
  noMatch: {
    title: 'No such folder',
    message: 'Check the spelling, or type a shorter part of the name.',
  },
  emptyFolder: {
    title: 'No documents here yet',
    message: 'Upload or scan one, or open a document of yours and move it here.',
  },
  missing: {
    title: 'Folder not found',
    message:
      'It has been deleted, or it belongs to another workspace. Go back to see your folders.',
  },
};
