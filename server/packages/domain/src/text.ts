/** Letters that Unicode normalisation does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

/** Returns the form in which names are indexed and searched: "  João O’Neil" becomes "joao oneil". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`ʼ]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[\s-]+/g, ' ')
    .trim();
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0] ?? displayName;
}
