export function ActiveRecordingBar() {
  return null;
}
