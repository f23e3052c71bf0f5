export function VenuesSection() {
  return null;
}
