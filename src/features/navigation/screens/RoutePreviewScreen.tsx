export function RoutePreviewScreen(): null {
  return null;
}
