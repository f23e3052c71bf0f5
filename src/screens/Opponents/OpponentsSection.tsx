export function OpponentsSection() {
  return null;
}

export function OpponentsHeaderAction() {
  return null;
}
