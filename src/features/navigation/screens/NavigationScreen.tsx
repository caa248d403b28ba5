export function NavigationScreen(): null {
  return null;
}
