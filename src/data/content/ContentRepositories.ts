import type { ItemRepository } from "./itemRepository";
import type { PronunciationRepository } from "./pronunciationRepository";
import type { WordRepository } from "./wordRepository";

export type ContentRepositories = {
  items: ItemRepository;
  words: WordRepository;
  pronunciation: PronunciationRepository;
};
