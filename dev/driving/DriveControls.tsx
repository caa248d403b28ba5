export function DriveControls(): null {
  return null;
}
