import type { Passage } from '../domain/typing-test/passage';
import passages from './passages.json';

export const PASSAGES: readonly Passage[] = passages;
