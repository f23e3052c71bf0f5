export function AthletesSection() {
  return null;
}
