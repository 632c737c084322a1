/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Text as it is compared: without case or accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[øłđıßæœ’]/g, (letter) => PLAIN_LETTERS[letter] ?? '');
}

/** Keeps the items whose name holds every word of the query. */
export function searchByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const name = foldText(item.name);
    return words.every((word) => name.includes(word));
  });
}
