export interface Passage {
  id: string;
  /** ASCII words, separated by single spaces. */
  text: string;
}

/** Returns a random passage whose id is not `previousPassageId`. */
export function pickPassage(passages: readonly Passage[], previousPassageId?: string): Passage {
  const candidates = passages.filter(passage => passage.id !== previousPassageId);
  return candidates[Math.floor(Math.random() * candidates.length)] as Passage;
}
