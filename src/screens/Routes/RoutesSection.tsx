export function RoutesSection() {
  return null;
}
