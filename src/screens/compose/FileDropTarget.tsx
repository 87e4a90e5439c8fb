export function FileDropTarget() {
  return null;
}
