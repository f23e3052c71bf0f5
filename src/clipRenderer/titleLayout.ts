/** Breaks `title` into at most two lines, between words where it can, and ends a longer one with an ellipsis. */
export function wrapTitle(title: string, fitsOnLine: (text: string) => boolean): string[] {
  const text = title.replace(/\s+/g, ' ').trim();
  if (fitsOnLine(text)) return [text];
  const prefix = truncateText(text, '', fitsOnLine);
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  const firstLine = spaceIndex > 0 ? text.slice(0, spaceIndex) : prefix;
  const remainder = text.slice(firstLine.length).trim();
  return [firstLine, fitsOnLine(remainder) ? remainder : truncateText(remainder, '…', fitsOnLine)];
}

function truncateText(text: string, suffix: string, fitsOnLine: (text: string) => boolean): string {
  const characters = [...text];
  while (characters.length > 0 && !fitsOnLine(characters.join('') + suffix)) characters.pop();
  return characters.join('').trimEnd() + suffix;
}
