/** "1 day", "2 days" */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}
