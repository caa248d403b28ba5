export function FreeDriveScreen(): null {
  return null;
}
