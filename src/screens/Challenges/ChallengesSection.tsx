export function ChallengesSection() {
  return null;
}

export function ChallengesHeaderAction() {
  return null;
}
