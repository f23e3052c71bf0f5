export function RankingsSection() {
  return null;
}

export function RankingsHeaderAction() {
  return null;
}
