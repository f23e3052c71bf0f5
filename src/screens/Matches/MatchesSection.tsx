export function MatchesSection() {
  return null;
}

export function MatchesHeaderAction() {
  return null;
}
